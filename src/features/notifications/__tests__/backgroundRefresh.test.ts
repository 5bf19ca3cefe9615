import { buildTask, CONVERSATION_ID, USER_ID, WORKSPACE_ID } from '../../../testing/builders';
import { SERVER_URL } from '../../../testing/createFakeBackend';
import { buildNotification } from '../../../testing/notificationBuilders';
import { prepareDevice } from '../../../testing/prepareDevice';
import { refreshNotificationsInBackground } from '../services/backgroundRefresh';

async function runFirstRefresh(options = {}) {
  const backend = await prepareDevice(options);
  const runRefresh = () => refreshNotificationsInBackground(backend.device, SERVER_URL);
  await runRefresh();
  return { ...backend, ...backend.device.notifications, runRefresh };
}

function buildDueTask(title, dueDate) {
  return buildTask({ title, dueDate, assigneeIds: [USER_ID] });
}

it('sends no request while signed out', async () => {
  const { api } = await runFirstRefresh({ isSignedIn: false });

  expect(api.getRequests('GET /notifications/unread')).toEqual([]);
});

it('authenticates with the stored token', async () => {
  const { api } = await runFirstRefresh();

  const [{ headers }] = api.getRequests('GET /notifications/unread');
  expect(headers.Authorization).toBe('Bearer stored-token');
});

describe('alerts', () => {
  it('shows a new notification once, with a link to its message', async () => {
    const { store, runRefresh, showNotification } = await runFirstRefresh();
    const notification = buildNotification();
    store.notifications = [notification];

    await Promise.all([runRefresh(), runRefresh()]);

    expect(showNotification.mock.calls.flat()).toEqual([
      {
        id: notification.id,
        title: notification.title,
        body: notification.text,
        url: `crewfox://workspaces/${WORKSPACE_ID}/conversations/${CONVERSATION_ID}?messageId=message`,
      },
    ]);
  });

  it('shows a message without its formatting marks and app link addresses', async () => {
    const { store, runRefresh, showNotification } = await runFirstRefresh();
    store.notifications = [
      buildNotification({ text: '**See** crewfox://workspaces/a/projects/b' }),
    ];

    await runRefresh();

    expect(showNotification.mock.calls.flat()).toMatchObject([{ body: 'See [project link]' }]);
  });

  it('only badges what was unread at sign-in', async () => {
    const store = { notifications: [buildNotification(), buildNotification()] };

    const { setBadgeCount, showNotification } = await runFirstRefresh({ store });

    expect(setBadgeCount).toHaveBeenCalledWith(2);
    expect(showNotification).not.toHaveBeenCalled();
  });

  it('dismisses a notification that was read on another device', async () => {
    const notification = buildNotification();
    const { store, runRefresh, dismissNotification } = await runFirstRefresh({
      store: { notifications: [notification] },
    });
    store.notifications = [];

    await runRefresh();

    expect(dismissNotification).toHaveBeenCalledWith(notification.id);
  });
});

describe('more unread notifications than the server lists', () => {
  async function refreshWithList({ api, runRefresh }, createdAt, unreadCount) {
    api.setHandler('GET /notifications/unread', () => ({
      items: [buildNotification({ createdAt })],
      countsByWorkspaceId: { [WORKSPACE_ID]: unreadCount },
    }));
    await runRefresh();
  }

  it('badges all of them', async () => {
    const backend = await runFirstRefresh();

    await refreshWithList(backend, '2027-01-08T09:00:00Z', 130);

    expect(backend.setBadgeCount).toHaveBeenLastCalledWith(130);
  });

  it('raises no alert for an older one that enters the list', async () => {
    const backend = await runFirstRefresh();
    await refreshWithList(backend, '2027-01-08T09:00:00Z', 2);
    backend.showNotification.mockClear();

    await refreshWithList(backend, '2027-01-01T09:00:00Z', 1);

    expect(backend.showNotification).not.toHaveBeenCalled();
  });
});

describe('due date reminders', () => {
  async function scheduleReminders(...tasks) {
    const { replaceScheduledNotifications } = await runFirstRefresh({ store: { tasks } });
    return replaceScheduledNotifications.mock.lastCall[1];
  }

  it('schedules for 9:00 local time on the due date', async () => {
    const [reminder] = await scheduleReminders(buildDueTask('Send proofs', '2099-03-12'));

    expect(reminder.date).toEqual(new Date(2099, 2, 12, 9));
  });

  it('combines the tasks of one day', async () => {
    const reminders = await scheduleReminders(
      buildDueTask('Send proofs', '2099-03-12'),
      buildDueTask('Choose paper', '2099-03-12'),
    );

    expect(reminders).toMatchObject([
      { title: '2 tasks are due today', body: 'Send proofs\nChoose paper' },
    ]);
  });

  it('skips overdue and undated tasks', async () => {
    const reminders = await scheduleReminders(
      buildDueTask('Overdue', '2020-01-01'),
      buildDueTask('Undated', null),
    );

    expect(reminders).toEqual([]);
  });

  it('cancels the reminders when the setting is off', async () => {
    const store = { tasks: [buildDueTask('Send proofs', '2099-03-12')] };
    const { api, runRefresh, replaceScheduledNotifications } = await runFirstRefresh({ store });
    api.setHandler('GET /notifications/settings', () => ({ dueDate: false }));

    await runRefresh();

    expect(replaceScheduledNotifications.mock.lastCall[1]).toEqual([]);
  });
});
