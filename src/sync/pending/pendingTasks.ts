import { isUndefined, omitBy, pickBy } from 'es-toolkit';

import type { Status, Task, TaskPatch } from '../../api/generated';
import type { OutboxEntry } from '../outbox/Mutation';
import { compareOrder } from '../scopes/mergeRows';
import { PendingRows, type PendingState } from './PendingRows';

const ORDER_STEP = 1_000;

export type LocalTask = Task & PendingState;

/** Predicts the tasks of one project after the server has applied `entries`. */
export function applyPendingTaskMutations(
  tasks: Task[],
  statuses: Status[],
  entries: OutboxEntry[],
): LocalTask[] {
  if (entries.length === 0) {
    return tasks;
  }
  const rows = new PendingRows<LocalTask>(tasks);
  for (const entry of entries) {
    const { mutation } = entry;
    const task = rows.getRow(mutation.targetId);
    const setPatchedTask = (baseTask: LocalTask, patch: TaskPatch): void =>
      rows.setPendingRow(applyPatch(baseTask, patch, rows, statuses, entry.createdAt), entry);

    if (mutation.type === 'task.create' && !task) {
      const { sourceMessageId = null, ...values } = mutation.values;
      const emptyTask = { ...createEmptyTask(entry), sourceMessageId };
      setPatchedTask(emptyTask, values);
    } else if (mutation.type === 'task.restore' && !task) {
      // The stored copy may carry the pending state that it had when it was deleted.
      setPatchedTask({ ...mutation.task, localState: undefined, localFiles: [] }, {});
    } else if (mutation.type === 'task.update' && task) {
      setPatchedTask(task, mutation.patch);
    } else if (mutation.type === 'task.delete' && task) {
      if (entry.status === 'failed') {
        rows.setPendingRow(task, entry);
      } else {
        rows.deleteRow(task.id);
      }
    }
  }
  return rows.getRows().sort(compareOrder);
}

function createEmptyTask({ mutation, userId, createdAt }: OutboxEntry): Task {
  return {
    id: mutation.targetId,
    projectId: mutation.scopeId,
    title: '',
    description: '',
    statusId: '',
    assigneeIds: [],
    dueDate: null,
    priority: 'none',
    customValues: {},
    order: 0,
    attachments: [],
    replyCount: 0,
    sourceMessageId: null,
    sourceConversationId: null,
    createdBy: userId,
    createdAt,
    updatedAt: createdAt,
    completedAt: null,
  };
}

function applyPatch(
  task: LocalTask,
  patch: TaskPatch,
  rows: PendingRows<LocalTask>,
  statuses: Status[],
  updatedAt: string,
): LocalTask {
  const { title, description, assigneeIds, dueDate, priority, removedAttachmentIds } = patch;
  const nextTask: LocalTask = {
    ...task,
    ...omitBy({ title, description, assigneeIds, dueDate, priority }, isUndefined),
    updatedAt,
  };
  if (patch.customValues) {
    const values = { ...task.customValues, ...patch.customValues };
    nextTask.customValues = pickBy(values, (value) => value !== null) as Task['customValues'];
  }
  if (removedAttachmentIds) {
    nextTask.attachments = task.attachments.filter(({ id }) => !removedAttachmentIds.includes(id));
  }
  // A colleague may have deleted the requested status; the task must stay in some column.
  const findStatus = (statusId?: string): Status | undefined =>
    statuses.find(({ id }) => id === statusId);
  const status = findStatus(patch.statusId) ?? findStatus(task.statusId) ?? statuses[0];
  const isStatusChanged = status !== undefined && status.id !== task.statusId;
  if (isStatusChanged) {
    nextTask.statusId = status.id;
    nextTask.completedAt = status === statuses.at(-1) ? updatedAt : null;
  }
  if (isStatusChanged || patch.position) {
    const columnTasks = rows
      .getRows()
      .filter(({ id, statusId }) => statusId === nextTask.statusId && id !== task.id)
      .sort(compareOrder);
    nextTask.order = predictOrder(columnTasks, patch.position);
  }
  return nextTask;
}

/** The server computes the real `order`; this one only has to sort into the same position. */
function predictOrder(columnTasks: Task[], position: TaskPatch['position']): number {
  const previousIndex = columnTasks.findIndex(({ id }) => id === position?.previousTaskId);
  const nextIndex = columnTasks.findIndex(({ id }) => id === position?.nextTaskId);
  let insertionIndex = columnTasks.length;
  if (previousIndex >= 0) {
    insertionIndex = previousIndex + 1;
  } else if (nextIndex >= 0) {
    insertionIndex = nextIndex;
  }
  const previousOrder = columnTasks[insertionIndex - 1]?.order;
  const nextOrder = columnTasks[insertionIndex]?.order;
  if (nextOrder === undefined) {
    return (previousOrder ?? 0) + ORDER_STEP;
  }
  return previousOrder === undefined ? nextOrder - ORDER_STEP : (previousOrder + nextOrder) / 2;
}
