import type { ReactNode } from 'react';

import { ErrorView } from '../../../components/ErrorView';
import { QueryView } from '../../../components/QueryView';
import { Skeleton } from '../../../components/Skeleton';
import { useServerSearchQuery } from '../hooks/useServerSearchQuery';
import { MatchList, type SearchProps } from './MatchList';

export function ServerResults(props: SearchProps): ReactNode {
  const searchQuery = useServerSearchQuery(props.query, props.type);
  const { error, fetchNextPage, hasNextPage, isFetchNextPageError, refetch } = searchQuery;

  function loadNextPage() {
    if (hasNextPage) void fetchNextPage({ cancelRefetch: false });
  }

  return (
    <QueryView query={searchQuery}>
      {({ items, truncatedTypes }) => (
        <MatchList
          {...props}
          matches={items}
          truncatedTypes={truncatedTypes}
          footer={
            isFetchNextPageError ? (
              <ErrorView error={error} onRetry={loadNextPage} />
            ) : (
              hasNextPage && <Skeleton count={1} />
            )
          }
          onEndReached={loadNextPage}
          onRefresh={refetch}
        />
      )}
    </QueryView>
  );
}
