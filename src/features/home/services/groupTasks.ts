import { groupBy, sortBy } from 'es-toolkit';

import type { LocalTask } from '../../../sync';
import { getDayOffset } from '../../../utils/dates';
import { PRIORITIES } from '../../tasks/services/priorities';

const DUE_SOON_DAY_COUNT = 7;

const GROUP_NAMES = ['overdue', 'dueSoon', 'later', 'undated'] as const;

export type TaskGroupName = (typeof GROUP_NAMES)[number];

interface TaskGroup {
  name: TaskGroupName;
  tasks: LocalTask[];
}

function getGroupName({ dueDate }: LocalTask, now: Date): TaskGroupName {
  if (dueDate === null) return 'undated';
  const dayOffset = getDayOffset(dueDate, now);
  if (dayOffset < 0) return 'overdue';
  return dayOffset <= DUE_SOON_DAY_COUNT ? 'dueSoon' : 'later';
}

/** Returns the non-empty groups, most urgent first, each sorted by due date and then priority. */
export function groupTasks(tasks: LocalTask[], now: Date): TaskGroup[] {
  const sortedTasks = sortBy(tasks, [
    (task) => task.dueDate ?? '',
    (task) => PRIORITIES.indexOf(task.priority),
    'createdAt',
  ]);
  const tasksByGroup = groupBy(sortedTasks, (task) => getGroupName(task, now));
  return GROUP_NAMES.filter((name) => name in tasksByGroup).map((name) => ({
    name,
    tasks: tasksByGroup[name],
  }));
}
