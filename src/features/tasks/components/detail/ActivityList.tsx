import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList, StyleSheet } from 'react-native';

import type { Task } from '../../../../api/generated';
import { AppText } from '../../../../components/AppText';
import { QueryView } from '../../../../components/QueryView';
import { useRefreshControl } from '../../../../components/useRefreshControl';
import { useIsOnline } from '../../../../sync';
import { spacing } from '../../../../theme';
import { useActivityQuery } from '../../hooks/useActivityQuery';
import { ActivityRow } from './ActivityRow';

export function ActivityList({ task }: { task: Task }): ReactNode {
  const { t } = useTranslation('tasks');
  const isOnline = useIsOnline();
  const query = useActivityQuery(task.projectId, task.id);
  const refreshControl = useRefreshControl(query.refetch);

  // QueryView's offline illustration does not fit under the task's fields.
  if (!query.data && !isOnline) {
    return (
      <AppText variant="callout" color="textMuted" align="center" style={styles.notice}>
        {t('activity.offline')}
      </AppText>
    );
  }
  return (
    <QueryView query={query}>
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

const styles = StyleSheet.create({
  notice: { padding: spacing.xxl },
});
