import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '../../../../components/AppText';
import { Icon } from '../../../../components/Icon';
import { PendingMark } from '../../../../components/PendingMark';
import type { LocalMessage } from '../../../../sync';
import { spacing, useIsLargeText } from '../../../../theme';
import { formatDateTime, formatTime, getDayOffset } from '../../../../utils/dates';
import { useSenderName } from '../../hooks/useSenderName';
import { isUnsent } from '../../services/messageRules';

interface MessageHeaderProps {
  message: LocalMessage;
  /** Adds the day to the time, for a message that has no day divider above it. */
  hasDate?: boolean;
}

export function MessageHeader({ message, hasDate = false }: MessageHeaderProps): ReactNode {
  const { t } = useTranslation('chat');
  const senderName = useSenderName(message);
  const isLargeText = useIsLargeText();
  const { sentAt } = message;
  return (
    <View style={styles.header}>
      <AppText variant="bodyStrong" numberOfLines={1} style={!isLargeText && styles.name}>
        {senderName}
      </AppText>
      {!isUnsent(message) && (
        <AppText variant="secondary">
          {hasDate && getDayOffset(sentAt) !== 0 ? formatDateTime(sentAt) : formatTime(sentAt)}
        </AppText>
      )}
      {message.pinnedAt !== null && (
        <View style={styles.pin}>
          <Icon name="bookmark" size={12} color="warning" />
          <AppText variant="caption" color="warning">
            {t('message.pinned')}
          </AppText>
        </View>
      )}
      <PendingMark state={message.localState} hasLabel={isUnsent(message)} />
    </View>
  );
}

const styles = StyleSheet.create({
  header: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: spacing.sm },
  // Leaves room for the time on the same line.
  name: { maxWidth: '75%' },
  pin: { flexDirection: 'row', alignItems: 'center', gap: spacing.xs },
});
