import type { DocPage, Message, ServerEvent, Task } from '../api/generated';
import { buildAttachment, buildMessage } from './builders';
import type { FakeStore } from './FakeStore';

/** The server's end of the WebSocket: it accepts connections and acknowledges events. */
export class FakeSocket {
  connectionCount = 0;
  /** While false, the link is half-open: frames are accepted and never answered. */
  isResponsive = true;
  private connection = null;
  private readonly sentEvents = [];
  private readonly sendOverrides = [];

  constructor(private readonly store: FakeStore) {}

  readonly createSocket = () => {
    const connection = {
      send: (frame) => void Promise.resolve(JSON.parse(frame)).then(this.handleEvent),
      close: () => {},
    };
    this.connection = connection;
    this.connectionCount += 1;
    void Promise.resolve().then(() => connection.onopen?.());
    return connection;
  };

  /** Returns the events of one type that the app has sent. */
  getSentEvents(type) {
    return this.sentEvents.filter((event) => event.type === type);
  }

  emitEvent(event: ServerEvent) {
    this.connection?.onmessage?.({ data: JSON.stringify(event) });
  }

  /** Stores a colleague's change to a task and emits its change set. */
  emitTask(task: Task) {
    this.store.saveRow('tasks', task);
    this.emitRow('task.updated', this.store.buildTaskChangeSet(task.projectId), task);
  }

  emitMessage(message: Message, type = 'message.new') {
    this.store.saveRow('messages', message);
    this.emitRow(type, this.store.buildMessageChangeSet(message.conversationId), message);
  }

  emitPage(page: DocPage) {
    this.store.saveRow('pages', page);
    this.emitRow('page.updated', this.store.buildPageChangeSet(page.spaceId), page);
  }

  closeConnection() {
    this.connection?.onclose?.();
  }

  rejectNextSend(status, code) {
    const error = { code, message: `Injected ${code}` };
    this.sendOverrides.push(({ clientId }) =>
      this.emitEvent({ type: 'error', clientId, status, error }),
    );
  }

  dropNextSend() {
    this.sendOverrides.push(() => {});
  }

  private emitRow(type, changeSet, row) {
    const sinceRevision = changeSet.revision - 1;
    this.emitEvent({ type, changeSet: { ...changeSet, sinceRevision, items: [row] } });
  }

  private readonly handleEvent = (event) => {
    this.sentEvents.push(event);
    if (!this.isResponsive) {
      return;
    }
    if (event.type === 'ping') {
      this.emitEvent({ type: 'pong' });
    } else if (event.type === 'read') {
      this.acknowledgeRead(event);
    } else if (event.type === 'send') {
      (this.sendOverrides.shift() ?? this.acknowledgeSend)(event);
    }
  };

  private readonly acknowledgeSend = ({
    clientId,
    conversationId,
    text,
    parentId,
    taskReferences,
    attachmentHandles,
  }) => {
    const message = buildMessage({
      id: clientId,
      conversationId,
      sequence: Math.max(0, ...this.store.messages.map(({ sequence }) => sequence)) + 1,
      senderId: this.store.user.id,
      text,
      parentId,
      taskReferences,
      attachments: attachmentHandles.map((id) => buildAttachment({ id })),
    });
    this.emitEvent({ type: 'ack', clientId, ...this.store.saveRow('messages', message) });
    this.emitRow('message.new', this.store.buildMessageChangeSet(conversationId), message);
  };

  private acknowledgeRead({ clientId, conversationId, sequence, parentId }) {
    this.emitEvent({ type: 'ack', clientId, revision: this.store.revision });
    const conversation = this.store.findRow('conversations', conversationId);
    if (conversation && !parentId) {
      const readState = { unreadCount: 0, lastReadSequence: sequence };
      this.store.conversations = this.store.conversations.map((row) =>
        row === conversation ? { ...row, ...readState } : row,
      );
      const { workspaceId } = conversation;
      this.emitEvent({ type: 'unread', workspaceId, conversationId, ...readState });
    }
  }
}
