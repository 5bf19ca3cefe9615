import { useQuery, type UseQueryResult } from '@tanstack/react-query';

import type { DownloadRequest } from '../../../device/DeviceServices';
import { useDeviceServices } from '../../../device/DeviceServicesContext';
import { getCachedFileQueryKey } from '../queryKeys';

/** Resolves with a file's URI in its scope's cache, and downloads the file if it is missing. */
export function useCachedFileUri(
  request: DownloadRequest,
  isEnabled = true,
): UseQueryResult<string> {
  const { fileStore } = useDeviceServices();
  return useQuery({
    queryKey: getCachedFileQueryKey(request.scopeId, request.fileId),
    queryFn: ({ signal }) => fileStore.downloadFile({ ...request, signal }),
    enabled: isEnabled,
    // The cache answers offline too.
    networkMode: 'offlineFirst',
  });
}
