import { focusManager, onlineManager, type QueryClient } from '@tanstack/react-query';
import { isCancel } from 'axios';
import { debounce } from 'es-toolkit';

import { ApiError } from '../api/ApiError';
import type { DeviceServices } from '../device/DeviceServices';
import { AccountReplica } from './AccountReplica';
import { checkReachability } from './connectivity';
import { refetchByKeyPrefix, refreshList } from './lists/listQueries';
import type { OutboxEntry } from './outbox/Mutation';
import { Outbox } from './outbox/Outbox';
import { OutboxSender } from './outbox/OutboxSender';
import { removeSettledEntries } from './outbox/removeSettledEntries';
import { MESSAGE_KEY_PREFIX, SCOPE_KEY_PREFIX } from './queryKeys';
import { SCOPE_QUERY_DEFAULTS } from './scopes/scopeQueryDefaults';
import { SocketConnection } from './SocketConnection';
import { CacheStorage } from './storage/CacheStorage';
import { PersistedMap } from './storage/PersistedMap';
import { getAreaKeyPrefix } from './storage/storageKeys';

/** Long enough for a mutation's change set to arrive by socket, which saves fetching it. */
const SETTLE_DELAY_MS = 1_000;
const SYNC_RETRY_DELAY_MS = 10_000;

/** Owns one signed-in user's cache, outbox, drafts and socket, and their lifecycle. */
export class SyncClient {
  readonly account: AccountReplica;
  readonly socket: SocketConnection;
  readonly outbox: Outbox;
  readonly sender: OutboxSender;
  readonly drafts: PersistedMap<unknown>;
  readonly preferences: PersistedMap<unknown>;
  private readonly storage: CacheStorage;
  private readonly abortController = new AbortController();
  private unsubscribeCallbacks: (() => void)[] = [];

  private readonly scheduleSettlement = debounce(
    () => this.runInBackground(removeSettledEntries(this.outbox, this.account, this.storage)),
    SETTLE_DELAY_MS,
    { signal: this.abortController.signal },
  );
  private readonly scheduleSyncRetry = debounce(() => this.syncAccount(), SYNC_RETRY_DELAY_MS, {
    signal: this.abortController.signal,
  });

  constructor(
    readonly userId: string,
    private readonly queryClient: QueryClient,
    { cacheStore, createSocket, fileStore, uploader }: DeviceServices,
  ) {
    queryClient.setQueryDefaults([SCOPE_KEY_PREFIX], SCOPE_QUERY_DEFAULTS);
    const storage = new CacheStorage(getAreaKeyPrefix(userId, 'cache'), cacheStore);
    const evictCache = (): Promise<void> => storage.evictScopes();
    const entries = new PersistedMap<OutboxEntry>(getAreaKeyPrefix(userId, 'outbox'), evictCache);
    this.storage = storage;
    this.drafts = new PersistedMap(getAreaKeyPrefix(userId, 'drafts'), evictCache);
    this.preferences = new PersistedMap(getAreaKeyPrefix(userId, 'preferences'), evictCache);
    this.outbox = new Outbox(entries, userId, fileStore);
    this.account = new AccountReplica(
      {
        queryClient,
        storage,
        fileStore,
        onFetchError: (error) => this.handleFetchError(error),
        runInBackground: (work) => this.runInBackground(work),
      },
      (workspaceId) => this.resendAcknowledgedEntries(workspaceId),
    );
    this.socket = new SocketConnection({
      createSocket,
      onOpen: () => this.syncAccount(),
      onConnectionLost: () => this.diagnoseConnection(),
    });
    this.sender = new OutboxSender({
      outbox: this.outbox,
      socket: this.socket,
      uploader,
      onAcknowledged: this.scheduleSettlement,
      onConnectionFailure: () => this.diagnoseConnection(),
    });
  }

  async load(): Promise<void> {
    await Promise.all([this.account, ...this.getPersistedMaps()].map((store) => store.load()));
  }

  start(): void {
    this.unsubscribeCallbacks = [
      this.socket.subscribe((event) => this.runInBackground(this.account.handleServerEvent(event))),
      onlineManager.subscribe((isOnline) => this.handleOnlineChange(isOnline)),
      focusManager.subscribe((isFocused) => this.handleFocusChange(isFocused)),
    ];
    this.account.start();
    this.handleOnlineChange(onlineManager.isOnline());
  }

  /** Resolves once nothing more will be written to storage. */
  async stop(): Promise<void> {
    this.abortController.abort();
    this.unsubscribeCallbacks.forEach((unsubscribe) => unsubscribe());
    this.handleOnlineChange(false);
    this.account.stop();
    await Promise.allSettled([
      this.storage.flush(),
      ...this.getPersistedMaps().map((map) => map.close()),
    ]);
  }

  private getPersistedMaps(): Pick<PersistedMap<unknown>, 'load' | 'flush' | 'close'>[] {
    return [this.outbox.entries, this.drafts, this.preferences];
  }

  private handleOnlineChange(isOnline: boolean): void {
    if (isOnline) {
      this.socket.connect();
      this.sender.resume();
    } else {
      this.sender.pause();
      this.socket.disconnect();
    }
  }

  private handleFocusChange(isFocused: boolean): void {
    // The system may end a background app without notice, and the user may return with free space.
    void Promise.allSettled(
      [...this.getPersistedMaps(), this.storage].map((store) => store.flush()),
    );
    if (isFocused && onlineManager.isOnline()) {
      this.socket.connect();
      this.syncAccount();
    }
  }

  /** Refetches the lists. Each list then fetches its stale scopes and purges the unlisted ones. */
  private syncAccount(): void {
    void refetchByKeyPrefix(
      this.queryClient,
      (keyPrefix) => keyPrefix !== SCOPE_KEY_PREFIX && keyPrefix !== MESSAGE_KEY_PREFIX,
    ).then(this.scheduleSettlement);
  }

  /** A refused socket handshake has no status, so requests find out whether it was a 401. */
  private diagnoseConnection(): void {
    checkReachability();
    void refreshList(this.queryClient, 'me');
  }

  /** A restored server may have lost them. It ignores those that it still has. */
  private resendAcknowledgedEntries(workspaceId: string): void {
    this.outbox
      .getEntries()
      .filter((entry) => entry.workspaceId === workspaceId && entry.status === 'acknowledged')
      .forEach((entry) => this.outbox.requeueEntry(entry.id));
  }

  private runInBackground(work: Promise<unknown>): void {
    work.catch((error: unknown) => {
      if (!(error instanceof ApiError) && !isCancel(error)) {
        throw error;
      }
      this.handleFetchError(error);
    });
  }

  /** A 403 or 404 needs no retry: the `list.changed` event purges the scope. */
  private handleFetchError(error: unknown): void {
    if (error instanceof ApiError && error.isTransient) {
      this.scheduleSyncRetry();
    }
  }
}
