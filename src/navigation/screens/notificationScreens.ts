import { NotificationSettingsScreen } from '../../features/notifications/screens/NotificationSettingsScreen';
import { NotificationsScreen } from '../../features/notifications/screens/NotificationsScreen';
import type { ScreenTable } from '../routes';

export const notificationScreens = {
  Notifications: NotificationsScreen,
  NotificationSettings: NotificationSettingsScreen,
} satisfies ScreenTable;
