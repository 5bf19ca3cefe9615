import type { QueryClient } from '@tanstack/react-query';

import type { DeviceServices } from '../device/DeviceServices';
import type { CacheStorage } from './storage/CacheStorage';

/** What the replicas of one signed-in user share. */
export interface SyncEnvironment {
  queryClient: QueryClient;
  storage: CacheStorage;
  fileStore: DeviceServices['fileStore'];
  /** Tracks work that nothing awaits. A transient failure schedules another full sync. */
  runInBackground: (work: Promise<unknown>) => void;
}
