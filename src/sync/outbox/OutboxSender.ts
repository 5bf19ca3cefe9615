import { ApiError } from '../../api/ApiError';
import type { DeviceServices, LocalFile } from '../../device/DeviceServices';
import type { SocketConnection } from '../SocketConnection';
import { EntryUploads } from './EntryUploads';
import type { OutboxEntry } from './Mutation';
import type { Outbox } from './Outbox';
import { RetrySchedule } from './RetrySchedule';
import { getFilesToUpload, getUnblockedEntries } from './scheduling';
import { sendEntry } from './sendEntry';

interface SenderOptions {
  outbox: Outbox;
  socket: SocketConnection;
  uploader: DeviceServices['uploader'];
  onAcknowledged: () => void;
  /** Called when a failure suggests that the device is offline or the token is invalid. */
  onConnectionFailure: () => void;
}

/** Sends the outbox in order, one entry in flight across HTTP and the socket. */
export class OutboxSender {
  readonly uploads: EntryUploads;
  private readonly retrySchedule = new RetrySchedule(() => this.processQueue());
  private unsubscribe: (() => void) | undefined;
  private isSending = false;

  constructor(private readonly options: SenderOptions) {
    this.uploads = new EntryUploads(options.uploader);
  }

  resume(): void {
    this.unsubscribe ??= this.options.outbox.entries.store.subscribe(() => this.processQueue());
    this.processQueue();
  }

  /** Forgets the failures so far, because time spent offline is never a failure. */
  pause(): void {
    this.unsubscribe?.();
    this.unsubscribe = undefined;
    this.retrySchedule.reset();
    this.uploads.cancelAllUploads();
  }

  private get isPaused(): boolean {
    return !this.unsubscribe;
  }

  private processQueue(): void {
    if (this.isPaused) {
      return;
    }
    const entries = getUnblockedEntries(this.options.outbox.getEntries());
    for (const entry of entries) {
      const [file] = getFilesToUpload(entry);
      if (file && !this.uploads.isUploading(entry.id) && !this.retrySchedule.isWaiting(entry.id)) {
        void this.uploadEntryFile(entry, file);
      }
    }
    // An entry that waits for its retry keeps its position, so later entries cannot overtake it.
    const nextEntry = entries.find((entry) => getFilesToUpload(entry).length === 0);
    if (nextEntry && !this.isSending && !this.retrySchedule.isWaiting(nextEntry.id)) {
      void this.sendNextEntry(nextEntry);
    }
  }

  private async uploadEntryFile(entry: OutboxEntry, file: LocalFile): Promise<void> {
    try {
      const handle = await this.uploads.uploadFile(entry, file);
      if (handle) {
        this.retrySchedule.recordSuccess(entry.id);
        const uploadedHandles = { ...entry.uploadedHandles, [file.id]: handle };
        this.options.outbox.updateEntry(entry.id, { uploadedHandles });
      }
    } catch (error) {
      this.handleFailure(entry, error);
    }
    this.processQueue();
  }

  private async sendNextEntry(entry: OutboxEntry): Promise<void> {
    const { outbox, socket, onAcknowledged } = this.options;
    this.isSending = true;
    try {
      await outbox.entries.flush();
      const { revision } = await sendEntry(entry, socket);
      outbox.updateEntry(entry.id, { status: 'acknowledged', revision });
      onAcknowledged();
    } catch (error) {
      this.handleFailure(entry, error);
    }
    this.isSending = false;
    this.processQueue();
  }

  private handleFailure(entry: OutboxEntry, cause: unknown): void {
    const { outbox, onConnectionFailure } = this.options;
    if (this.isPaused) {
      return;
    }
    const error = cause instanceof ApiError ? cause : ApiError.fromNetworkFailure(String(cause));
    // After a 401 the session ends, which pauses the outbox until the same user signs in.
    const isConnectionFailure = error.isTransient || error.status === 401;
    const isHandleExpired = error.code === 'attachment_not_found';
    if (isConnectionFailure) {
      onConnectionFailure();
    }
    if ((isConnectionFailure || isHandleExpired) && this.retrySchedule.scheduleRetry(entry.id)) {
      if (isHandleExpired) {
        outbox.updateEntry(entry.id, { uploadedHandles: {} });
      }
    } else if (entry.mutation.type === 'conversation.read') {
      // A read marker holds no user text, and the next visit sends a new one.
      outbox.discardEntry(entry.id);
    } else {
      const { status, code } = error;
      outbox.updateEntry(entry.id, { status: 'failed', error: { status, code } });
    }
  }
}
