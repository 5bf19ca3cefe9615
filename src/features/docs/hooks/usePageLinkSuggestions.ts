import { useWorkspaceList } from '../../../contexts/WorkspaceContext';
import { buildLink } from '../../../utils/links';
import { matchesSearchQuery } from '../../../utils/text';
import { useSpaceTrees } from './useSpaceTrees';

const MAX_SUGGESTION_COUNT = 4;

interface PageLinkSuggestion {
  title: string;
  spaceName: string;
  url: string;
}

/** Returns the first pages whose title contains `query`. It reads the cache, so it works offline. */
export function usePageLinkSuggestions(query: string): PageLinkSuggestion[] {
  const { data: spaces = [] } = useWorkspaceList('docSpaces');
  return useSpaceTrees(spaces)
    .flatMap(
      ({ space, tree }) => tree?.listDescendants(null).map(({ page }) => ({ space, page })) ?? [],
    )
    .filter(({ page }) => matchesSearchQuery(page.title, query))
    .slice(0, MAX_SUGGESTION_COUNT)
    .map(({ space: { id: spaceId, workspaceId, name }, page }) => ({
      title: page.title,
      spaceName: name,
      url: buildLink({ type: 'page', workspaceId, spaceId, pageId: page.id }),
    }));
}
