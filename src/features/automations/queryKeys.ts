import type { QueryKey } from '@tanstack/react-query';

export function getAutomationsQueryKey(projectId: string): QueryKey {
  return ['automations', projectId];
}
