import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { ApiError } from '../api/ApiError';
import { useIsOnline } from '../sync';
import { EmptyView, type EmptyViewSize } from './EmptyView';
import { ErrorView } from './ErrorView';
import { NoAccessView } from './NoAccessView';
import { Skeleton } from './Skeleton';

const NO_ACCESS_STATUSES = [403, 404];

interface QueryViewProps<Data> {
  /** A `data` of null means that the resource is not among those the user may read. */
  query: { data?: Data | null; error: unknown; refetch: () => unknown };
  skeleton?: ReactNode;
  /** The size of the offline and error states. */
  size?: EmptyViewSize;
  /** The way back from "No access". It defaults to leaving the screen. */
  onBack?: () => void;
  children: (data: Data) => ReactNode;
}

/** Renders cached data whenever there is some, unless the server has since denied access. */
export function QueryView<Data>({
  query,
  skeleton,
  size,
  onBack,
  children,
}: QueryViewProps<Data>): ReactNode {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  const { data, error } = query;

  if (data === null || (error instanceof ApiError && NO_ACCESS_STATUSES.includes(error.status))) {
    return <NoAccessView onBack={onBack} />;
  }
  if (data !== undefined) return children(data);
  if (!isOnline) {
    return (
      <EmptyView
        size={size}
        illustration="offline"
        title={t('connection.offlineTitle')}
        hint={t('connection.notCached')}
      />
    );
  }
  if (error) return <ErrorView error={error} size={size} onRetry={() => query.refetch()} />;
  return skeleton ?? <Skeleton />;
}
