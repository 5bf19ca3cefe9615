import { QueryClient } from '@tanstack/react-query';

import { ApiError } from './ApiError';

const MAX_RETRY_COUNT = 2;

export function createQueryClient(): QueryClient {
  return new QueryClient({
    defaultOptions: {
      queries: {
        // A 4xx response does not change on a retry, and "No access" must show at once.
        retry: (failureCount, error) =>
          error instanceof ApiError && error.isTransient && failureCount < MAX_RETRY_COUNT,
      },
      // The outbox is the only queue: any other write fails at once while offline.
      mutations: { networkMode: 'always', gcTime: 0 },
    },
  });
}
