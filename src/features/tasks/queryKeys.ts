import type { QueryKey } from '@tanstack/react-query';

export function getDeletedTasksQueryKey(projectId: string): QueryKey {
  return ['deletedTasks', projectId];
}
