import { omit } from 'es-toolkit';
import { createStore } from 'zustand';

import { uploadFile } from '../../device/uploadFile';
import type { DeviceServices, LocalFile } from '../../device/DeviceServices';
import type { OutboxEntry } from './Mutation';

/** The uploads in flight for outbox entries: one at a time for each entry. */
export class EntryUploads {
  /** The uploaded fraction, from 0 to 1, by `LocalFile.id`. */
  readonly progressStore = createStore<Record<string, number>>(() => ({}));
  private readonly abortControllers = new Map<string, AbortController>();

  constructor(private readonly uploader: DeviceServices['uploader']) {}

  isUploading(entryId: string): boolean {
    return this.abortControllers.has(entryId);
  }

  /** Resolves to the attachment handle, or to null when the upload was cancelled. */
  async uploadFile(entry: OutboxEntry, file: LocalFile): Promise<string | null> {
    const abortController = new AbortController();
    this.abortControllers.set(entry.id, abortController);
    try {
      const attachment = await uploadFile(this.uploader, {
        workspaceId: entry.workspaceId,
        file,
        onProgress: (fraction) => this.progressStore.setState({ [file.id]: fraction }),
        signal: abortController.signal,
      });
      return attachment.handle;
    } catch (error) {
      if (abortController.signal.aborted) {
        return null;
      }
      throw error;
    } finally {
      this.abortControllers.delete(entry.id);
      this.progressStore.setState((progress) => omit(progress, [file.id]), true);
    }
  }

  cancelUpload(entryId: string): void {
    this.abortControllers.get(entryId)?.abort();
  }

  cancelAllUploads(): void {
    this.abortControllers.forEach((abortController) => abortController.abort());
  }
}
