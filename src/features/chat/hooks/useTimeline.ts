import { useMemo, useState } from 'react';

import {
  useIsOnline,
  usePendingMessageChanges,
  type LocalMessage,
  type LocalMessageScope,
} from '../../../sync';
import { useHistoryQuery, type HistoryCursor } from './useHistoryQuery';

interface TimelineOptions {
  conversationId: string;
  /** The thread's root, or null for the conversation's top-level messages. */
  parentId: string | null;
  /** The caller remounts when a snapshot changes `scope.firstSequence`. */
  scope: LocalMessageScope;
  /** The sequence to open at. Undefined opens at the latest message. */
  initialSequence: number | undefined;
}

export interface Timeline {
  /** Consecutive messages, oldest first. */
  messages: LocalMessage[];
  /** The first message of each history page and of the scope. */
  pageStartIds: ReadonlySet<string | undefined>;
  hasHistoryPages: boolean;
  isLoading: boolean;
  hasOlder: boolean;
  hasNewer: boolean;
  isFetching: boolean;
  hasError: boolean;
  loadOlder: () => void;
  loadNewer: () => void;
  resetToLatest: () => void;
}

/**
 * Joins history pages with the scope's latest messages. A history that opened far back is detached:
 * it is listed alone until its pages reach the scope, so the list never hides a gap.
 */
export function useTimeline(options: TimelineOptions): Timeline {
  const { conversationId, parentId, scope, initialSequence = Infinity } = options;
  const { firstSequence } = scope;
  const isOnline = useIsOnline();
  const isScopeComplete = !scope.hasOlder || scope.messages.some(({ id }) => id === parentId);
  const [cursor, setCursor] = useState<HistoryCursor | null>(
    !isScopeComplete && initialSequence < firstSequence ? { around: initialSequence } : null,
  );
  const history = useHistoryQuery(conversationId, parentId, cursor);
  const pages = history.data?.pages;

  const isOpenedInHistory = cursor !== null && 'around' in cursor;
  const isLoading = isOpenedInHistory && !pages;
  if (isLoading && !isOnline) setCursor(null);
  const lastHistorySequence = pages?.at(-1)?.items.at(-1)?.sequence ?? 0;
  const isDetached =
    isOpenedInHistory && history.hasNextPage && lastHistorySequence < firstSequence;

  const olderMessages = usePendingMessageChanges(
    conversationId,
    useMemo(
      () =>
        (pages ?? [])
          .flatMap(({ items }) => items)
          .filter(({ sequence }) => sequence < firstSequence),
      [pages, firstSequence],
    ),
  );
  const messages = useMemo(
    () =>
      isDetached
        ? olderMessages
        : [...olderMessages, ...scope.messages.filter((message) => message.parentId === parentId)],
    [isDetached, olderMessages, scope.messages, parentId],
  );

  const scopeStartId = scope.messages.find((message) => message.parentId === parentId)?.id;
  const historyStartIds = pages?.map(({ items }) => items[0]?.id) ?? [];

  return {
    messages,
    pageStartIds: new Set([...historyStartIds, scopeStartId]),
    hasHistoryPages: pages !== undefined,
    isLoading,
    hasOlder: pages ? history.hasPreviousPage : !isScopeComplete,
    hasNewer: isDetached,
    isFetching: history.isFetching,
    hasError: history.isError && !history.isFetching,
    loadOlder() {
      if (pages) void history.fetchPreviousPage();
      else if (cursor) void history.refetch();
      else setCursor({ before: firstSequence });
    },
    loadNewer: () => void history.fetchNextPage(),
    resetToLatest: () => setCursor(null),
  };
}
