import { act, fireEvent, screen, within } from '@testing-library/react-native';

import { navigationRef } from '../../../navigation/navigationRef';
import { buildConversation, PROJECT_ID, renderApp } from '../../../testing';
import { expectRequestBodies, pressByLabel, renderProject, TASKS } from './renderProject';

const ARCHIVED_PROJECT = { archived: true, permissions: { canManage: true, canEditTasks: false } };

/** Excludes the tabs, which are buttons too on iOS. */
function getScreenButton(name) {
  return within(screen.getByTestId('screen')).getByRole('button', { name });
}

describe('header', () => {
  it('shows "No access" for a project that is not listed', async () => {
    await renderApp({ route: 'Project', params: { projectId: PROJECT_ID } });

    expect(await screen.findByText('No access')).toBeOnTheScreen();
  });

  it('shows the unread count on the chat button', async () => {
    await renderProject({ store: { conversations: [buildConversation({ unreadCount: 4 })] } });

    expect(getScreenButton('Chat, 4 unread')).toBeOnTheScreen();
  });

  it('shows no unread count for a muted chat', async () => {
    const conversations = [buildConversation({ unreadCount: 4, isMuted: true })];
    await renderProject({ store: { conversations } });

    expect(getScreenButton('Chat')).toBeOnTheScreen();
  });

  it.each([
    [true, 1],
    [false, 0],
  ])('with isPrivate %s has %d Members buttons', async (isPrivate, expectedCount) => {
    await renderProject({ project: { isPrivate } });

    expect(screen.queryAllByLabelText('Members')).toHaveLength(expectedCount);
  });

  it('restores the selected view after a restart', async () => {
    const { restartApp } = await renderProject();
    await pressByLabel('List');

    await restartApp();

    expect(await screen.findByLabelText('List')).toBeChecked();
  });
});

describe('panes', () => {
  it('docks the chat by default on a wide window', async () => {
    await renderProject({ size: 'tablet' });

    expect(screen.getByText('Launch chat')).toBeOnTheScreen();
  });

  it('keeps the chat closed by default in portrait', async () => {
    await renderProject();

    expect(screen.queryByText('Launch chat')).toBeNull();
  });

  it('returns to the chat when the task that replaced it closes', async () => {
    await renderProject({ size: 'tablet' });
    await fireEvent.press(screen.getByText('Task A'));
    expect(screen.queryByText('Launch chat')).toBeNull();

    await pressByLabel('Close task');

    expect(screen.getByText('Launch chat')).toBeOnTheScreen();
  });

  it('opens the chat beside an open task on request', async () => {
    await renderProject({ size: 'tablet' });
    await fireEvent.press(screen.getByText('Task A'));

    await fireEvent.press(getScreenButton('Chat'));

    expect(await screen.findByText('Launch chat')).toBeOnTheScreen();
    expect(screen.getByLabelText('Close task')).toBeOnTheScreen();
  });

  it('opens a task as a route on a phone', async () => {
    await renderProject({ size: 'phone' });

    await fireEvent.press(screen.getByText('Task A'));

    expect(navigationRef.getCurrentRoute().name).toBe('Task');
  });

  it('turns a taskId parameter into the task route on a phone', async () => {
    await renderProject({ size: 'phone' });

    await act(() => navigationRef.setParams({ taskId: TASKS[0].id }));

    expect(navigationRef.getCurrentRoute()).toMatchObject({
      name: 'Task',
      params: { taskId: TASKS[0].id },
    });
  });

  it('opens the chat as a route on a phone', async () => {
    await renderProject({ size: 'phone' });

    await fireEvent.press(getScreenButton('Chat'));

    expect(navigationRef.getCurrentRoute().name).toBe('Conversation');
  });
});

describe('new task dialog', () => {
  it('creates a task with the picked values', async () => {
    const { api } = await renderProject();
    await pressByLabel('New task');
    await fireEvent.changeText(screen.getByLabelText('Title'), ' Book the venue ');
    await pressByLabel('Priority');
    await pressByLabel('High');

    await pressByLabel('Create task');

    await expectRequestBodies(api, 'POST /tasks', [
      { title: 'Book the venue', statusId: 'todo', priority: 'high' },
    ]);
  });

  it('refuses an empty title', async () => {
    await renderProject();
    await pressByLabel('New task');

    await pressByLabel('Create task');

    expect(await screen.findByText('This can’t be empty.')).toBeOnTheScreen();
  });
});

describe('archived project', () => {
  it('offers no way to add a task', async () => {
    await renderProject({ project: ARCHIVED_PROJECT });

    expect(screen.getByText('This project is archived and read-only.')).toBeOnTheScreen();
    expect(screen.queryAllByLabelText(/^(New|Add) task/)).toEqual([]);
  });

  it('disables the checkboxes of the List', async () => {
    await renderProject({ view: 'list', project: ARCHIVED_PROJECT });

    expect(screen.getByLabelText('Done: Task A')).toBeDisabled();
  });
});
