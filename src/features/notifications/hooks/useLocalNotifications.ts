import { useQuery } from '@tanstack/react-query';
import { noop } from 'es-toolkit';
import { useEffect } from 'react';

import { listUnreadNotifications } from '../../../api/generated';
import { useUser } from '../../../contexts/SessionContext';
import { useDeviceServices } from '../../../device/DeviceServicesContext';
import { UNREAD_NOTIFICATIONS_QUERY_KEY } from '../queryKeys';
import { syncLocalNotifications } from '../services/localNotifications';
import { useNotificationPermission } from './useNotificationPermission';

/** An open conversation marks a new message as read within this time, so it raises no alert. */
const ALERT_DELAY_MS = 800;

/** Raises device alerts for all of the user's workspaces while the app runs. */
export function useLocalNotifications(): void {
  const { notifications } = useDeviceServices();
  const userId = useUser().id;
  const { status, requestPermission } = useNotificationPermission();
  const { data: unreadNotifications } = useQuery({
    queryKey: UNREAD_NOTIFICATIONS_QUERY_KEY,
    queryFn: async ({ signal }) => (await listUnreadNotifications({ signal })).data.items,
  });

  // The system prompt waits until there is something to notify about.
  const shouldPrompt = status === 'undetermined' && Boolean(unreadNotifications?.length);
  useEffect(() => {
    if (shouldPrompt) requestPermission();
  }, [shouldPrompt, requestPermission]);

  useEffect(() => {
    if (!unreadNotifications || !status) return;
    const timer = setTimeout(() => {
      // The inbox still shows a notification whose alert failed.
      syncLocalNotifications(notifications, userId, unreadNotifications).catch(noop);
    }, ALERT_DELAY_MS);
    return () => clearTimeout(timer);
  }, [notifications, userId, unreadNotifications, status]);
}
