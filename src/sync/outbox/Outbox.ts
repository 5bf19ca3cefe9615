import { randomUUID } from 'expo-crypto';

import type { DeviceServices } from '../../device/DeviceServices';
import type { PersistedMap } from '../storage/PersistedMap';
import { getLocalFiles, type Mutation, type OutboxEntry } from './Mutation';
import { getDependentEntries, sortEntries } from './scheduling';

/** The persisted queue of mutations. `OutboxSender` drains it. */
export class Outbox {
  constructor(
    readonly entries: PersistedMap<OutboxEntry>,
    private readonly userId: string,
    private readonly fileStore: DeviceServices['fileStore'],
  ) {}

  getEntries(): OutboxEntry[] {
    return sortEntries(this.entries.store.getState().values);
  }

  /** Returns the id of the new entry. */
  enqueueMutation(workspaceId: string, mutation: Mutation): string {
    const id = randomUUID();
    void this.entries.set(id, {
      id,
      sequence: (this.getEntries().at(-1)?.sequence ?? 0) + 1,
      workspaceId,
      userId: this.userId,
      createdAt: new Date().toISOString(),
      mutation,
      status: 'queued',
      uploadedHandles: {},
    });
    return id;
  }

  /** Does nothing when the entry has been discarded in the meantime. */
  updateEntry(entryId: string, changes: Partial<OutboxEntry>): void {
    const entry = this.entries.get(entryId);
    if (entry) {
      void this.entries.set(entryId, { ...entry, ...changes });
    }
  }

  requeueEntry(entryId: string): void {
    this.updateEntry(entryId, { status: 'queued', error: undefined, revision: undefined });
  }

  discardEntry(entryId: string): void {
    const entry = this.entries.get(entryId);
    if (entry) {
      // Dependents go first: removing `entry` would unblock them.
      [...getDependentEntries(this.getEntries(), entry), entry].forEach(
        (discardedEntry) => void this.removeEntry(discardedEntry),
      );
    }
  }

  async removeEntry(entry: OutboxEntry): Promise<void> {
    await this.entries.delete(entry.id);
    await Promise.all(
      getLocalFiles(entry.mutation).map((file) => this.fileStore.deleteLocalFile(file)),
    );
  }
}
