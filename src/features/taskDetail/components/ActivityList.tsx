import type { ReactNode } from 'react';
import { FlatList } from 'react-native';

import type { Task } from '../../../api/generated';
import { QueryView } from '../../../components/QueryView';
import { useRefreshControl } from '../../../components/useRefreshControl';
import { useActivityQuery } from '../hooks/useActivityQuery';
import { ActivityRow } from './ActivityRow';

export function ActivityList({ task }: { task: Task }): ReactNode {
  const query = useActivityQuery(task.projectId, task.id);
  const refreshControl = useRefreshControl(query.refetch);

  return (
    <QueryView query={query} size="textOnly">
      {(entries) => (
        <FlatList
          data={entries}
          refreshControl={refreshControl}
          renderItem={({ item }) => <ActivityRow entry={item} />}
          onEndReached={() =>
            query.hasNextPage && void query.fetchNextPage({ cancelRefetch: false })
          }
        />
      )}
    </QueryView>
  );
}
