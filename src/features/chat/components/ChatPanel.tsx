import { useEffect, useMemo, useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import type { Conversation } from '../../../api/generated';
import { QueryView } from '../../../components/QueryView';
import { Skeleton } from '../../../components/Skeleton';
import { useUser } from '../../../contexts/SessionContext';
import { useMessageScope, type LocalMessage, type LocalMessageScope } from '../../../sync';
import { useIsScreenReaderEnabled } from '../../../utils/useIsScreenReaderEnabled';
import { useConversationQuery } from '../hooks/useConversationQuery';
import { ChatContext, type MessageInteraction } from '../ChatContext';
import { useHighlightedId } from '../hooks/useHighlightedId';
import { useMessageLookup } from '../hooks/useMessageLookup';
import { useStableCallback } from '../hooks/useStableCallback';
import { getUnreadRange, isRangeMissing } from '../services/unreadRange';
import { ChatFooter } from './composer/ChatFooter';
import { MessageOverlay } from './overlays/MessageOverlay';
import { MessageTimeline } from './timeline/MessageTimeline';

export interface ChatPanelProps {
  conversationId: string;
  /** The thread's root, or null for the conversation itself. */
  parentId: string | null;
  /** The message to open at and highlight, however old. */
  messageId?: string;
  /** Omits the thread's root, which in a task's discussion may not exist yet. */
  isRootHidden?: boolean;
  /** True while another view of the same screen hides this one; nothing is marked as read then. */
  isCovered?: boolean;
  /** Also called, with `messageId`, when that message turns out to be a reply. */
  onOpenThread?: (parentId: string, messageId?: string) => void;
  onComposerFocusChange?: (isFocused: boolean) => void;
}

/** The message list and composer of a conversation or of one thread. */
export function ChatPanel(props: ChatPanelProps): ReactNode {
  const conversationQuery = useConversationQuery(props.conversationId);
  const scopeQuery = useMessageScope(props.conversationId);
  return (
    <View style={styles.fill}>
      <QueryView query={conversationQuery}>
        {(conversation) => (
          <QueryView query={scopeQuery}>
            {(scope) => (
              <LoadedChatPanel
                key={props.parentId ?? props.conversationId}
                {...props}
                conversation={conversation}
                scope={scope}
              />
            )}
          </QueryView>
        )}
      </QueryView>
    </View>
  );
}

function LoadedChatPanel({
  conversation,
  scope,
  parentId,
  messageId,
  isRootHidden = false,
  isCovered = false,
  onOpenThread,
  onComposerFocusChange,
}: ChatPanelProps & { conversation: Conversation; scope: LocalMessageScope }) {
  const user = useUser();
  const [unreadRange] = useState(() => getUnreadRange(conversation, user.id));
  const [interaction, setInteraction] = useState<MessageInteraction | null>(null);
  const [editedMessage, setEditedMessage] = useState<LocalMessage | null>(null);

  const [openedThreadIds, setOpenedThreadIds] = useState<string[]>([]);
  const openThread = useStableCallback((threadId: string, replyId?: string) => {
    setOpenedThreadIds([...openedThreadIds, threadId]);
    onOpenThread?.(threadId, replyId);
  });
  const { canPost } = conversation.permissions;
  const isScreenReaderEnabled = useIsScreenReaderEnabled();
  const context = useMemo(
    () => ({
      canPost,
      isScreenReaderEnabled,
      openThread: parentId === null ? openThread : undefined,
      startInteraction: setInteraction,
    }),
    [canPost, isScreenReaderEnabled, parentId, openThread],
  );

  // A conversation does not list replies: it shows a linked reply's root and opens the thread.
  const linked = useMessageLookup(conversation.id, scope, messageId);
  const linkedThreadId = parentId === null ? linked.message?.parentId : null;
  const root = useMessageLookup(
    conversation.id,
    scope,
    isRootHidden ? null : (parentId ?? linkedThreadId),
  );
  const target = linkedThreadId ? root.message : linked.message;
  const highlightedId = useHighlightedId(target?.id);
  useEffect(() => {
    if (linkedThreadId) openThread(linkedThreadId, messageId);
  }, [linkedThreadId, messageId, openThread]);

  // The timeline picks its position when it mounts, so it remounts when an input to that changes.
  const positionKey = [
    target?.id,
    scope.firstSequence,
    isRangeMissing(scope.messages, unreadRange),
  ];

  return (
    <ChatContext value={context}>
      <View style={styles.fill}>
        {linked.isLoading || root.isLoading ? (
          <Skeleton />
        ) : (
          <MessageTimeline
            key={positionKey.join()}
            conversation={conversation}
            parentId={parentId}
            isCovered={isCovered}
            scope={scope}
            root={parentId === null ? undefined : root.message}
            target={target}
            highlightedId={interaction?.message.id ?? highlightedId}
            unreadRange={unreadRange}
            openedThreadIds={openedThreadIds}
          />
        )}
      </View>
      <ChatFooter
        conversation={conversation}
        parentId={parentId}
        editedMessage={editedMessage}
        onEditEnd={() => setEditedMessage(null)}
        onFocusChange={onComposerFocusChange}
      />
      {interaction && (
        <MessageOverlay
          {...interaction}
          conversation={conversation}
          onEdit={() => setEditedMessage(interaction.message)}
          onClose={() => setInteraction(null)}
        />
      )}
    </ChatContext>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
});
