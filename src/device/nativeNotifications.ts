import { sortBy } from 'es-toolkit';
import * as BackgroundTask from 'expo-background-task';
import * as ExpoNotifications from 'expo-notifications';
import { defineTask } from 'expo-task-manager';

import type { LocalNotification, Notifications, ScheduledNotification } from './DeviceServices';
import { toPermissionStatus } from './toPermissionStatus';

const CHANNEL_ID = 'default';
const BACKGROUND_TASK_NAME = 'fetch-notifications';
/** The shortest interval that Android's WorkManager accepts. */
const BACKGROUND_INTERVAL_MINUTES = 15;
/** iOS discards pending notifications beyond this count. */
const MAX_SCHEDULED_COUNT = 64;

// Without a handler, no notification is shown while the app is in the foreground.
ExpoNotifications.setNotificationHandler({
  handleNotification: async () => ({
    shouldShowBanner: true,
    shouldShowList: true,
    shouldPlaySound: true,
    shouldSetBadge: false,
  }),
});

/** Android needs a channel before it prompts or notifies. Idempotent, and a no-op on iOS. */
async function createChannel(): Promise<void> {
  await ExpoNotifications.setNotificationChannelAsync(CHANNEL_ID, {
    name: 'Crewfox',
    importance: ExpoNotifications.AndroidImportance.HIGH,
  });
}

async function scheduleNotification(
  { id, title, body, url }: LocalNotification,
  trigger: ExpoNotifications.NotificationTriggerInput,
  groupId?: string,
): Promise<void> {
  await ExpoNotifications.scheduleNotificationAsync({
    identifier: id,
    content: { title, body, data: { url, groupId }, sound: true },
    trigger,
  });
}

async function cancelGroup(groupId: string): Promise<void> {
  for (const request of await ExpoNotifications.getAllScheduledNotificationsAsync()) {
    if (request.content.data?.groupId === groupId) {
      await ExpoNotifications.cancelScheduledNotificationAsync(request.identifier);
    }
  }
}

async function replaceScheduledNotifications(
  groupId: string,
  notifications: ScheduledNotification[],
): Promise<void> {
  await createChannel();
  await cancelGroup(groupId);
  const earliestNotifications = sortBy(notifications, ['date']).slice(0, MAX_SCHEDULED_COUNT);
  for (const notification of earliestNotifications) {
    const trigger: ExpoNotifications.DateTriggerInput = {
      type: ExpoNotifications.SchedulableTriggerInputTypes.DATE,
      date: notification.date,
      channelId: CHANNEL_ID,
    };
    await scheduleNotification(notification, trigger, groupId);
  }
}

function addPressListener(listener: (url: string) => void): () => void {
  function handleResponse(response: ExpoNotifications.NotificationResponse | null) {
    const url = response?.notification.request.content.data?.url;
    if (typeof url === 'string') {
      // Otherwise the next listener would receive the same press again.
      ExpoNotifications.clearLastNotificationResponse();
      listener(url);
    }
  }

  handleResponse(ExpoNotifications.getLastNotificationResponse());
  const subscription = ExpoNotifications.addNotificationResponseReceivedListener(handleResponse);
  return () => subscription.remove();
}

function defineBackgroundTask(task: () => Promise<void>): void {
  defineTask(BACKGROUND_TASK_NAME, async () => {
    try {
      await task();
      return BackgroundTask.BackgroundTaskResult.Success;
    } catch {
      return BackgroundTask.BackgroundTaskResult.Failed;
    }
  });
}

export const nativeNotifications: Notifications = {
  getPermissionStatus: async () =>
    toPermissionStatus(await ExpoNotifications.getPermissionsAsync()),
  async requestPermission() {
    await createChannel();
    return toPermissionStatus(await ExpoNotifications.requestPermissionsAsync());
  },
  async showNotification(notification) {
    await createChannel();
    await scheduleNotification(notification, { channelId: CHANNEL_ID });
  },
  dismissNotification: (id) => ExpoNotifications.dismissNotificationAsync(id),
  replaceScheduledNotifications,
  async setBadgeCount(count) {
    await ExpoNotifications.setBadgeCountAsync(count);
  },
  async clearNotifications() {
    await ExpoNotifications.cancelAllScheduledNotificationsAsync();
    await ExpoNotifications.dismissAllNotificationsAsync();
    await ExpoNotifications.setBadgeCountAsync(0);
  },
  addPressListener,
  defineBackgroundTask,
  setBackgroundTaskEnabled: (isEnabled) =>
    isEnabled
      ? BackgroundTask.registerTaskAsync(BACKGROUND_TASK_NAME, {
          minimumInterval: BACKGROUND_INTERVAL_MINUTES,
        })
      : BackgroundTask.unregisterTaskAsync(BACKGROUND_TASK_NAME),
};
