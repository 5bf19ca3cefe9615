import { useStore } from 'zustand';
import { useShallow } from 'zustand/react/shallow';

import { useSyncClient } from './SyncContext';

export interface DraftCollection<Draft> {
  getDraft: (id: string) => Draft | undefined;
  setDraft: (id: string, draft: Draft) => void;
  deleteDraft: (id: string) => void;
}

/** Reads and writes the drafts under `keyPrefix + id`, without subscribing to them. */
export function useDraftCollection<Draft>(keyPrefix: string): DraftCollection<Draft> {
  const { drafts } = useSyncClient();
  return {
    getDraft: (id) => drafts.get(keyPrefix + id) as Draft | undefined,
    setDraft: (id, draft) => void drafts.set(keyPrefix + id, draft),
    deleteDraft: (id) => void drafts.delete(keyPrefix + id),
  };
}

/** Subscribes to the drafts whose key starts with `keyPrefix`. */
export function useDrafts<Draft>(keyPrefix: string): Draft[] {
  return useStore(
    useSyncClient().drafts.store,
    useShallow(({ values }) =>
      Object.keys(values)
        .filter((key) => key.startsWith(keyPrefix))
        .map((key) => values[key] as Draft),
    ),
  );
}
