import type { ReactNode } from 'react';

import { ChatPanel, type ChatPanelProps } from './ChatPanel';

type ConversationViewProps = Pick<ChatPanelProps, 'conversationId' | 'messageId' | 'isCovered'> &
  Required<Pick<ChatPanelProps, 'onOpenThread'>>;

/** A conversation's top-level messages and composer. Its parent supplies header and insets. */
export function ConversationView(props: ConversationViewProps): ReactNode {
  return <ChatPanel {...props} parentId={null} />;
}
