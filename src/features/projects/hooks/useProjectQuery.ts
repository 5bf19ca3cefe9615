import type { Project } from '../../../api/generated';
import { useWorkspaceList } from '../../../contexts/WorkspaceContext';
import type { LocalQueryResult } from '../../../sync';

/** `data` is null when the user cannot read the project, which QueryView shows as "No access". */
export function useProjectQuery(projectId: string): LocalQueryResult<Project | null> {
  const query = useWorkspaceList('projects');
  const project = query.data?.find(({ id }) => id === projectId);
  // A link can name a project that is newer than the cached list, so a fetch must finish first.
  const data = project ?? (query.data && !query.isFetching ? null : undefined);
  return { data, error: query.error, isPending: data === undefined, refetch: query.refetch };
}
