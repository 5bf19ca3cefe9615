import type { QueryClient } from '@tanstack/react-query';

import type { DeviceServices } from '../device/DeviceServices';
import type { CacheStorage } from './storage/CacheStorage';

/** What the replicas of one signed-in user share. */
export interface SyncEnvironment {
  queryClient: QueryClient;
  storage: CacheStorage;
  fileStore: DeviceServices['fileStore'];
  /** Schedules another full sync if `error` is transient. */
  onFetchError: (error: unknown) => void;
  /** Tracks work that nothing awaits, and passes a failed request to `onFetchError`. */
  runInBackground: (work: Promise<unknown>) => void;
}
