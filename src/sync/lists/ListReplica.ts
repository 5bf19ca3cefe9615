import { hashKey, QueryObserver, type UseQueryOptions } from '@tanstack/react-query';
import { noop } from 'es-toolkit';

import type { SyncEnvironment } from '../SyncEnvironment';

/** Keeps one list query persisted and active, whether or not a screen shows it. */
export class ListReplica<Items extends object[]> {
  private unsubscribeCallbacks: (() => void)[] = [];

  constructor(
    private readonly environment: SyncEnvironment,
    private readonly queryOptions: UseQueryOptions<Items>,
    private readonly storageKey: string,
    private readonly onFetched: (items: Items) => void = noop,
  ) {}

  getItems(): Items | undefined {
    return this.environment.queryClient.getQueryData<Items>(this.queryOptions.queryKey);
  }

  async load(): Promise<void> {
    const { queryClient, storage } = this.environment;
    const record = await storage.readRecord(this.storageKey);
    if (record && !this.getItems()) {
      queryClient.setQueryData(this.queryOptions.queryKey, record.items, { updatedAt: 0 });
    }
  }

  start(): void {
    const { queryClient, storage, onFetchError } = this.environment;
    const queryHash = hashKey(this.queryOptions.queryKey);
    this.unsubscribeCallbacks = [
      queryClient.getQueryCache().subscribe((event) => {
        const isOwnUpdate = event.type === 'updated' && event.query.queryHash === queryHash;
        if (isOwnUpdate && event.action.type === 'success') {
          const items = event.query.state.data as Items;
          storage.writeRecord(this.storageKey, { items });
          if (!event.action.manual) {
            this.onFetched(items);
          }
        } else if (isOwnUpdate && event.action.type === 'error') {
          onFetchError(event.action.error);
        }
      }),
      new QueryObserver(queryClient, this.queryOptions).subscribe(noop),
    ];
  }

  stop(): void {
    this.unsubscribeCallbacks.forEach((unsubscribe) => unsubscribe());
  }

  /** Drops the list from memory. A screen that still shows it fetches it again. */
  resetQuery(): void {
    void this.environment.queryClient.resetQueries({ queryKey: this.queryOptions.queryKey });
  }
}
