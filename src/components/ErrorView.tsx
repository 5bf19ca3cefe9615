import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { getErrorText } from '../i18n';
import { useAnnouncement } from '../utils/useAnnouncement';
import { EmptyView } from './EmptyView';

export function ErrorView({
  error,
  onRetry,
}: {
  error: unknown;
  onRetry: () => unknown;
}): ReactNode {
  const { t } = useTranslation();
  const errorText = getErrorText(error);
  useAnnouncement(errorText);
  return (
    <EmptyView
      illustration="error"
      title={t('errorView.title')}
      hint={errorText}
      action={{ label: t('retry'), onPress: onRetry }}
    />
  );
}
