import { useMemo } from 'react';

import {
  applyPendingPageMutations,
  isEntryUnappliedToContent,
  type LocalPage,
  type LocalPageContent,
} from '../pending/pendingPages';
import { isEntryUnapplied } from '../pending/PendingRows';
import { getPageContentQueryKey, getScopeQueryKey } from '../queryKeys';
import { useOutboxEntries } from './useOutbox';
import { type LocalQueryResult, useScopeQuery } from './useScopeQuery';

export interface LocalPageScope {
  /** Sorted by `order`. */
  pages: LocalPage[];
}

export function usePageScope(spaceId: string): LocalQueryResult<LocalPageScope> {
  const { data: state, ...query } = useScopeQuery(
    (workspaceId) => getScopeQueryKey(workspaceId, spaceId),
    (workspace) => workspace.pages.getReplica(spaceId),
  );
  const entries = useOutboxEntries((entry) => isEntryUnapplied(entry, spaceId, state?.revision));
  const data = useMemo(
    () => state && { pages: applyPendingPageMutations(state.items, entries) },
    [state, entries],
  );
  return { ...query, data };
}

export function usePageContent(
  spaceId: string,
  pageId: string,
): LocalQueryResult<LocalPageContent> {
  const entries = useOutboxEntries(({ mutation }) => mutation.targetId === pageId);
  const isOnServer = !entries.some(
    ({ mutation, status }) => mutation.type === 'page.create' && status !== 'acknowledged',
  );
  const {
    data: state,
    error,
    refetch,
  } = useScopeQuery(
    (workspaceId) => getPageContentQueryKey(workspaceId, spaceId, pageId),
    (workspace) => workspace.getPageContents(spaceId).getReplica(pageId),
    isOnServer,
  );
  const data = useMemo(() => {
    const unappliedEntries = entries.filter((entry) =>
      isEntryUnappliedToContent(entry, state?.revision),
    );
    return applyPendingPageMutations<LocalPageContent>(state?.items ?? [], unappliedEntries)[0];
  }, [state, entries]);
  return { data, error, isPending: !data && !error, refetch };
}
