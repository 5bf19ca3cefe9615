import { act, screen } from '@testing-library/react-native';

import {
  buildDocSpace,
  buildMessage,
  buildPage,
  buildTask,
  PROJECT_ID,
  SPACE_ID,
  USER_ID,
  WORKSPACE_ID,
} from '../../../testing';
import { pressButton, pressControl } from '../../../testing/userSteps';
import { buildLink } from '../../../utils/links';
import { ProjectChatPane } from '../components/ProjectChatPane';
import { renderChat, renderConversation, selectMenuItem, typeMessage } from './renderChat';

const TASK = buildTask({ title: 'Pricing page', statusId: 'todo' });
const REFERENCE = { projectId: PROJECT_ID, taskId: TASK.id };

function renderReference(reference = REFERENCE) {
  return renderConversation({
    tasks: [TASK],
    messages: [buildMessage({ taskReferences: [reference] })],
  });
}

describe('task references', () => {
  it('follows a change to the task', async () => {
    const { socket } = await renderReference();

    await act(() => socket.emitTask({ ...TASK, statusId: 'doing' }));

    expect(await screen.findByRole('button', { name: 'Status: Doing' })).toBeOnTheScreen();
  });

  it('changes the status in place', async () => {
    const { api } = await renderReference();

    await pressButton('Status: To do');
    await pressControl('radio', 'Done');

    expect(api.getRequests('PATCH /tasks/{taskId}')).toMatchObject([
      { body: { statusId: 'done' } },
    ]);
  });

  it('shows "No access" for a project that I cannot read', async () => {
    await renderReference({ ...REFERENCE, projectId: 'private-project' });

    expect(screen.getByText('No access')).toBeOnTheScreen();
  });

  it('says when the task was deleted', async () => {
    await renderReference({ ...REFERENCE, taskId: 'deleted-task' });

    expect(await screen.findByText('Task deleted')).toBeOnTheScreen();
  });

  it('sends a task that is picked in the composer', async () => {
    const { socket } = await renderConversation({ tasks: [TASK] });

    await pressButton('Attach');
    await pressButton(/Task$/);
    await pressControl('radio', 'Pricing page');
    await pressButton('Send');

    expect(socket.getSentEvents('send')).toMatchObject([{ text: '', taskReferences: [REFERENCE] }]);
  });
});

describe('pasted links', () => {
  it('shows a task link as a reference', async () => {
    const text = buildLink({ type: 'task', workspaceId: WORKSPACE_ID, ...REFERENCE });

    await renderConversation({ tasks: [TASK], messages: [buildMessage({ text })] });

    expect(await screen.findByRole('button', { name: 'Status: To do' })).toBeOnTheScreen();
  });

  it('shows a page link by its title', async () => {
    const page = buildPage({ title: 'Brand voice' });
    const text = buildLink({
      type: 'page',
      workspaceId: WORKSPACE_ID,
      spaceId: SPACE_ID,
      pageId: page.id,
    });

    await renderConversation({
      docSpaces: [buildDocSpace()],
      pages: [page],
      messages: [buildMessage({ text })],
    });

    expect(await screen.findByRole('link', { name: /Brand voice/ })).toBeOnTheScreen();
  });
});

describe('creating a task from a message', () => {
  const message = buildMessage({ text: 'Take **tablet** screenshots' });

  it('creates the task with the message as its source', async () => {
    const { api } = await renderConversation({ messages: [message] });

    await selectMenuItem(message, 'Create task');
    await pressButton('Create task');

    expect(api.getRequests('POST /tasks')).toMatchObject([
      { body: { title: 'Take tablet screenshots', sourceMessageId: message.id } },
    ]);
  });

  it('warns when the project has readers outside the conversation', async () => {
    const conversation = {
      kind: 'channel',
      projectId: null,
      isPrivate: true,
      memberIds: [USER_ID],
    };
    await renderConversation({ messages: [message], conversation });

    await selectMenuItem(message, 'Create task');

    expect(
      screen.getByText(/^1 person outside this conversation can read Launch/),
    ).toBeOnTheScreen();
  });

  it('does not warn in the project’s own conversation', async () => {
    await renderConversation({ messages: [message] });

    await selectMenuItem(message, 'Create task');

    expect(screen.queryByText(/outside this conversation/)).toBeNull();
  });
});

describe('ProjectChatPane', () => {
  it('keeps a thread’s draft when the thread is closed and reopened', async () => {
    await renderChat(<ProjectChatPane projectId={PROJECT_ID} onClose={jest.fn()} />, {
      messages: [buildMessage({ replyCount: 1 })],
    });
    await pressButton(/1 reply/);
    await typeMessage('Half a thought', 'Reply');

    await pressButton('Back');
    await pressButton(/1 reply/);

    expect(screen.getByLabelText('Reply')).toHaveDisplayValue('Half a thought');
  });
});
