import { groupBy, sortBy, uniq } from 'es-toolkit';

import type { Member, Status, TaskPatch } from '../../../api/generated';
import type { LocalTask, NewTaskValues } from '../../../sync';
import { normalizeSearchText } from '../../../utils/text';

export const UNASSIGNED_COLUMN_ID = 'unassigned';

interface ColumnBase {
  id: string;
  name: string;
  /** The tasks that pass the filter, in display order. */
  tasks: LocalTask[];
}

export interface StatusColumn extends ColumnBase {
  kind: 'status';
  status: Status;
}

/** Its `id` is a user id or `UNASSIGNED_COLUMN_ID`. */
interface AssigneeColumn extends ColumnBase {
  kind: 'assignee';
}

export type TaskColumn = StatusColumn | AssigneeColumn;

type ColumnValues = Pick<NewTaskValues, 'statusId' | 'assigneeIds' | 'position'>;

export function groupTasksByStatus(tasks: LocalTask[], statuses: Status[]): StatusColumn[] {
  const tasksByStatusId = groupBy(tasks, (task) => task.statusId);
  return statuses.map((status) => ({
    kind: 'status',
    id: status.id,
    name: status.name,
    status,
    tasks: tasksByStatusId[status.id] ?? [],
  }));
}

/** Returns `tasks` in Kanban order. `order` alone is comparable only within one status. */
export function sortTasksByStatus(tasks: LocalTask[], statuses: Status[]): LocalTask[] {
  return groupTasksByStatus(tasks, statuses).flatMap((column) => column.tasks);
}

/** Orders the current user first, then the project's members, then the others, each by name. */
export function sortAssignees(
  members: Member[],
  currentUserId: string,
  projectMemberIds: string[],
): Member[] {
  const memberIds = new Set(projectMemberIds);
  // `sortBy` would evaluate a function at every comparison.
  const entries = members.map((member) => ({
    member,
    isOtherUser: member.userId !== currentUserId,
    isOutsideProject: !memberIds.has(member.userId),
    name: normalizeSearchText(member.displayName),
  }));
  return sortBy(entries, ['isOtherUser', 'isOutsideProject', 'name']).map(({ member }) => member);
}

export function groupTasksByAssignee(
  tasks: LocalTask[],
  members: Member[],
  unassignedName: string,
): TaskColumn[] {
  const columns = [{ userId: UNASSIGNED_COLUMN_ID, displayName: unassignedName }, ...members].map(
    (member): AssigneeColumn => ({
      kind: 'assignee',
      id: member.userId,
      name: member.displayName,
      tasks: [],
    }),
  );
  const columnsById = new Map(columns.map((column) => [column.id, column]));
  for (const task of tasks) {
    const columnIds = task.assigneeIds.length > 0 ? task.assigneeIds : [UNASSIGNED_COLUMN_ID];
    columnIds.forEach((columnId) => columnsById.get(columnId)?.tasks.push(task));
  }
  return columns;
}

/** Returns the index at which `task` sorts into an assignee's column; null is a new task. */
export function getSortedIndex(
  column: TaskColumn,
  task: LocalTask | null,
  statuses: Status[],
): number {
  const statusIds = statuses.map((status) => status.id);
  const statusIndex = task ? statusIds.indexOf(task.statusId) : 0;
  const order = task?.order ?? Infinity;
  return column.tasks.filter(
    (other) => (statusIds.indexOf(other.statusId) - statusIndex || other.order - order) < 0,
  ).length;
}

/** Returns the values that put a new task at `insertionIndex` of `column`. */
export function getColumnValues(column: TaskColumn, insertionIndex: number): ColumnValues {
  if (column.kind === 'status') {
    return { statusId: column.id, position: getPosition(column.tasks, insertionIndex) };
  }
  return { assigneeIds: column.id === UNASSIGNED_COLUMN_ID ? [] : [column.id] };
}

export interface TaskMove {
  task: LocalTask;
  sourceColumnId: string | undefined;
  column: TaskColumn;
  /** Counts the tasks of `column` other than `task`. */
  insertionIndex: number;
}

/** Returns null when the move changes nothing. */
export function getMovePatch({
  task,
  sourceColumnId,
  column,
  insertionIndex,
}: TaskMove): TaskPatch | null {
  if (column.kind === 'assignee') {
    if (column.id === sourceColumnId) return null;
    if (column.id === UNASSIGNED_COLUMN_ID) return { assigneeIds: [] };
    const keptIds = task.assigneeIds.filter((userId) => userId !== sourceColumnId);
    return { assigneeIds: uniq([...keptIds, column.id]) };
  }

  if (column.tasks[insertionIndex]?.id === task.id) return null;
  const otherTasks = column.tasks.filter(({ id }) => id !== task.id);
  const position = getPosition(otherTasks, insertionIndex);
  // A queued reorder must not revert a status that a colleague has changed in the meantime.
  return column.id === task.statusId ? { position } : { statusId: column.id, position };
}

function getPosition(tasks: LocalTask[], insertionIndex: number): TaskPatch['position'] {
  return {
    previousTaskId: tasks[insertionIndex - 1]?.id ?? null,
    nextTaskId: tasks[insertionIndex]?.id ?? null,
  };
}
