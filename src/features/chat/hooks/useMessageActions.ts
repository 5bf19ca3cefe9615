import { randomUUID } from 'expo-crypto';

import type { Message, TaskReferenceIds } from '../../../api/generated';
import { useUser } from '../../../contexts/SessionContext';
import type { LocalFile } from '../../../device/DeviceServices';
import { useOutbox } from '../../../sync';

interface MessageContent {
  text: string;
  files: LocalFile[];
  taskReferences: TaskReferenceIds[];
}

interface MessageActions {
  sendMessage: (parentId: string | null, content: MessageContent) => void;
  editMessage: (message: Message, text: string) => void;
  deleteMessage: (message: Message) => void;
  toggleReaction: (message: Message, emoji: string) => void;
  togglePin: (message: Message) => void;
}

/** Each action goes through the outbox, so it shows at once and works offline. */
export function useMessageActions(conversationId: string): MessageActions {
  const { enqueue } = useOutbox();
  const user = useUser();
  const scopeId = conversationId;
  return {
    sendMessage(parentId, content) {
      enqueue({ type: 'message.send', scopeId, targetId: randomUUID(), parentId, ...content });
    },
    editMessage({ id }, text) {
      enqueue({ type: 'message.edit', scopeId, targetId: id, text });
    },
    deleteMessage({ id }) {
      enqueue({ type: 'message.delete', scopeId, targetId: id });
    },
    toggleReaction({ id, reactions }, emoji) {
      const isAdded = !reactions[emoji]?.includes(user.id);
      enqueue({ type: 'message.react', scopeId, targetId: id, emoji, isAdded });
    },
    togglePin({ id, pinnedAt }) {
      enqueue({ type: 'message.pin', scopeId, targetId: id, isPinned: pinnedAt === null });
    },
  };
}
