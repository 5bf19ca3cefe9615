import { range } from 'es-toolkit';
import * as BackgroundTask from 'expo-background-task';
import * as ExpoNotifications from 'expo-notifications';
import { defineTask } from 'expo-task-manager';

import { nativeNotifications } from '../nativeNotifications';

// jest-expo identifies itself as Expo Go, where expo-notifications warns at import.
jest.mock('expo', () => ({ ...jest.requireActual('expo'), isRunningInExpoGo: () => false }));
jest.mock('expo-background-task');
jest.mock('expo-notifications');
jest.mock('expo-task-manager');
// jest-expo lacks these Android modules, which the automatic mock loads.
jest.mock('expo-notifications/build/NotificationChannelManager', () => ({}));
jest.mock('expo-notifications/build/NotificationChannelGroupManager', () => ({}));

const NOTIFICATION = { id: 'id-1', title: 'Priya', body: 'Hello', url: 'crewfox://link' };
const RESPONSE = { notification: { request: { content: { data: { url: NOTIFICATION.url } } } } };
const [foregroundHandler] = ExpoNotifications.setNotificationHandler.mock.lastCall;

beforeEach(() => {
  jest.resetAllMocks();
  ExpoNotifications.getAllScheduledNotificationsAsync.mockResolvedValue([]);
});

it('shows a banner while the app is in the foreground', async () => {
  expect(await foregroundHandler.handleNotification()).toMatchObject({ shouldShowBanner: true });
});

it('creates the Android channel before it requests permission', async () => {
  ExpoNotifications.requestPermissionsAsync.mockImplementation(async () => ({
    granted: ExpoNotifications.setNotificationChannelAsync.mock.calls.length > 0,
  }));

  expect(await nativeNotifications.requestPermission()).toBe('granted');
});

it('shows a notification immediately with its link', async () => {
  await nativeNotifications.showNotification(NOTIFICATION);

  expect(ExpoNotifications.scheduleNotificationAsync).toHaveBeenCalledWith({
    identifier: 'id-1',
    content: { title: 'Priya', body: 'Hello', data: { url: 'crewfox://link' }, sound: true },
    trigger: { channelId: 'default' },
  });
});

it('cancels only the scheduled notifications of the replaced group', async () => {
  ExpoNotifications.getAllScheduledNotificationsAsync.mockResolvedValue([
    { identifier: 'id-1', content: { data: { groupId: 'group-1' } } },
    { identifier: 'id-2', content: { data: { groupId: 'group-2' } } },
  ]);

  await nativeNotifications.replaceScheduledNotifications('group-1', []);

  expect(ExpoNotifications.cancelScheduledNotificationAsync.mock.calls).toEqual([['id-1']]);
});

it('schedules only the earliest 64 notifications', async () => {
  const dates = range(70).map((dayIndex) => new Date(2027, 2, dayIndex));
  const notifications = dates.map((date) => ({ ...NOTIFICATION, date })).reverse();

  await nativeNotifications.replaceScheduledNotifications('group-1', notifications);

  const { calls } = ExpoNotifications.scheduleNotificationAsync.mock;
  expect(calls.map(([request]) => request.trigger.date)).toEqual(dates.slice(0, 64));
});

it('clears shown notifications, scheduled notifications and the badge', async () => {
  await nativeNotifications.clearNotifications();

  expect(ExpoNotifications.dismissAllNotificationsAsync).toHaveBeenCalled();
  expect(ExpoNotifications.cancelAllScheduledNotificationsAsync).toHaveBeenCalled();
  expect(ExpoNotifications.setBadgeCountAsync).toHaveBeenCalledWith(0);
});

it('reports the link of a pressed notification', () => {
  const listener = jest.fn();
  nativeNotifications.addPressListener(listener);

  ExpoNotifications.addNotificationResponseReceivedListener.mock.lastCall[0](RESPONSE);

  expect(listener).toHaveBeenCalledWith(NOTIFICATION.url);
});

it('reports the press that launched the app only once', () => {
  const listener = jest.fn();
  ExpoNotifications.getLastNotificationResponse.mockReturnValue(RESPONSE);
  ExpoNotifications.clearLastNotificationResponse.mockImplementation(() =>
    ExpoNotifications.getLastNotificationResponse.mockReturnValue(null),
  );

  nativeNotifications.addPressListener(listener);
  nativeNotifications.addPressListener(listener);

  expect(listener.mock.calls).toEqual([[NOTIFICATION.url]]);
});

it.each([
  ['Success', () => Promise.resolve()],
  ['Failed', () => Promise.reject(new Error('Network unreachable'))],
])('reports the background task result %s', async (expectedResult, task) => {
  nativeNotifications.defineBackgroundTask(task);
  const [, executeTask] = defineTask.mock.lastCall;

  expect(await executeTask()).toBe(BackgroundTask.BackgroundTaskResult[expectedResult]);
});

it('registers the defined background task at a 15-minute interval', async () => {
  nativeNotifications.defineBackgroundTask(jest.fn());
  const [taskName] = defineTask.mock.lastCall;

  await nativeNotifications.setBackgroundTaskEnabled(true);

  expect(BackgroundTask.registerTaskAsync).toHaveBeenCalledWith(taskName, { minimumInterval: 15 });
});

it('unregisters the background task when disabled', async () => {
  await nativeNotifications.setBackgroundTaskEnabled(false);

  expect(BackgroundTask.unregisterTaskAsync).toHaveBeenCalled();
});
