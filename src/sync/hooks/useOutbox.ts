import { useMemo } from 'react';
import { useStore } from 'zustand';
import { useShallow } from 'zustand/react/shallow';

import type { Mutation, OutboxEntry } from '../outbox/Mutation';
import { sortEntries } from '../outbox/scheduling';
import { useSyncClient } from './SyncContext';
import { useSelectedWorkspaceId } from './useSelectedWorkspaceId';

interface OutboxActions {
  /** Queues a mutation in the selected workspace and returns the entry's id. */
  enqueue: (mutation: Mutation) => string;
  retry: (entryId: string) => void;
  /** Also cancels the entry's upload, and discards the later entries that build on it. */
  discard: (entryId: string) => void;
}

export function useOutbox(): OutboxActions {
  const { outbox, sender } = useSyncClient();
  const [workspaceId] = useSelectedWorkspaceId();
  return useMemo(
    () => ({
      enqueue: (mutation) => outbox.enqueueMutation(workspaceId, mutation),
      retry: (entryId) => outbox.requeueEntry(entryId),
      discard: (entryId) => {
        outbox.discardEntry(entryId);
        sender.uploads.cancelUpload(entryId);
      },
    }),
    [outbox, sender, workspaceId],
  );
}

/** Returns the matching entries in queue order; by default those not yet acknowledged. */
export function useOutboxEntries(
  isMatch: (entry: OutboxEntry) => boolean = isUnacknowledged,
): OutboxEntry[] {
  return useStore(
    useSyncClient().outbox.entries.store,
    useShallow(({ values }) => sortEntries(values).filter(isMatch)),
  );
}

function isUnacknowledged(entry: OutboxEntry): boolean {
  return entry.status !== 'acknowledged';
}

/** Returns the uploaded fraction of a queued file, or undefined while its upload waits. */
export function useUploadProgress(fileId: string): number | undefined {
  const { sender } = useSyncClient();
  const fraction = useStore(sender.uploads.progressStore, (progress) => progress[fileId]);
  const owningEntries = useOutboxEntries((entry) => fileId in entry.uploadedHandles);
  return owningEntries.length > 0 ? 1 : fraction;
}
