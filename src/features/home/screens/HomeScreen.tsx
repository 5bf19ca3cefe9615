import { useState, type ReactNode } from 'react';
import { ScrollView, StyleSheet } from 'react-native';

import { QueryView } from '../../../components/QueryView';
import { Screen } from '../../../components/Screen';
import { Skeleton } from '../../../components/Skeleton';
import { useRefreshControl } from '../../../components/useRefreshControl';
import { useWorkspaceList } from '../../../contexts/WorkspaceContext';
import { useRefreshList } from '../../../sync';
import { useLayout } from '../../../theme';
import { NewDirectConversationDialog } from '../../conversations/components/dialogs/NewDirectConversationDialog';
import { useOpenConversation } from '../../conversations/hooks/useOpenConversation';
import { NewProjectDialog } from '../../projects/components/NewProjectDialog';
import { useActiveProjects } from '../../../contexts/useActiveProjects';
import { useProjectProgressRefresh } from '../../projects/hooks/useProjectProgressRefresh';
import { CreateButton, type CreateDialogName } from '../components/CreateButton';
import { Dashboard } from '../components/Dashboard';
import { Greeting } from '../components/Greeting';
import { HomeEmptyView } from '../components/HomeEmptyView';
import { NewMyTaskDialog } from '../components/NewMyTaskDialog';

const DISPLAYED_LISTS = ['projects', 'myTasks', 'conversations'] as const;

export function HomeScreen(): ReactNode {
  const { gutter } = useLayout();
  const projectsQuery = useWorkspaceList('projects');
  const projects = useActiveProjects();
  const openConversation = useOpenConversation();
  const refreshList = useRefreshList();
  const refreshControl = useRefreshControl(() => Promise.all(DISPLAYED_LISTS.map(refreshList)));
  const [dialogName, setDialogName] = useState<CreateDialogName | null>(null);
  const closeDialog = () => setDialogName(null);

  useProjectProgressRefresh();

  return (
    <Screen>
      <ScrollView
        refreshControl={refreshControl}
        contentContainerStyle={[styles.content, { padding: gutter }]}
      >
        <QueryView
          query={projectsQuery}
          skeleton={
            <>
              <Greeting />
              <Skeleton variant="grid" count={3} style={styles.skeleton} />
            </>
          }
        >
          {() =>
            projects.length > 0 ? (
              <Dashboard projects={projects} onCreateTask={() => setDialogName('task')} />
            ) : (
              <HomeEmptyView onCreateProject={() => setDialogName('project')} />
            )
          }
        </QueryView>
      </ScrollView>
      {projects.length > 0 && <CreateButton onOpenDialog={setDialogName} />}
      {dialogName === 'task' && <NewMyTaskDialog onClose={closeDialog} />}
      {dialogName === 'message' && (
        <NewDirectConversationDialog onOpened={openConversation} onClose={closeDialog} />
      )}
      {dialogName === 'project' && <NewProjectDialog onClose={closeDialog} />}
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1 },
  skeleton: { paddingHorizontal: 0 },
});
