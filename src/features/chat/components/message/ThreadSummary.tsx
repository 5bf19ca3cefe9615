import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import type { Message } from '../../../../api/generated';
import { AppText } from '../../../../components/AppText';
import { Pill } from '../../../../components/Pill';
import { Touchable } from '../../../../components/Touchable';
import { MAX_BAR_FONT_SCALE, sizes, spacing } from '../../../../theme';
import { formatDateTime, formatTime, getDayOffset } from '../../../../utils/dates';
import { MemberAvatarStack } from '../../../members/components/MemberAvatarStack';

interface ThreadSummaryProps {
  message: Message;
  hasUnreadReplies: boolean;
  onPress: () => void;
}

export function ThreadSummary({
  message,
  hasUnreadReplies,
  onPress,
}: ThreadSummaryProps): ReactNode {
  const { t } = useTranslation('chat');
  const { replyCount, replySenderIds, lastReplyAt } = message;
  return (
    <Touchable onPress={onPress} style={styles.summary}>
      <MemberAvatarStack userIds={replySenderIds} size={20} />
      <AppText variant="secondary" weight="semibold" color="accentText" style={styles.count}>
        {t('thread.replyCount', { count: replyCount })}
      </AppText>
      {hasUnreadReplies && <Pill label={t('timeline.new')} tone="orange" style={styles.pill} />}
      {lastReplyAt !== null && (
        <AppText
          variant="secondary"
          numberOfLines={1}
          maxFontSizeMultiplier={MAX_BAR_FONT_SCALE}
          style={styles.time}
        >
          {getDayOffset(lastReplyAt) === 0
            ? t('thread.lastReplyAt', { time: formatTime(lastReplyAt) })
            : formatDateTime(lastReplyAt)}
        </AppText>
      )}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  summary: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    minHeight: sizes.touchTarget,
  },
  count: { flexShrink: 0 },
  pill: { alignSelf: 'center' },
  time: { flexShrink: 1 },
});
