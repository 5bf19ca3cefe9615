import AsyncStorage from '@react-native-async-storage/async-storage';
import { difference, Mutex } from 'es-toolkit';

import type { Notification } from '../../../api/generated';
import type { Notifications } from '../../../device/DeviceServices';
import { readJson } from '../../../sync/storage/chunkedRecord';
import { getUserKeyPrefix } from '../../../sync/storage/storageKeys';
import { buildLink } from '../../../utils/links';
import { convertToPlainText } from '../../chat/services/parseMessageText';
import { getNotificationTarget } from './notificationTarget';

/** After a long absence, only the newest are shown. The inbox holds the rest. */
const MAX_ALERT_COUNT = 10;

// The app and the background task can run in the same JavaScript context at once.
const storageMutex = new Mutex();

/**
 * Makes the device reflect `unreadNotifications` (newest first): shows each one once, dismisses
 * those that were read elsewhere, and sets the app icon's badge.
 */
export async function syncLocalNotifications(
  notificationService: Notifications,
  userId: string,
  unreadNotifications: Notification[],
): Promise<void> {
  const unreadIds = unreadNotifications.map(({ id }) => id);
  // What was already unread at sign-in raises no alert.
  const previousIds = (await replaceStoredIds(userId, unreadIds)) ?? unreadIds;
  if ((await notificationService.getPermissionStatus()) !== 'granted') return;

  await notificationService.setBadgeCount(unreadIds.length);
  for (const id of difference(previousIds, unreadIds)) {
    await notificationService.dismissNotification(id);
  }
  const newNotifications = unreadNotifications.filter(({ id }) => !previousIds.includes(id));
  for (const notification of newNotifications.slice(0, MAX_ALERT_COUNT).reverse()) {
    await notificationService.showNotification({
      id: notification.id,
      title: notification.title,
      body: getAlertBody(notification),
      url: buildLink(getNotificationTarget(notification)),
    });
  }
}

function getAlertBody({ messageId, text }: Notification): string {
  // The server has already replaced each mention with a name.
  return messageId ? convertToPlainText(text, () => '') : text;
}

/** Stores `ids`, and returns the ids of the previous call, if any. */
async function replaceStoredIds(userId: string, ids: string[]): Promise<string[] | undefined> {
  const storageKey = `${getUserKeyPrefix(userId)}handledNotificationIds`;
  await storageMutex.acquire();
  try {
    const previousIds = await readJson<string[]>(storageKey);
    await AsyncStorage.setItem(storageKey, JSON.stringify(ids));
    return previousIds;
  } finally {
    storageMutex.release();
  }
}
