import type { Task } from '../../../api/generated';
import { getDayOffset } from '../../../utils/dates';

export function isTaskOverdue({
  dueDate,
  completedAt,
}: Pick<Task, 'dueDate' | 'completedAt'>): boolean {
  return dueDate !== null && completedAt === null && getDayOffset(dueDate) < 0;
}
