import type { StaticScreenProps } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList, StyleSheet } from 'react-native';

import { AppText } from '../../../components/AppText';
import { CardSegment } from '../../../components/CardSegment';
import { EmptyView } from '../../../components/EmptyView';
import { QueryView } from '../../../components/QueryView';
import { useRefreshControl } from '../../../components/useRefreshControl';
import { spacing, useLayout } from '../../../theme';
import { ProjectRouteFrame } from '../../projects/components/ProjectRouteFrame';
import { useProjectQuery } from '../../projects/hooks/useProjectQuery';
import { DeletedTaskRow } from '../components/DeletedTaskRow';
import { useDeletedTasksQuery } from '../hooks/useDeletedTasksQuery';

export function DeletedTasksScreen({ route }: StaticScreenProps<{ projectId: string }>): ReactNode {
  const { t } = useTranslation('tasks');
  const { isCompact, gutter } = useLayout();
  const { data: project } = useProjectQuery(route.params.projectId);
  const query = useDeletedTasksQuery(route.params.projectId);
  const refreshControl = useRefreshControl(query.refetch);
  const hint = t('recentlyDeleted.hint');

  return (
    <ProjectRouteFrame routeName="DeletedTasks" project={project}>
      <QueryView query={query}>
        {(tasks) => (
          <FlatList
            data={tasks}
            renderItem={({ item, index }) => (
              <CardSegment isFirst={index === 0} isLast={index === tasks.length - 1}>
                <DeletedTaskRow task={item} />
              </CardSegment>
            )}
            refreshControl={refreshControl}
            ListFooterComponent={
              tasks.length > 0 ? (
                <AppText variant="secondary" style={styles.hint}>
                  {hint}
                </AppText>
              ) : null
            }
            ListEmptyComponent={
              <EmptyView illustration="trash" title={t('recentlyDeleted.emptyTitle')} hint={hint} />
            }
            contentContainerStyle={[
              styles.list,
              { padding: gutter, paddingTop: isCompact ? gutter : 0 },
            ]}
          />
        )}
      </QueryView>
    </ProjectRouteFrame>
  );
}

const styles = StyleSheet.create({
  list: { flexGrow: 1 },
  hint: { marginTop: spacing.lg },
});
