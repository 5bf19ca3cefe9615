import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { IconButton } from '../../../components/IconButton';
import { useUnreadNotificationCount } from '../hooks/useUnreadNotificationCount';

export function NotificationButton(): ReactNode {
  const { t } = useTranslation('notifications');
  const navigation = useNavigation();
  const count = useUnreadNotificationCount();
  return (
    <IconButton
      icon="notifications-outline"
      size={24}
      label={count > 0 ? t('buttonLabel', { count }) : t('title')}
      badgeCount={count}
      onPress={() => navigation.navigate('Notifications', undefined, { pop: true })}
    />
  );
}
