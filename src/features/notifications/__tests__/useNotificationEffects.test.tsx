import { act, waitFor } from '@testing-library/react-native';

import { navigationRef } from '../../../navigation/navigationRef';
import {
  buildTask,
  flushUpdates,
  renderApp,
  setAppState,
  USER_ID,
  WORKSPACE_ID,
} from '../../../testing';
import { buildNotification } from '../../../testing/notificationBuilders';

const ALERT_WAIT_OPTIONS = { timeout: 10_000 };

async function emitListChanged(socket, list) {
  await act(() => socket.emitEvent({ type: 'list.changed', list, workspaceId: WORKSPACE_ID }));
  await flushUpdates();
}

it('raises an alert for a notification that arrives while the app runs', async () => {
  const { device, socket, store } = await renderApp();
  const { setBadgeCount, showNotification } = device.notifications;
  await waitFor(() => expect(setBadgeCount).toHaveBeenCalledWith(0), ALERT_WAIT_OPTIONS);

  store.notifications = [buildNotification()];
  await emitListChanged(socket, 'notifications');

  await waitFor(() => expect(showNotification).toHaveBeenCalledTimes(1), ALERT_WAIT_OPTIONS);
});

it('requests permission only once there is a notification', async () => {
  const { device, socket, store } = await renderApp();
  await setAppState('background');
  device.notifications.getPermissionStatus.mockResolvedValue('undetermined');
  await setAppState('active');
  expect(device.notifications.requestPermission).not.toHaveBeenCalled();

  store.notifications = [buildNotification()];
  await emitListChanged(socket, 'notifications');

  expect(device.notifications.requestPermission).toHaveBeenCalledTimes(1);
});

it('opens the link of a pressed alert', async () => {
  const { device } = await renderApp();
  const [pressListener] = device.notifications.addPressListener.mock.lastCall;

  await act(() => pressListener(`crewfox://workspaces/${WORKSPACE_ID}/conversations/general`));
  await flushUpdates();

  expect(navigationRef.getCurrentRoute().params).toMatchObject({ conversationId: 'general' });
});

it('schedules a reminder when a task with a due date is assigned', async () => {
  const { device, socket, store } = await renderApp();

  store.tasks = [
    buildTask({ title: 'Send proofs', assigneeIds: [USER_ID], dueDate: '2099-03-12' }),
  ];
  await emitListChanged(socket, 'myTasks');

  const [, reminders] = device.notifications.replaceScheduledNotifications.mock.lastCall;
  expect(reminders).toMatchObject([{ body: 'Send proofs' }]);
});

it('enables the background task', async () => {
  const { device } = await renderApp();

  expect(device.notifications.setBackgroundTaskEnabled).toHaveBeenCalledWith(true);
});
