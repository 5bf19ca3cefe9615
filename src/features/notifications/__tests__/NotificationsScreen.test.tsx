import { fireEvent, screen } from '@testing-library/react-native';

import { navigationRef } from '../../../navigation/navigationRef';
import { flushUpdates, renderApp, setAppState, setOnline, WORKSPACE_ID } from '../../../testing';
import { buildNotification } from '../../../testing/notificationBuilders';
import { pressButton, pressControl } from '../../../testing/userSteps';

function renderInbox(...notifications) {
  return renderApp({ route: 'Notifications', store: { notifications } });
}

function servePages(api) {
  api.setHandler('GET /notifications', ({ query }) =>
    query.cursor === '100'
      ? { items: [buildNotification({ text: 'Older' })], nextCursor: null }
      : { items: [buildNotification({ text: 'Newer' })], nextCursor: 100 },
  );
}

async function denyPermission(device) {
  await setAppState('background');
  device.notifications.getPermissionStatus.mockResolvedValue('denied');
  await setAppState('active');
}

it.each([
  ['a mention', {}, { name: 'Conversation', params: { messageId: 'message' } }],
  ['a reply', { parentId: 'root' }, { name: 'Thread', params: { parentId: 'root' } }],
  [
    'an assignment',
    { kind: 'assignment', messageId: null, taskId: 'task' },
    { name: 'Task', params: { taskId: 'task' } },
  ],
])('opens the subject of %s', async (_, overrides, expectedRoute) => {
  await renderInbox(buildNotification(overrides));

  await pressButton(/Jonas Lind/);

  expect(navigationRef.getCurrentRoute()).toMatchObject(expectedRoute);
});

it('marks a notification that was opened offline as read after reconnecting', async () => {
  const notification = buildNotification();
  const { api } = await renderInbox(notification);
  await setOnline(false);
  await pressButton(/Jonas Lind/);

  await setOnline(true);

  expect(api.getRequests(`POST /notifications/${notification.id}/read`)).toHaveLength(1);
});

it('marks all as read', async () => {
  const notification = buildNotification();
  const { api, store } = await renderInbox(notification);
  api.setHandler('POST /notifications/read', () =>
    store.saveRow('notifications', { ...notification, isRead: true }),
  );

  await pressButton('Mark all as read');

  expect(screen.getByRole('button', { name: /^Jonas Lind/ })).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: /^Unread: / })).toBeNull();
});

it('shows the empty state when the unread filter matches nothing', async () => {
  await renderInbox(buildNotification({ isRead: true }));

  await pressControl('radio', 'Unread');

  expect(screen.getByText('You’re all caught up')).toBeOnTheScreen();
});

it('loads older notifications at the end of the list', async () => {
  const { api } = await renderInbox();
  servePages(api);
  await pressControl('radio', 'Unread');

  await fireEvent(await screen.findByText('Newer'), 'endReached');

  expect(await screen.findByText('Older')).toBeOnTheScreen();
});

it('offers to load a page of older notifications that failed', async () => {
  const { api } = await renderInbox();
  servePages(api);
  await pressControl('radio', 'Unread');
  api.failNextRequest('GET /notifications', 422, 'validation_failed');
  await fireEvent(await screen.findByText('Newer'), 'endReached');
  await flushUpdates();

  await pressButton('Show older');

  expect(await screen.findByText('Older')).toBeOnTheScreen();
});

it('counts unread notifications beyond the first page on the button', async () => {
  const { api } = await renderApp();
  api.setHandler('GET /notifications/unread', () => ({
    items: [buildNotification()],
    countsByWorkspaceId: { [WORKSPACE_ID]: 130 },
  }));

  await setAppState('background');
  await setAppState('active');

  expect(
    await screen.findByRole('button', { name: 'Notifications, 130 unread' }),
  ).toBeOnTheScreen();
});

it('counts unread notifications on the button when permission is denied', async () => {
  const notifications = [buildNotification(), buildNotification({ isRead: true })];
  const { device } = await renderApp({ store: { notifications } });

  await denyPermission(device);

  expect(screen.getByRole('button', { name: 'Notifications, 1 unread' })).toBeOnTheScreen();
});

it('links to the system settings when permission is denied', async () => {
  const { device } = await renderInbox();
  await denyPermission(device);

  await pressButton(/Alerts are off/);

  expect(device.openSettings).toHaveBeenCalled();
});
