import { useRef, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Draggable } from '../../../../components/drag';
import { PendingMark } from '../../../../components/PendingMark';
import { Touchable } from '../../../../components/Touchable';
import type { LocalMessage } from '../../../../sync';
import { sizes, spacing, useTheme } from '../../../../theme';
import { useChatContext } from '../../ChatContext';
import { useSenderName } from '../../hooks/useSenderName';
import { canCreateTaskFrom } from '../../services/messageRules';
import { MessagePreview } from '../MessagePreview';
import { DeliveryActions } from './DeliveryActions';
import { AVATAR_SIZE, MessageAvatar } from './MessageAvatar';
import { MessageBody } from './MessageBody';
import { MessageHeader } from './MessageHeader';
import { ReactionBar } from './ReactionBar';
import { ThreadSummary } from './ThreadSummary';

interface MessageRowProps {
  message: LocalMessage;
  isFirstOfGroup: boolean;
  isHighlighted: boolean;
  hasUnreadReplies: boolean;
  hasDate: boolean;
}

export function MessageRow({
  message,
  isFirstOfGroup,
  isHighlighted,
  hasUnreadReplies,
  hasDate,
}: MessageRowProps): ReactNode {
  const { t } = useTranslation('chat');
  const { colors } = useTheme();
  const { isScreenReaderEnabled, openThread, startInteraction } = useChatContext();
  const senderName = useSenderName(message);
  const anchorRef = useRef<View>(null);
  const openMenu = () => {
    if (!message.deleted) startInteraction({ kind: 'menu', message, anchorRef });
  };
  // A row without an avatar can be shorter than a touch target, and a long press opens its menu.
  const isGutterTouchable = isFirstOfGroup || isScreenReaderEnabled;

  return (
    <Draggable
      testID={`message-${message.id}`}
      payload={{ kind: 'message', message }}
      isDragDisabled={!canCreateTaskFrom(message)}
      renderPreview={() => <MessagePreview message={message} style={styles.dragPreview} />}
      onLongPress={openMenu}
      style={isFirstOfGroup && styles.firstOfGroup}
    >
      <View
        role="article"
        style={[styles.row, isHighlighted && { backgroundColor: colors.accentTint }]}
      >
        {/* Opens the menu for screen readers and keyboards, which have no long press. */}
        <Touchable
          aria-label={t('message.actions', { name: senderName })}
          isDisabled={message.deleted}
          onPress={openMenu}
          // Without this, iOS activates a control by simulating a touch.
          onAccessibilityTap={isGutterTouchable ? undefined : openMenu}
          style={[styles.gutter, isGutterTouchable ? styles.touchTarget : styles.touchDisabled]}
        >
          {isFirstOfGroup ? (
            <MessageAvatar message={message} />
          ) : (
            <PendingMark state={message.localState} />
          )}
        </Touchable>
        <View ref={anchorRef} collapsable={false} style={styles.content}>
          {isFirstOfGroup && <MessageHeader message={message} hasDate={hasDate} />}
          <MessageBody message={message} />
          {Object.keys(message.reactions).length > 0 && <ReactionBar message={message} />}
          {message.replyCount > 0 && openThread && (
            <ThreadSummary
              message={message}
              hasUnreadReplies={hasUnreadReplies}
              onPress={() => openThread(message.id)}
            />
          )}
          {message.outboxEntryId && (
            <DeliveryActions message={message} entryId={message.outboxEntryId} />
          )}
        </View>
      </View>
    </Draggable>
  );
}

const styles = StyleSheet.create({
  firstOfGroup: { paddingTop: spacing.sm },
  row: { flexDirection: 'row', paddingRight: spacing.lg },
  gutter: {
    alignItems: 'center',
    width: spacing.lg + AVATAR_SIZE + spacing.md,
    paddingTop: spacing.xs,
    paddingLeft: spacing.lg,
    paddingRight: spacing.md,
  },
  touchTarget: { minHeight: sizes.touchTarget },
  touchDisabled: { pointerEvents: 'none' },
  content: { flex: 1, paddingVertical: 2 },
  dragPreview: { padding: spacing.md },
});
