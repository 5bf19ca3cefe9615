import {
  buildConversation,
  buildMessage,
  buildPage,
  buildTask,
  COLLEAGUE_ID,
  CONVERSATION_ID,
  STATUSES,
  USER_ID,
} from '../../testing/builders';
import {
  buildOutboxEntry,
  buildSendMutation,
  buildTaskUpdateMutation,
} from '../../testing/mutationBuilders';
import { applyPendingMessageMutations } from '../pending/pendingMessages';
import { applyPendingPageMutations } from '../pending/pendingPages';
import { applyPendingReads } from '../pending/pendingReads';
import { applyPendingTaskMutations } from '../pending/pendingTasks';

describe('tasks', () => {
  const tasks = ['a', 'b', 'c'].map((id, order) =>
    buildTask({ id, order, customValues: { estimate: 5, client: 'Acme' } }),
  );
  const applyPatch = (patch) =>
    applyPendingTaskMutations(tasks, STATUSES, [
      buildOutboxEntry(buildTaskUpdateMutation('c', patch)),
    ]);
  const getPatchedTask = (patch) => applyPatch(patch).find(({ id }) => id === 'c');

  it.each([
    [{ previousTaskId: 'a', nextTaskId: null }, 'acb'],
    [{ previousTaskId: null, nextTaskId: 'a' }, 'cab'],
    [{ previousTaskId: 'deleted', nextTaskId: 'b' }, 'acb'],
  ])('sorts a move to %j as %s', (position, expectedOrder) => {
    expect(
      applyPatch({ position })
        .map(({ id }) => id)
        .join(''),
    ).toBe(expectedOrder);
  });

  it('sets completedAt for a move into the last status', () => {
    expect(getPatchedTask({ statusId: 'done' }).completedAt).toBe('2027-01-08T10:00:00Z');
  });

  it('merges custom values by key', () => {
    expect(getPatchedTask({ customValues: { estimate: 0 } }).customValues).toEqual({
      estimate: 0,
      client: 'Acme',
    });
  });

  it('clears a custom value with null', () => {
    expect(getPatchedTask({ customValues: { estimate: null } }).customValues).toEqual({
      client: 'Acme',
    });
  });

  it('keeps a task in its column when the requested status was deleted', () => {
    expect(getPatchedTask({ statusId: 'deleted' }).statusId).toBe('todo');
  });

  it('shows a task whose deletion failed', () => {
    const entry = buildOutboxEntry({ type: 'task.delete', targetId: 'a' }, { status: 'failed' });

    expect(applyPendingTaskMutations(tasks, STATUSES, [entry])[0]).toMatchObject({
      id: 'a',
      localState: 'failed',
    });
  });
});

describe('messages', () => {
  const message = buildMessage({ reactions: { '🎉': [COLLEAGUE_ID] } });
  const applyMutation = (mutation) =>
    applyPendingMessageMutations([message], [buildOutboxEntry(mutation)]);

  it('shows a message once when its change set precedes its acknowledgement', () => {
    expect(applyMutation(buildSendMutation(message.text, { targetId: message.id }))).toEqual([
      message,
    ]);
  });

  it('counts an unsent reply on its parent', () => {
    expect(applyMutation(buildSendMutation('Reply', { parentId: message.id }))[0].replyCount).toBe(
      1,
    );
  });

  it("adds the user to a colleague's reaction", () => {
    const [{ reactions }] = applyMutation({
      type: 'message.react',
      targetId: message.id,
      emoji: '🎉',
      isAdded: true,
    });

    expect(reactions).toEqual({ '🎉': [COLLEAGUE_ID, USER_ID] });
  });
});

it('gives a page the version that its queued save will create', () => {
  const page = buildPage({ version: 4 });
  const entry = buildOutboxEntry({ ...page, type: 'page.save', targetId: page.id });

  expect(applyPendingPageMutations([page], [entry])).toMatchObject([
    { version: 5, serverVersion: 4 },
  ]);
});

it('clears the unread count of a conversation with a queued read marker', () => {
  const entry = buildOutboxEntry({
    type: 'conversation.read',
    scopeId: CONVERSATION_ID,
    sequence: 3,
    parentId: null,
  });

  expect(applyPendingReads([buildConversation({ unreadCount: 3 })], [entry])).toMatchObject([
    { unreadCount: 0 },
  ]);
});
