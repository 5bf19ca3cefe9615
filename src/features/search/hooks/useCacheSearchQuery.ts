import { useMemo } from 'react';

import { useWorkspace, useWorkspaceList } from '../../../contexts/WorkspaceContext';
import { type LocalQueryResult, useCachedRows } from '../../../sync';
import { buildCacheIndex, searchCacheIndex } from '../services/cacheIndex';
import type { SearchMatch } from '../services/results';

export function useCacheSearchQuery(terms: string[]): LocalQueryResult<SearchMatch[]> {
  const { data: projects } = useWorkspaceList('projects');
  const { data: conversations } = useWorkspaceList('conversations');
  const { data: spaces } = useWorkspaceList('docSpaces');
  const { data: members } = useWorkspaceList('members');
  const {
    data: rows,
    error,
    isPending,
    refetch,
  } = useCachedRows(useWorkspace().id, {
    projectIds: getIds(projects),
    conversationIds: getIds(conversations),
    spaceIds: getIds(spaces),
  });

  const index = useMemo(
    () => rows && buildCacheIndex({ ...rows, projects: projects ?? [], members: members ?? [] }),
    [rows, projects, members],
  );
  return { data: index && searchCacheIndex(index, terms), error, isPending, refetch };
}

function getIds(items: { id: string }[] = []): string[] {
  return items.map(({ id }) => id);
}
