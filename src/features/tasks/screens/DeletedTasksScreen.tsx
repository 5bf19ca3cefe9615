import type { StaticScreenProps } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList, StyleSheet } from 'react-native';

import { AppText } from '../../../components/AppText';
import { EmptyView } from '../../../components/EmptyView';
import { QueryView } from '../../../components/QueryView';
import { Screen } from '../../../components/Screen';
import { useRefreshControl } from '../../../components/useRefreshControl';
import { sizes, spacing, useLayout } from '../../../theme';
import { DeletedTaskRow } from '../components/DeletedTaskRow';
import { useDeletedTasksQuery } from '../hooks/useDeletedTasksQuery';

export function DeletedTasksScreen({ route }: StaticScreenProps<{ projectId: string }>): ReactNode {
  const { t } = useTranslation('tasks');
  const { gutter } = useLayout();
  const query = useDeletedTasksQuery(route.params.projectId);
  const refreshControl = useRefreshControl(query.refetch);
  const hint = t('recentlyDeleted.hint');

  return (
    <Screen title={t('recentlyDeleted.title')} maxWidth={sizes.listWidth}>
      <QueryView query={query}>
        {(tasks) => (
          <FlatList
            data={tasks}
            renderItem={({ item }) => <DeletedTaskRow task={item} />}
            refreshControl={refreshControl}
            ListHeaderComponent={
              tasks.length > 0 ? <AppText color="textMuted">{hint}</AppText> : null
            }
            ListEmptyComponent={
              <EmptyView illustration="trash" title={t('recentlyDeleted.emptyTitle')} hint={hint} />
            }
            contentContainerStyle={[styles.list, { paddingHorizontal: gutter }]}
          />
        )}
      </QueryView>
    </Screen>
  );
}

const styles = StyleSheet.create({
  list: { flexGrow: 1, gap: spacing.md, paddingVertical: spacing.md },
});
