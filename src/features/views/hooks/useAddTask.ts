import { useCallback, useEffect, useEffectEvent, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useToast } from '../../../contexts/ToastContext';
import type { LocalTask, NewTaskValues } from '../../../sync';
import { useTaskActions } from '../../tasks/hooks/useTaskActions';
import { useTaskFilter } from './useTaskFilter';

/** Returns a function that creates a task, and tells the user when the filter hides it. */
export function useAddTask(
  projectId: string,
  visibleTasks: LocalTask[],
): (values: NewTaskValues) => string {
  const { t } = useTranslation('views');
  const { showToast } = useToast();
  const { createTask } = useTaskActions(projectId);
  const { clearFilter } = useTaskFilter(projectId);
  const [addedTaskId, setAddedTaskId] = useState<string | null>(null);

  const reportHiddenTask = useEffectEvent((taskId: string) => {
    if (visibleTasks.some(({ id }) => id === taskId)) return;
    const action = { label: t('filter.clear'), onPress: clearFilter };
    showToast({ message: t('filter.newTaskHidden'), action });
  });

  useEffect(() => {
    if (addedTaskId) reportHiddenTask(addedTaskId);
  }, [addedTaskId]);

  // It is part of the context that every row reads, so it must not change with `visibleTasks`.
  return useCallback(
    (values) => {
      const taskId = createTask(values);
      setAddedTaskId(taskId);
      return taskId;
    },
    [createTask],
  );
}
