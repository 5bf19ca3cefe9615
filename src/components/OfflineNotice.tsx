import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { useIsOnline } from '../sync';
import { AppText } from './AppText';

/** The reason beside an action that is disabled offline. Renders nothing while online. */
export function OfflineNotice(): ReactNode {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  if (isOnline) return null;
  return (
    <AppText variant="secondary" color="warning" align="center">
      {t('connection.required')}
    </AppText>
  );
}
