import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import type { ActivityEntry } from '../../../api/generated';
import { AppText } from '../../../components/AppText';
import { IconTile } from '../../../components/IconTile';
import { Touchable } from '../../../components/Touchable';
import { sizes, spacing } from '../../../theme';
import { formatDateTime, formatShortRelativeTime } from '../../../utils/dates';
import { MENTION_PATTERN } from '../../chat/services/mentions';
import { MemberAvatar } from '../../members/components/MemberAvatar';
import { useMemberLookup } from '../../members/hooks/useMemberLookup';

const AVATAR_SIZE = 26;
const COLLAPSED_LINE_COUNT = 3;

/** Pressing the row shows all of its text, such as an earlier description, and its exact time. */
export function ActivityRow({ entry }: { entry: ActivityEntry }): ReactNode {
  const { t } = useTranslation('tasks');
  const getMember = useMemberLookup();
  const [isExpanded, setIsExpanded] = useState(false);
  const isAutomation = entry.actorId?.startsWith('automation:');
  const text = entry.text.replace(
    new RegExp(MENTION_PATTERN, 'g'),
    (_, userId: string) => getMember(userId).displayName,
  );

  return (
    <Touchable
      aria-expanded={isExpanded}
      onPress={() => setIsExpanded(!isExpanded)}
      style={styles.row}
    >
      {isAutomation ? (
        <IconTile icon="flash" tone="orange" size={AVATAR_SIZE} />
      ) : (
        <MemberAvatar userId={entry.actorId} size={AVATAR_SIZE} />
      )}
      <AppText
        variant="callout"
        selectable={isExpanded}
        numberOfLines={isExpanded ? undefined : COLLAPSED_LINE_COUNT}
        style={styles.text}
      >
        <AppText variant="callout" weight="semibold" color="text">
          {isAutomation ? t('activity.automation') : getMember(entry.actorId).displayName}
        </AppText>{' '}
        {text}
        {isExpanded && <AppText variant="secondary">{`\n${formatDateTime(entry.at)}`}</AppText>}
      </AppText>
      <AppText variant="secondary" style={styles.time}>
        {formatShortRelativeTime(entry.at)}
      </AppText>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    gap: spacing.sm,
    minHeight: sizes.touchTarget,
    paddingVertical: spacing.sm,
    paddingHorizontal: spacing.lg,
  },
  text: { flex: 1, paddingTop: 3 },
  time: { paddingTop: spacing.xs },
});
