import { createContext, type RefObject } from 'react';
import type { View } from 'react-native';

import type { LocalMessage } from '../../sync';
import { useRequiredContext } from '../../utils/useRequiredContext';

/** The overlay that is open for one message. */
export interface MessageInteraction {
  kind: 'menu' | 'react' | 'reactions' | 'delete' | 'createTask';
  message: LocalMessage;
  anchorRef?: RefObject<View | null>;
}

/** Every message row reads this value, so it must keep its identity when a message arrives. */
interface ChatContextValue {
  canPost: boolean;
  isScreenReaderEnabled: boolean;
  /** Undefined inside a thread. */
  openThread: ((parentId: string) => void) | undefined;
  startInteraction: (interaction: MessageInteraction) => void;
}

export const ChatContext = createContext<ChatContextValue | null>(null);

export function useChatContext(): ChatContextValue {
  return useRequiredContext(ChatContext, 'ChatContext');
}
