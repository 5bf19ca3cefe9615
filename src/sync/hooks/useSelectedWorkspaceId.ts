import { usePreference } from './usePersistedValue';

/** The id is an empty string while no workspace is selected. */
export function useSelectedWorkspaceId(): [workspaceId: string, setId: (id: string) => void] {
  return usePreference('workspaceId', '');
}
