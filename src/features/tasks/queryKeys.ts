import type { QueryKey } from '@tanstack/react-query';

export function activityQueryKey(taskId: string, updatedAt: string | undefined): QueryKey {
  return ['activity', taskId, updatedAt];
}

export function deletedTasksQueryKey(projectId: string): QueryKey {
  return ['deletedTasks', projectId];
}
