import { useQuery, type UseQueryResult } from '@tanstack/react-query';

import { getNotificationSettings, type NotificationSettings } from '../../../api/generated';
import { NOTIFICATION_SETTINGS_QUERY_KEY } from '../queryKeys';

export function useNotificationSettingsQuery(): UseQueryResult<NotificationSettings> {
  return useQuery({
    queryKey: NOTIFICATION_SETTINGS_QUERY_KEY,
    queryFn: async ({ signal }) => (await getNotificationSettings({ signal })).data,
  });
}
