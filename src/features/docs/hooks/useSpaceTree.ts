import type { DocSpace } from '../../../api/generated';
import { useWorkspaceList } from '../../../contexts/WorkspaceContext';
import { usePageScope, type LocalPage, type LocalQueryResult } from '../../../sync';
import { PageTree } from '../services/pageTree';

export interface SpaceTree {
  space: DocSpace;
  tree: PageTree<LocalPage>;
}

/** `data` is null when the user's spaces do not include `spaceId`. */
export function useSpaceTree(
  spaceId: string,
): Omit<LocalQueryResult<SpaceTree | null>, 'isPending'> {
  const spacesQuery = useWorkspaceList('docSpaces');
  const { data: scope, error, refetch } = usePageScope(spaceId);
  const tree = scope && new PageTree(scope.pages);

  if (!spacesQuery.data) {
    return { data: undefined, error: spacesQuery.error, refetch: spacesQuery.refetch };
  }
  const space = spacesQuery.data.find(({ id }) => id === spaceId);
  return { data: space ? tree && { space, tree } : null, error, refetch };
}
