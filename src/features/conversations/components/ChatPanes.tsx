import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { PaneHeader } from '../../../components/PaneHeader';
import { QueryView } from '../../../components/QueryView';
import { Screen } from '../../../components/Screen';
import { SidePane } from '../../../components/SidePane';
import { SplitLayout } from '../../../components/SplitLayout';
import { useLayout } from '../../../theme';
import { ConversationView } from '../../chat/components/ConversationView';
import { ThreadView } from '../../chat/components/ThreadView';
import { useConversationQuery } from '../../chat/hooks/useConversationQuery';
import { ConversationHeader } from './ConversationHeader';
import { ConversationDetails } from './details/ConversationDetails';
import { ConversationListPane } from './list/ConversationListPane';
import { NoConversationView } from './NoConversationView';

const SIDE_PANE_WIDTH = 332;

export type SidePaneState = { conversationId: string } & (
  { type: 'thread'; parentId: string; messageId?: string } | { type: 'details' }
);

interface ChatPanesProps {
  conversationId: string | undefined;
  messageId?: string;
  /** Displayed only while its own conversation is selected. */
  requestedPane: SidePaneState | undefined;
  onPaneChange: (pane: SidePaneState | undefined) => void;
  onSelect: (conversationId: string) => void;
  /** Called to move on from a conversation that was left, deleted or denied. */
  onDeselect: () => void;
  onBack?: () => void;
}

/** The list, a conversation, and its thread or details. A compact layout has only the list. */
export function ChatPanes({
  conversationId,
  messageId,
  requestedPane,
  onPaneChange,
  onSelect,
  onDeselect,
  onBack,
}: ChatPanesProps): ReactNode {
  const { t } = useTranslation('conversations');
  const { isCompact, isExpanded } = useLayout();
  const query = useConversationQuery(conversationId);
  const pane = requestedPane?.conversationId === conversationId ? requestedPane : undefined;
  const closePane = () => onPaneChange(undefined);
  const isDetailsOpen = pane?.type === 'details';

  const sidePane = !isCompact && pane && query.data && (
    <SidePane width={SIDE_PANE_WIDTH} onClose={closePane}>
      <PaneHeader
        title={t(`${pane.type}.title`)}
        closeLabel={t(`${pane.type}.close`)}
        onClose={closePane}
      />
      {pane.type === 'thread' ? (
        <ThreadView
          conversationId={pane.conversationId}
          parentId={pane.parentId}
          messageId={pane.messageId}
        />
      ) : (
        <ConversationDetails conversation={query.data} onRemoved={onDeselect} />
      )}
    </SidePane>
  );

  const conversationPane = (
    <QueryView query={query} onBack={onDeselect}>
      {(conversation) => (
        <>
          <ConversationHeader
            conversation={conversation}
            isDetailsOpen={isDetailsOpen}
            onPressDetails={() =>
              isDetailsOpen
                ? closePane()
                : onPaneChange({ type: 'details', conversationId: conversation.id })
            }
          />
          <ConversationView
            conversationId={conversation.id}
            messageId={messageId}
            isCovered={pane !== undefined && !isExpanded}
            onOpenThread={(parentId, replyId) =>
              onPaneChange({
                type: 'thread',
                conversationId: conversation.id,
                parentId,
                messageId: replyId,
              })
            }
          />
        </>
      )}
    </QueryView>
  );

  const hasNoConversation = conversationId === undefined && query.data === null;
  const detail = hasNoConversation ? <NoConversationView onCreated={onSelect} /> : conversationPane;
  return (
    <Screen pane={sidePane}>
      <SplitLayout
        list={
          <ConversationListPane selectedId={conversationId} onSelect={onSelect} onBack={onBack} />
        }
        detail={detail}
      />
    </Screen>
  );
}
