import { pick } from 'es-toolkit';
import { randomUUID } from 'expo-crypto';
import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';

import type { Status, Task, TaskPatch } from '../../../api/generated';
import { TaskCreateSchema } from '../../../api/generated/schemas.gen';
import { useToast } from '../../../contexts/ToastContext';
import { type NewTaskValues, useOutbox } from '../../../sync';

export interface TaskActions {
  /** Returns the new task's id. */
  createTask: (values: NewTaskValues) => string;
  updateTask: (taskId: string, patch: TaskPatch) => void;
  /** Shows a toast with Undo. */
  deleteTask: (task: Task) => void;
  restoreTask: (task: Task) => void;
  /** Returns the copy's id. */
  duplicateTask: (task: Task) => string;
  /** Moves the task to the last of `statuses`, or back to the first. */
  setTaskCompleted: (taskId: string, isCompleted: boolean, statuses: Status[]) => void;
}

/** Every action goes through the outbox, so it shows at once and works offline. */
export function useTaskActions(projectId: string): TaskActions {
  const { t } = useTranslation('tasks');
  const { enqueue } = useOutbox();
  const { showToast } = useToast();

  return useMemo(() => {
    const scopeId = projectId;
    const actions: TaskActions = {
      createTask(values) {
        const targetId = randomUUID();
        enqueue({ type: 'task.create', scopeId, targetId, values });
        return targetId;
      },
      updateTask(taskId, patch) {
        enqueue({ type: 'task.update', scopeId, targetId: taskId, patch });
      },
      deleteTask(task) {
        enqueue({ type: 'task.delete', scopeId, targetId: task.id });
        const action = { label: t('undo'), onPress: () => actions.restoreTask(task) };
        showToast({ message: t('deleted'), action });
      },
      restoreTask(task) {
        enqueue({ type: 'task.restore', scopeId, targetId: task.id, task });
      },
      duplicateTask(task) {
        return actions.createTask({
          ...pick(task, [
            'description',
            'statusId',
            'assigneeIds',
            'dueDate',
            'priority',
            'customValues',
          ]),
          title: appendTitleSuffix(task.title, t('copySuffix')),
          position: { previousTaskId: task.id },
          sourceTaskId: task.id,
        });
      },
      setTaskCompleted(taskId, isCompleted, statuses) {
        actions.updateTask(taskId, { statusId: statuses.at(isCompleted ? -1 : 0)?.id });
      },
    };
    return actions;
  }, [projectId, enqueue, showToast, t]);
}

function appendTitleSuffix(title: string, suffix: string): string {
  const keptLength = TaskCreateSchema.properties.title.maxLength - suffix.length;
  return Array.from(title).slice(0, keptLength).join('') + suffix;
}
