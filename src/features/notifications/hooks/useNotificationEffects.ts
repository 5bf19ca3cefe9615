import { noop } from 'es-toolkit';
import { useEffect, useEffectEvent } from 'react';

import { useOpenLink } from '../../../contexts/LinkContext';
import { useDeviceServices } from '../../../device/DeviceServicesContext';
import { useDueDateReminders } from './useDueDateReminders';
import { useLocalNotifications } from './useLocalNotifications';

/** Connects the session to the device's notifications. Mount it once. */
export function useNotificationEffects(): void {
  const { notifications } = useDeviceServices();
  const openLink = useOpenLink();
  const openPressedLink = useEffectEvent((url: string) => openLink(url));
  useLocalNotifications();
  useDueDateReminders();

  useEffect(() => {
    // The system may forbid background tasks. The unread e-mail covers that case.
    notifications.setBackgroundTaskEnabled(true).catch(noop);
    return notifications.addPressListener((url) => openPressedLink(url));
  }, [notifications]);
}
