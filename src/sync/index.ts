export { useIsOnline } from './connectivity';
export { type CachedRows, useCachedRows } from './hooks/useCachedRows';
export { type DraftCollection, useDraftCollection, useDrafts } from './hooks/useDraftCollection';
export { useListMutation, useListQuery, useRefreshList } from './hooks/useListQuery';
export {
  type LocalMessageScope,
  useMessageScope,
  usePendingMessageChanges,
} from './hooks/useMessageScope';
export { useMyTasks } from './hooks/useMyTasks';
export { useOutbox, useOutboxEntries, useUploadProgress } from './hooks/useOutbox';
export { usePageContent, usePageScope } from './hooks/usePageScope';
export { usePageScopes } from './hooks/usePageScopes';
export { useDraft, useIsStorageFull, usePreference } from './hooks/usePersistedValue';
export type { LocalQueryResult } from './hooks/useScopeQuery';
export { useSendSocketEvent, useSocketEvent } from './hooks/useSocket';
export {
  type LocalTaskScope,
  usePreloadedTasks,
  useProjectSchema,
  useScopedTask,
  useTaskScope,
} from './hooks/useTaskScope';
export type { ListItems, PersistedListName } from './lists/listQueries';
export {
  getLocalFiles,
  type Mutation,
  type NewTaskValues,
  type OutboxEntry,
} from './outbox/Mutation';
export { type LocalMessage, UNSENT_SEQUENCE } from './pending/pendingMessages';
export type { LocalPage, LocalPageContent } from './pending/pendingPages';
export type { PendingState } from './pending/PendingRows';
export type { LocalTask } from './pending/pendingTasks';
export { getMessageQueryKey } from './queryKeys';
