import type { QueryKey } from '@tanstack/react-query';

export function getActivityQueryKey(taskId: string, updatedAt: string | undefined): QueryKey {
  return ['activity', taskId, updatedAt];
}

export function getDeletedTasksQueryKey(projectId: string): QueryKey {
  return ['deletedTasks', projectId];
}
