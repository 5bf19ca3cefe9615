import type { ListItems, LocalQueryResult } from '../sync';
import { useWorkspaceList } from './WorkspaceContext';

/** `data` is null when the list has no item `itemId`, which QueryView shows as "No access". */
export function useWorkspaceListItem<Name extends 'projects' | 'conversations'>(
  listName: Name,
  itemId: string | undefined,
): LocalQueryResult<ListItems<Name>[number] | null> {
  const query = useWorkspaceList(listName);
  const items: ListItems<Name>[number][] | undefined = query.data;

  function findItem() {
    if (!items) return undefined;
    if (itemId === undefined) return null;
    // A link can name an item that is newer than the cached list, so a fetch must finish first.
    return items.find(({ id }) => id === itemId) ?? (query.isFetching ? undefined : null);
  }

  const data = findItem();
  return { data, error: query.error, isPending: data === undefined, refetch: query.refetch };
}
