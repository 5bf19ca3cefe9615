import type { ReactNode } from 'react';

import { ChatPanel, type ChatPanelProps } from './ChatPanel';

type ThreadViewProps = Omit<ChatPanelProps, 'onOpenThread'> & { parentId: string };

/** A thread's root, replies and composer. For a task's discussion, `parentId` is the task's id. */
export function ThreadView(props: ThreadViewProps): ReactNode {
  return <ChatPanel {...props} />;
}
