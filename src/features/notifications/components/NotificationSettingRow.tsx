import { useMutation, useQueryClient } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { updateNotificationSettings, type NotificationSettings } from '../../../api/generated';
import { IconTile } from '../../../components/IconTile';
import { ListRow } from '../../../components/ListRow';
import { Toggle } from '../../../components/Toggle';
import { useToast } from '../../../contexts/ToastContext';
import { useIsOnline } from '../../../sync';
import { NOTIFICATION_SETTINGS_QUERY_KEY } from '../queryKeys';
import { KIND_APPEARANCES, type KindAppearance } from './kindAppearance';

type SettingName = keyof NotificationSettings;

const SETTING_APPEARANCES: Record<SettingName, KindAppearance> = {
  mention: KIND_APPEARANCES.mention,
  directMessage: KIND_APPEARANCES.direct_message,
  threadReply: KIND_APPEARANCES.thread_reply,
  assignment: KIND_APPEARANCES.assignment,
  guestMessage: KIND_APPEARANCES.guest_message,
  dueDate: { icon: 'calendar', tone: 'red' },
  email: { icon: 'mail', tone: 'gray' },
};

interface NotificationSettingRowProps {
  name: SettingName;
  settings: NotificationSettings;
}

export function NotificationSettingRow({ name, settings }: NotificationSettingRowProps): ReactNode {
  const { t } = useTranslation('notifications');
  const isOnline = useIsOnline();
  const queryClient = useQueryClient();
  const { showErrorToast } = useToast();
  const { mutate, isPending, variables } = useMutation({
    mutationFn: (isEnabled: boolean) => updateNotificationSettings({ body: { [name]: isEnabled } }),
    onSuccess: ({ data }) => queryClient.setQueryData(NOTIFICATION_SETTINGS_QUERY_KEY, data),
    onError: showErrorToast,
  });
  const label = t(`settings.${name}.label`);

  return (
    <ListRow
      leading={<IconTile {...SETTING_APPEARANCES[name]} />}
      title={label}
      subtitle={t(`settings.${name}.hint`)}
      requiresConnection
      trailing={
        <Toggle
          label={label}
          value={isPending ? variables : settings[name]}
          isDisabled={!isOnline}
          onChange={mutate}
        />
      }
    />
  );
}
