import type { LocalFile } from '../../device/DeviceServices';
import { getLocalFiles, getRequiredIds, type Mutation, type OutboxEntry } from './Mutation';

/** Later entries with the same target are meaningless without one of these. */
const PREREQUISITE_TYPES: Mutation['type'][] = [
  'task.create',
  'message.send',
  'page.create',
  'page.save',
];

export function sortEntries(entriesById: Record<string, OutboxEntry>): OutboxEntry[] {
  return Object.values(entriesById).sort((first, second) => first.sequence - second.sequence);
}

export function getFilesToUpload(entry: OutboxEntry): LocalFile[] {
  return getLocalFiles(entry.mutation).filter(({ id }) => !entry.uploadedHandles[id]);
}

/**
 * Returns the queued entries that may upload or be sent, in order. A failed or uploading entry
 * holds back only the later entries that target or reference its row.
 */
export function getUnblockedEntries(entries: OutboxEntry[]): OutboxEntry[] {
  const blockedIds = new Set<string>();
  return entries.filter((entry) => {
    if (entry.status === 'acknowledged') {
      return false;
    }
    const isBlocked =
      entry.status === 'failed' || getRequiredIds(entry.mutation).some((id) => blockedIds.has(id));
    if (isBlocked || getFilesToUpload(entry).length > 0) {
      blockedIds.add(entry.mutation.targetId);
    }
    return !isBlocked;
  });
}

/** Returns the later entries that must be discarded together with `entry`. */
export function getDependentEntries(entries: OutboxEntry[], entry: OutboxEntry): OutboxEntry[] {
  if (!PREREQUISITE_TYPES.includes(entry.mutation.type)) {
    return [];
  }
  return entries.filter(
    ({ sequence, mutation }) =>
      sequence > entry.sequence && mutation.targetId === entry.mutation.targetId,
  );
}
