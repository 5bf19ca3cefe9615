import type { QueryClient, QueryKey } from '@tanstack/react-query';
import { noop } from 'es-toolkit';

/**
 * Applies an idempotent update to every loaded query under `keyPrefix`. The response to a fetch in
 * flight may predate the update, so the update is applied to that response too.
 */
export function updateQueryData<Data>(
  queryClient: QueryClient,
  keyPrefix: QueryKey,
  getUpdatedData: (data: Data) => Data,
): void {
  for (const query of queryClient.getQueryCache().findAll({ queryKey: keyPrefix })) {
    const applyUpdate = (): void => {
      queryClient.setQueryData<Data>(query.queryKey, (data) => data && getUpdatedData(data));
    };
    applyUpdate();
    if (query.state.fetchStatus === 'fetching') {
      query.promise?.then(applyUpdate, noop);
    }
  }
}
