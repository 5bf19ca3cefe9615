import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { ListSection } from '../../../components/ListSection';
import { QueryView } from '../../../components/QueryView';
import { Screen } from '../../../components/Screen';
import { sizes } from '../../../theme';
import { NotificationSettingRow } from '../components/NotificationSettingRow';
import { PermissionNotice } from '../components/PermissionNotice';
import { useNotificationSettingsQuery } from '../hooks/useNotificationSettingsQuery';

export function NotificationSettingsScreen(): ReactNode {
  const { t } = useTranslation('notifications');
  const query = useNotificationSettingsQuery();
  return (
    <Screen
      title={t('settings.title')}
      maxWidth={sizes.listWidth}
      isScrollable
      onRefresh={query.refetch}
    >
      <PermissionNotice />
      <QueryView query={query}>
        {(settings) => (
          <>
            <ListSection title={t('settings.kindsSection')}>
              <NotificationSettingRow name="mention" settings={settings} />
              <NotificationSettingRow name="directMessage" settings={settings} />
              <NotificationSettingRow name="threadReply" settings={settings} />
              <NotificationSettingRow name="assignment" settings={settings} />
              <NotificationSettingRow name="guestMessage" settings={settings} />
            </ListSection>
            <ListSection title={t('settings.deliverySection')}>
              <NotificationSettingRow name="dueDate" settings={settings} />
              <NotificationSettingRow name="email" settings={settings} />
            </ListSection>
          </>
        )}
      </QueryView>
    </Screen>
  );
}
