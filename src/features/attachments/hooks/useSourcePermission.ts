import { useQuery, useQueryClient } from '@tanstack/react-query';
import { useState } from 'react';

import type { FileSource } from '../../../device/DeviceServices';
import { useDeviceServices } from '../../../device/DeviceServicesContext';
import { getSourcePermissionQueryKey } from '../queryKeys';

interface SourcePermission {
  isDenied: boolean;
  /** Prompts if the system still allows it, and resolves with whether access is granted. */
  requestAccess: () => Promise<boolean>;
}

/** The status is a query, so it is read again when the user returns from the system settings. */
export function useSourcePermission(source: FileSource): SourcePermission {
  const { filePicker } = useDeviceServices();
  const queryClient = useQueryClient();
  const [wasRequested, setWasRequested] = useState(false);
  const queryKey = getSourcePermissionQueryKey(source);
  const { data: status } = useQuery({
    queryKey,
    queryFn: () => filePicker.getPermissionStatus(source),
    networkMode: 'always',
  });

  async function requestAccess(): Promise<boolean> {
    const nextStatus = await filePicker.requestPermission(source);
    queryClient.setQueryData(queryKey, nextStatus);
    setWasRequested(true);
    return nextStatus === 'granted';
  }

  // After a first refusal, Android still reports `undetermined`.
  const isDenied = wasRequested ? status !== 'granted' : status === 'denied';
  return { isDenied, requestAccess };
}
