import AsyncStorage from '@react-native-async-storage/async-storage';
import { difference, Mutex, sum } from 'es-toolkit';

import type { Notification, UnreadNotificationList } from '../../../api/generated';
import type { Notifications } from '../../../device/DeviceServices';
import { readJson } from '../../../sync/storage/chunkedRecord';
import { getUserKeyPrefix } from '../../../sync/storage/storageKeys';
import { buildLink } from '../../../utils/links';
import { convertToPlainText } from '../../chat/services/parseMessageText';
import { getNotificationTarget } from './notificationTarget';

/** After a long absence, only the newest are shown. The inbox holds the rest. */
const MAX_ALERT_COUNT = 10;

interface AlertState {
  unreadIds: string[];
  /** In a truncated list, the oldest item's time. Older items raise no alert when they move up. */
  cutoffTimeMs: number;
}

// The app and the background task can run in the same JavaScript context at once.
const storageMutex = new Mutex();

/**
 * Makes the device reflect `unreadList` (newest first): shows each notification once, dismisses
 * those that were read elsewhere, and sets the app icon's badge.
 */
export async function syncLocalNotifications(
  notificationService: Notifications,
  userId: string,
  unreadList: UnreadNotificationList,
): Promise<void> {
  const { items, countsByWorkspaceId } = unreadList;
  const unreadCount = sum(Object.values(countsByWorkspaceId));
  const cutoffItem = unreadCount > items.length ? items.at(-1) : undefined;
  const state = {
    unreadIds: items.map(({ id }) => id),
    cutoffTimeMs: cutoffItem ? Date.parse(cutoffItem.createdAt) : 0,
  };
  // What was already unread at sign-in raises no alert.
  const previousState = (await replaceAlertState(userId, state)) ?? state;
  if ((await notificationService.getPermissionStatus()) !== 'granted') return;

  await notificationService.setBadgeCount(unreadCount);
  for (const id of difference(previousState.unreadIds, state.unreadIds)) {
    await notificationService.dismissNotification(id);
  }
  const newNotifications = items.filter(
    ({ id, createdAt }) =>
      !previousState.unreadIds.includes(id) && Date.parse(createdAt) > previousState.cutoffTimeMs,
  );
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

/** Stores `state`, and returns the state of the previous call, if any. */
async function replaceAlertState(
  userId: string,
  state: AlertState,
): Promise<AlertState | undefined> {
  const idsKey = `${getUserKeyPrefix(userId)}handledNotificationIds`;
  const cutoffKey = `${getUserKeyPrefix(userId)}alertCutoffTimeMs`;
  await storageMutex.acquire();
  try {
    const unreadIds = await readJson<string[]>(idsKey);
    const cutoffTimeMs = (await readJson<number>(cutoffKey)) ?? 0;
    await AsyncStorage.setItem(idsKey, JSON.stringify(state.unreadIds));
    await AsyncStorage.setItem(cutoffKey, JSON.stringify(state.cutoffTimeMs));
    return unreadIds && { unreadIds, cutoffTimeMs };
  } finally {
    storageMutex.release();
  }
}
