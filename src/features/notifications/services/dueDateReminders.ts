import { parseISO } from 'date-fns/parseISO';
import { setHours } from 'date-fns/setHours';
import { groupBy } from 'es-toolkit';

import type { Task } from '../../../api/generated';
import type { Notifications, ScheduledNotification } from '../../../device/DeviceServices';
import { i18n } from '../../../i18n';
import { buildLink } from '../../../utils/links';

const REMINDER_HOUR = 9;
/** One group for all workspaces, so that leaving a workspace cancels its reminders too. */
const REMINDER_GROUP_ID = 'dueDates';

export interface WorkspaceTasks {
  workspaceId: string;
  /** The user's open tasks. */
  tasks: Task[];
}

/** Replaces the scheduled reminders with one for each workspace and future due date. */
export async function scheduleDueDateReminders(
  notificationService: Notifications,
  workspaceTasks: WorkspaceTasks[],
): Promise<void> {
  if ((await notificationService.getPermissionStatus()) !== 'granted') return;
  const now = new Date();
  const reminders = workspaceTasks.flatMap(buildReminders).filter(({ date }) => date > now);
  await notificationService.replaceScheduledNotifications(REMINDER_GROUP_ID, reminders);
}

function buildReminders({ workspaceId, tasks }: WorkspaceTasks): ScheduledNotification[] {
  const datedTasks = tasks.filter(({ dueDate }) => dueDate !== null);
  const tasksByDueDate = groupBy(datedTasks, ({ dueDate }) => String(dueDate));
  return Object.entries(tasksByDueDate).map(([dueDate, dueTasks]) => ({
    id: `${REMINDER_GROUP_ID}/${workspaceId}/${dueDate}`,
    title: i18n.t('reminder.title', { ns: 'notifications', count: dueTasks.length }),
    body: dueTasks.map(({ title }) => title).join('\n'),
    url: buildReminderLink(workspaceId, dueTasks),
    date: setHours(parseISO(dueDate), REMINDER_HOUR),
  }));
}

/** A single task opens itself. Several open Home, which lists them. */
function buildReminderLink(workspaceId: string, [task, ...otherTasks]: Task[]): string {
  return task && otherTasks.length === 0
    ? buildLink({ type: 'task', workspaceId, projectId: task.projectId, taskId: task.id })
    : buildLink({ type: 'workspace', workspaceId });
}
