import { useMutation, useQueries } from '@tanstack/react-query';
import { useEffect } from 'react';

import { useDeviceServices } from '../../../device/DeviceServicesContext';
import { useListQuery } from '../../../sync';
import { getListQueryOptions } from '../../../sync/lists/listQueries';
import { scheduleDueDateReminders, type WorkspaceTasks } from '../services/dueDateReminders';
import { useNotificationPermission } from './useNotificationPermission';
import { useNotificationSettingsQuery } from './useNotificationSettingsQuery';

/** Keeps the device's reminders in step with the user's open tasks in all workspaces. */
export function useDueDateReminders(): void {
  const { notifications } = useDeviceServices();
  const isPermitted = useNotificationPermission().status === 'granted';
  const isEnabled = useNotificationSettingsQuery().data?.dueDate;
  const { data: workspaces = [] } = useListQuery('workspaces');
  const workspaceTasks = useQueries({
    queries: workspaces.map(({ id }) => getListQueryOptions('myTasks', id)),
    combine: (results) =>
      workspaces.map(({ id }, index) => ({ workspaceId: id, tasks: results[index]?.data ?? [] })),
  });
  const { mutate: scheduleReminders } = useMutation({
    mutationFn: (tasks: WorkspaceTasks[]) => scheduleDueDateReminders(notifications, tasks),
    // Mutations of one scope run in series, so two replacements cannot interleave.
    scope: { id: 'dueDateReminders' },
  });

  useEffect(() => {
    if (isPermitted && isEnabled !== undefined) scheduleReminders(isEnabled ? workspaceTasks : []);
  }, [isPermitted, isEnabled, workspaceTasks, scheduleReminders]);
}
