import { zip } from 'es-toolkit';

import type { DocSpace } from '../../../api/generated';
import { usePageScopes, type LocalPage } from '../../../sync';
import { PageTree } from '../services/pageTree';

export interface SpaceTreeResult {
  space: DocSpace;
  /** Undefined until the space's pages have loaded. */
  tree: PageTree<LocalPage> | undefined;
  error: Error | null;
  refetch: () => Promise<unknown>;
}

// Otherwise a change in one space, or opening a page, would index every space again.
const treeCache = new WeakMap<LocalPage[], PageTree<LocalPage>>();

function getPageTree(pages: LocalPage[]): PageTree<LocalPage> {
  const tree = treeCache.get(pages) ?? new PageTree(pages);
  treeCache.set(pages, tree);
  return tree;
}

export function useSpaceTrees(spaces: DocSpace[]): SpaceTreeResult[] {
  const scopes = usePageScopes(spaces.map(({ id }) => id));
  return zip(spaces, scopes).map(([space, { data, error, refetch }]) => ({
    space,
    tree: data && getPageTree(data.pages),
    error,
    refetch,
  }));
}
