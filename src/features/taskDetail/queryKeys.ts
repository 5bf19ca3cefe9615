import type { QueryKey } from '@tanstack/react-query';

export function getActivityQueryKey(taskId: string, updatedAt: string | undefined): QueryKey {
  return ['activity', taskId, updatedAt];
}
