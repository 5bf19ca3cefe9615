import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { getErrorText } from '../i18n';
import { useAnnouncement } from '../utils/useAnnouncement';
import { EmptyView, type EmptyViewSize } from './EmptyView';

export function ErrorView({
  error,
  size,
  onRetry,
}: {
  error: unknown;
  size?: EmptyViewSize;
  onRetry: () => unknown;
}): ReactNode {
  const { t } = useTranslation();
  const errorText = getErrorText(error);
  useAnnouncement(errorText, 'high');
  return (
    <EmptyView
      size={size}
      illustration="error"
      title={t('errorView.loadFailed')}
      hint={errorText}
      action={{ label: t('retry'), onPress: onRetry }}
    />
  );
}
