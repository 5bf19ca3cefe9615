import { useMutation, useQuery, useQueryClient } from '@tanstack/react-query';

import type { PermissionStatus } from '../../../device/DeviceServices';
import { useDeviceServices } from '../../../device/DeviceServicesContext';
import { NOTIFICATION_PERMISSION_QUERY_KEY } from '../queryKeys';

interface NotificationPermission {
  status: PermissionStatus | undefined;
  requestPermission: () => void;
}

export function useNotificationPermission(): NotificationPermission {
  const { notifications } = useDeviceServices();
  const queryClient = useQueryClient();
  const { data: status } = useQuery({
    queryKey: NOTIFICATION_PERMISSION_QUERY_KEY,
    queryFn: () => notifications.getPermissionStatus(),
    networkMode: 'always',
    // The user may be returning from the system's settings.
    refetchOnWindowFocus: 'always',
  });
  const { mutate } = useMutation({
    mutationFn: () => notifications.requestPermission(),
    onSuccess: (result) => queryClient.setQueryData(NOTIFICATION_PERMISSION_QUERY_KEY, result),
  });
  return { status, requestPermission: mutate };
}
