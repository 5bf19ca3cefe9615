import type { Project } from '../../../api/generated';
import { useWorkspaceListItem } from '../../../contexts/useWorkspaceListItem';
import type { LocalQueryResult } from '../../../sync';

/** `data` is null when the user cannot read the project, which QueryView shows as "No access". */
export function useProjectQuery(projectId: string): LocalQueryResult<Project | null> {
  return useWorkspaceListItem('projects', projectId);
}
