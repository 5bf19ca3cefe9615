import { noop } from 'es-toolkit';
import { useEffect } from 'react';

import { useUser } from '../../../contexts/SessionContext';
import { useDeviceServices } from '../../../device/DeviceServicesContext';
import { syncLocalNotifications } from '../services/localNotifications';
import { useNotificationPermission } from './useNotificationPermission';
import { useUnreadNotificationsQuery } from './useUnreadNotificationsQuery';

/** An open conversation marks a new message as read within this time, so it raises no alert. */
const ALERT_DELAY_MS = 800;

/** Raises device alerts for all of the user's workspaces while the app runs. */
export function useLocalNotifications(): void {
  const { notifications } = useDeviceServices();
  const userId = useUser().id;
  const { status, requestPermission } = useNotificationPermission();
  const { data: unreadList } = useUnreadNotificationsQuery();

  // The system prompt waits until there is something to notify about.
  const shouldPrompt = status === 'undetermined' && Boolean(unreadList?.items.length);
  useEffect(() => {
    if (shouldPrompt) requestPermission();
  }, [shouldPrompt, requestPermission]);

  useEffect(() => {
    if (!unreadList || !status) return;
    const timer = setTimeout(() => {
      // The inbox still shows a notification whose alert failed.
      syncLocalNotifications(notifications, userId, unreadList).catch(noop);
    }, ALERT_DELAY_MS);
    return () => clearTimeout(timer);
  }, [notifications, userId, unreadList, status]);
}
