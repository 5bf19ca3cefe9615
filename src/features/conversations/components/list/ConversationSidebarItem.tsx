import { memo, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import type { Conversation } from '../../../../api/generated';
import { AppText } from '../../../../components/AppText';
import { Touchable } from '../../../../components/Touchable';
import { radius, sizes, spacing, useTheme, type ColorName } from '../../../../theme';
import { useConversationLabels } from '../../hooks/useConversationLabels';
import { getBadgeCount } from '../../services/unread';
import { ConversationIcon } from '../ConversationIcon';
import { UnreadIndicator } from '../UnreadIndicator';

interface ConversationSidebarItemProps {
  conversation: Conversation;
  isSelected: boolean;
  onPress: (conversationId: string) => void;
}

function getLabelColor(conversation: Conversation, isSelected: boolean): ColorName {
  if (isSelected) return 'accentText';
  if (conversation.isMuted) return 'textMuted';
  return conversation.unreadCount > 0 ? 'text' : 'textBody';
}

export const ConversationSidebarItem = memo(function ConversationSidebarItem({
  conversation,
  isSelected,
  onPress,
}: ConversationSidebarItemProps): ReactNode {
  const { colors } = useTheme();
  const { label, accessibilityLabel } = useConversationLabels(conversation);
  const color = getLabelColor(conversation, isSelected);
  const weight = isSelected || getBadgeCount(conversation) > 0 ? 'bold' : 'regular';

  return (
    <Touchable
      aria-label={accessibilityLabel}
      aria-selected={isSelected}
      onPress={() => onPress(conversation.id)}
      style={[styles.row, isSelected && { backgroundColor: colors.accentTint }]}
    >
      <ConversationIcon conversation={conversation} size={24} color={color} hasBackground={false} />
      <AppText weight={weight} color={color} numberOfLines={1} style={styles.label}>
        {label}
      </AppText>
      <UnreadIndicator conversation={conversation} />
    </Touchable>
  );
});

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    minHeight: sizes.touchTarget,
    marginHorizontal: -spacing.md,
    paddingHorizontal: spacing.md,
    borderRadius: radius.control,
  },
  label: { flex: 1, marginVertical: spacing.xs },
});
