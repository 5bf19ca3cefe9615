import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { FloatingActionButton } from '../../../components/FloatingActionButton';
import { QueryView } from '../../../components/QueryView';
import { Screen } from '../../../components/Screen';
import { Skeleton } from '../../../components/Skeleton';
import { useUser } from '../../../contexts/SessionContext';
import { useWorkspace, useWorkspaceList } from '../../../contexts/WorkspaceContext';
import { spacing, useLayout } from '../../../theme';
import { NewProjectDialog } from '../components/NewProjectDialog';
import { ProjectGrid } from '../components/ProjectGrid';
import { ProjectListEmptyView } from '../components/ProjectListEmptyView';
import { ProjectListToolbar } from '../components/ProjectListToolbar';
import { useProjectProgressRefresh } from '../hooks/useProjectProgressRefresh';
import { filterProjects, type ProjectFilter } from '../services/filterProjects';

export function ProjectListScreen(): ReactNode {
  const { t } = useTranslation('projects');
  const { isCompact, gutter } = useLayout();
  const userId = useUser().id;
  const { canCreateProjects } = useWorkspace().permissions;
  const query = useWorkspaceList('projects');
  const [searchQuery, setSearchQuery] = useState('');
  const [filter, setFilter] = useState<ProjectFilter>('active');
  const [isCreating, setIsCreating] = useState(false);
  const startCreating = canCreateProjects ? () => setIsCreating(true) : undefined;

  useProjectProgressRefresh();

  const toolbar = query.data?.length !== 0 && (
    <ProjectListToolbar
      searchQuery={searchQuery}
      filter={filter}
      onSearchQueryChange={setSearchQuery}
      onFilterChange={setFilter}
      style={isCompact ? styles.compactToolbar : styles.titleToolbar}
    />
  );

  return (
    <Screen title={t('title')} actions={!isCompact && toolbar}>
      {isCompact && toolbar}
      <QueryView
        query={query}
        skeleton={
          <Skeleton variant="grid" count={3} style={{ paddingTop: 0, paddingHorizontal: gutter }} />
        }
      >
        {(allProjects) => {
          const projects = filterProjects(allProjects, { filter, searchQuery, userId });
          return projects.length > 0 ? (
            <ProjectGrid projects={projects} onRefresh={query.refetch} />
          ) : (
            <ProjectListEmptyView
              filter={filter}
              searchQuery={searchQuery}
              onCreate={startCreating}
            />
          );
        }}
      </QueryView>
      {startCreating && <FloatingActionButton label={t('newProject')} onPress={startCreating} />}
      {isCreating && <NewProjectDialog onClose={() => setIsCreating(false)} />}
    </Screen>
  );
}

const styles = StyleSheet.create({
  titleToolbar: { width: 396 },
  compactToolbar: { paddingHorizontal: spacing.lg, paddingBottom: spacing.lg },
});
