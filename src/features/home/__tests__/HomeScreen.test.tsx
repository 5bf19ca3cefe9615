import { act, fireEvent, screen, waitFor, within } from '@testing-library/react-native';
import { range } from 'es-toolkit';

import {
  buildConversation,
  buildGuestWorkspace,
  buildProject,
  buildWorkspace,
  flushUpdates,
  renderApp,
  setOnline,
  USER_ID,
} from '../../../testing';
import { listControlNames } from '../../../testing/accessibilityAudit';
import { fillField, pressButton, pressControl } from '../../../testing/userSteps';
import { buildMyTask } from './buildMyTask';

const renderHome = (store = {}, size = 'tablet') =>
  renderApp({ size, store: { projects: [buildProject()], ...store } });

describe('without projects', () => {
  it('offers to create a project and to invite people', async () => {
    await renderHome({ projects: [] });

    expect(await screen.findByRole('button', { name: 'Create project' })).toBeEnabled();
    expect(screen.getByRole('button', { name: 'Invite people' })).toBeEnabled();
  });

  it('offers a guest no creation', async () => {
    await renderHome({ projects: [], workspaces: [buildGuestWorkspace()] });

    expect(await screen.findByText('No projects yet')).toBeVisible();
    expect(screen.queryByRole('button', { name: 'Create project' })).toBeNull();
  });

  it('still lists unread conversations', async () => {
    await renderHome({
      projects: [],
      conversations: [buildConversation({ name: 'lunch', unreadCount: 1 })],
    });

    expect(await screen.findByText('lunch')).toBeVisible();
  });
});

it.each(['phone', 'tablet'])('lists the first three active projects on a %s', async (size) => {
  const projects = range(5).map((index) =>
    buildProject({ id: `project-${index}`, name: `Project ${index}`, archived: index === 0 }),
  );
  await renderHome({ projects }, size);

  const names = (await screen.findAllByText(/^Project \d$/)).map((text) => text.props.children);

  expect(names).toEqual(['Project 1', 'Project 2', 'Project 3']);
});

describe('tasks', () => {
  it('omits tasks that are due in more than 7 days', async () => {
    await renderHome({ tasks: [buildMyTask('Soon', 7), buildMyTask('Distant', 8)] });

    expect(await screen.findByText('Soon')).toBeVisible();
    expect(screen.queryByText('Distant')).toBeNull();
  });

  it('counts the other tasks when nothing is due', async () => {
    await renderHome({ tasks: [buildMyTask('Distant', 8), buildMyTask('Undated', null)] });

    expect(await screen.findByText(/You have 2 tasks/)).toBeVisible();
  });

  it('links to the rows that exceed the limit of a group', async () => {
    await renderHome({ tasks: range(10).map((index) => buildMyTask(`Task ${index}`, index - 20)) });

    await pressButton('2 more');

    expect(await screen.findByText('Task 9')).toBeVisible();
  });

  it('removes a task that is completed offline', async () => {
    await renderHome({ tasks: [buildMyTask('Proofs', 0)] });
    await screen.findByText('Proofs');
    await setOnline(false);

    await pressControl('checkbox', 'Mark “Proofs” as done');

    expect(await screen.findByText('No open tasks')).toBeVisible();
  });

  it('keeps a typed title when the first task is assigned meanwhile', async () => {
    const { socket, store } = await renderHome();
    await pressButton('New task');
    await fillField('Title', 'Call the printer');

    store.tasks = [buildMyTask('Proofs', 0)];
    await act(() => socket.emitEvent({ type: 'list.changed', list: 'myTasks' }));
    await flushUpdates();

    expect(screen.getByLabelText('Title')).toHaveDisplayValue('Call the printer');
  });

  it('restores the previous status on Undo', async () => {
    const { api } = await renderHome({ tasks: [buildMyTask('Proofs', 0, { statusId: 'doing' })] });

    await pressControl('checkbox', 'Mark “Proofs” as done');
    await pressButton('Undo');

    const listStatusIds = () =>
      api.getRequests('PATCH /tasks/{taskId}').map(({ body }) => body.statusId);
    await waitFor(() => expect(listStatusIds()).toEqual(['done', 'doing']));
  });

  it('withdraws Undo after a workspace switch', async () => {
    const workspaces = [buildWorkspace(), buildWorkspace({ id: 'other', name: 'Night Market' })];
    const store = { workspaces, projects: [buildProject()], tasks: [buildMyTask('Proofs', 0)] };
    await renderApp({ store, isScreenReaderEnabled: true });
    await pressControl('checkbox', 'Mark “Proofs” as done');

    await pressButton('Workspace: Acme Design');
    await pressControl('menuitem', 'Night Market');

    expect(screen.queryByRole('button', { name: 'Undo' })).toBeNull();
  });
});

it('excludes muted conversations from the unread card', async () => {
  const conversations = [
    buildConversation({ id: 'first', name: 'general', unreadCount: 4 }),
    buildConversation({ id: 'second', name: 'design', unreadCount: 3 }),
    buildConversation({ id: 'third', name: 'random', unreadCount: 9, isMuted: true }),
  ];
  await renderHome({ conversations });

  const card = within(await screen.findByLabelText('Unread'));

  expect(await card.findByText('7')).toBeVisible();
  expect(card.queryByText('random')).toBeNull();
});

describe('create button', () => {
  async function submitNewTask(title) {
    await pressButton('Create');
    await pressControl('menuitem', 'New task');
    await fireEvent.changeText(await screen.findByLabelText('Title'), title);
    await pressButton('Add to my tasks');
  }

  it('creates a task that is assigned to the user', async () => {
    const { store } = await renderHome();

    await submitNewTask(' Call the printer ');

    await waitFor(() =>
      expect(store.tasks).toMatchObject([{ title: 'Call the printer', assigneeIds: [USER_ID] }]),
    );
  });

  it('rejects a blank task title', async () => {
    await renderHome();

    await submitNewTask('  ');

    expect(await screen.findByText('This can’t be empty.')).toBeOnTheScreen();
  });

  it('offers a guest only a new task', async () => {
    await renderHome({ workspaces: [buildGuestWorkspace()] });

    await pressButton('Create');

    expect(listControlNames('menu')).toEqual(['New task']);
  });
});
