import { createContext, use } from 'react';

import type { SyncClient } from '../SyncClient';

export const SyncContext = createContext<SyncClient | null>(null);

export function useSyncClient(): SyncClient {
  const syncClient = use(SyncContext);
  if (!syncClient) {
    throw new Error('useSyncClient requires a signed-in session');
  }
  return syncClient;
}
