import { asyncNoop, noop } from 'es-toolkit';

import type { Notifications } from '../../src/device/DeviceServices';
import { getPermissionStatus } from './browserPermissions';

/** Prints to the console what a device would show. A browser tab has no background task. */
export const browserNotifications: Notifications = {
  getPermissionStatus: () => getPermissionStatus('notifications'),
  requestPermission: () => getPermissionStatus('notifications'),
  showNotification: async ({ title, body }) => console.info(`[notification] ${title}: ${body}`),
  replaceScheduledNotifications: async (_groupId, notifications) =>
    console.info(`[scheduled notifications] ${notifications.length}`),
  dismissNotification: asyncNoop,
  clearNotifications: asyncNoop,
  setBadgeCount: async (count) => console.info(`[badge] ${count}`),
  addPressListener: () => noop,
  defineBackgroundTask: noop,
  setBackgroundTaskEnabled: asyncNoop,
};
