import { partition } from 'es-toolkit';

import type { Task } from '../../../api/generated';
import { normalizeSearchText } from '../../../utils/text';
import { PRIORITIES } from '../../tasks/services/priorities';
import { formatPropertyValue } from '../../tasks/services/propertyText';
import {
  getPropertyValue,
  isValueEmpty,
  type TaskProperty,
} from '../../tasks/services/taskProperties';

const PADDED_DIGIT_COUNT = 12;

export const SORT_DIRECTIONS = ['ascending', 'descending'] as const;

export interface TaskSort {
  propertyId: string;
  direction: (typeof SORT_DIRECTIONS)[number];
}

type MemberLookup = (userId: string) => { displayName: string };

/** Empty values come last in both directions, and equal values keep their order. */
export function sortTasksByProperty<Row extends Task>(
  tasks: Row[],
  property: TaskProperty,
  direction: TaskSort['direction'],
  getMember: MemberLookup,
): Row[] {
  const [emptyTasks, filledTasks] = partition(tasks, (task) =>
    isValueEmpty(property, getPropertyValue(task, property.id)),
  );
  const sign = direction === 'ascending' ? 1 : -1;
  const sortedTasks = filledTasks
    .map((task) => ({ task, key: getSortKey(task, property, getMember) }))
    .sort((left, right) => (left.key === right.key ? 0 : left.key < right.key ? -sign : sign))
    .map(({ task }) => task);
  return [...sortedTasks, ...emptyTasks];
}

/** Returns `tasks` in the order of `previousTasks`. A task that is new keeps its index. */
export function preserveTaskOrder<Row extends Task>(previousTasks: Row[], tasks: Row[]): Row[] {
  if (previousTasks.length === 0) return tasks;
  const taskById = new Map(tasks.map((task) => [task.id, task]));
  const retainedTasks = previousTasks.flatMap(({ id }) => taskById.get(id) ?? []);
  const retainedTaskSet = new Set(retainedTasks);
  let retainedIndex = 0;
  return tasks.map((task) => (retainedTaskSet.has(task) ? retainedTasks[retainedIndex++]! : task));
}

function getSortKey(task: Task, property: TaskProperty, getMember: MemberLookup): number | string {
  const value = getPropertyValue(task, property.id);
  switch (property.type) {
    case 'status':
      return property.statuses.findIndex(({ id }) => id === value);
    case 'select':
      return property.options.indexOf(String(value));
    case 'priority':
      return -PRIORITIES.indexOf(task.priority);
    case 'number':
    case 'checkbox':
      return Number(value);
    case 'date':
      return String(value);
    case 'text':
    case 'person':
    case 'assignees':
      // Padding sorts "Step 2" before "Step 10". Hermes's collator makes a native call per pair.
      return normalizeSearchText(formatPropertyValue(property, value, getMember)).replace(
        /\d+/g,
        (digits) => digits.padStart(PADDED_DIGIT_COUNT, '0'),
      );
  }
}
