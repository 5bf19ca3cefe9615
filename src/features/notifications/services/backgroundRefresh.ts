import {
  getNotificationSettings,
  listMyTasks,
  listUnreadNotifications,
  listWorkspaces,
  type User,
} from '../../../api/generated';
import { setServerUrl } from '../../../api/httpClient';
import type { DeviceServices } from '../../../device/DeviceServices';
import { readJson } from '../../../sync/storage/chunkedRecord';
import { ACCOUNT_KEY } from '../../../sync/storage/storageKeys';
import { scheduleDueDateReminders, type WorkspaceTasks } from './dueDateReminders';
import { syncLocalNotifications } from './localNotifications';

/** The periodic background task. No component is mounted, so it reads the stored session itself. */
export async function refreshNotificationsInBackground(
  { tokenStore, notifications }: DeviceServices,
  serverUrl: string,
): Promise<void> {
  const [user, token] = await Promise.all([readJson<User>(ACCOUNT_KEY), tokenStore.getToken()]);
  if (!user || !token) return;

  setServerUrl(serverUrl);
  const headers = { Authorization: `Bearer ${token}` };
  const { data: unreadList } = await listUnreadNotifications({ headers });
  await syncLocalNotifications(notifications, user.id, unreadList);

  const { data: settings } = await getNotificationSettings({ headers });
  const workspaceTasks = settings.dueDate ? await fetchWorkspaceTasks(headers) : [];
  await scheduleDueDateReminders(notifications, workspaceTasks);
}

async function fetchWorkspaceTasks(headers: Record<string, string>): Promise<WorkspaceTasks[]> {
  const { data: workspaceList } = await listWorkspaces({ headers });
  return Promise.all(
    workspaceList.items.map(async ({ id: workspaceId }) => {
      const { data: taskList } = await listMyTasks({ query: { workspaceId }, headers });
      return { workspaceId, tasks: taskList.items };
    }),
  );
}
