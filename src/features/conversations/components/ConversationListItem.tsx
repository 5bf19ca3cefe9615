import { memo, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import type { Conversation } from '../../../api/generated';
import { AppText } from '../../../components/AppText';
import { Touchable } from '../../../components/Touchable';
import { spacing } from '../../../theme';
import { formatShortRelativeTime } from '../../../utils/dates';
import { useConversationLabels } from '../hooks/useConversationLabels';
import { useLastMessageText } from '../hooks/useLastMessageText';
import { getBadgeCount } from '../services/unread';
import { ConversationIcon } from './ConversationIcon';
import { UnreadIndicator } from './UnreadIndicator';

interface ConversationListItemProps {
  conversation: Conversation;
  hasTime?: boolean;
  onPress: (conversationId: string) => void;
}

/** A conversation with a preview of its last message. */
export const ConversationListItem = memo(function ConversationListItem({
  conversation,
  hasTime = false,
  onPress,
}: ConversationListItemProps): ReactNode {
  const { label, accessibilityLabel } = useConversationLabels(conversation);
  const lastMessageText = useLastMessageText(conversation);
  const isUnread = getBadgeCount(conversation) > 0;

  return (
    <Touchable
      aria-label={accessibilityLabel}
      accessibilityHint={lastMessageText}
      onPress={() => onPress(conversation.id)}
      style={styles.row}
    >
      <ConversationIcon conversation={conversation} />
      <View style={styles.texts}>
        <AppText weight={isUnread ? 'bold' : 'regular'} color="text" numberOfLines={1}>
          {label}
        </AppText>
        <AppText variant="secondary" numberOfLines={1}>
          {lastMessageText}
        </AppText>
      </View>
      <View style={styles.status}>
        {hasTime && conversation.lastMessageAt !== null && (
          <AppText variant="secondary" maxFontSizeMultiplier={1.3}>
            {formatShortRelativeTime(conversation.lastMessageAt)}
          </AppText>
        )}
        <UnreadIndicator conversation={conversation} />
      </View>
    </Touchable>
  );
});

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    minHeight: 60,
    paddingVertical: spacing.sm,
  },
  texts: { flex: 1 },
  status: { alignItems: 'flex-end', gap: 2 },
});
