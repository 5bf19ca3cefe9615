import { useDeferredValue, useMemo, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import type { Project } from '../../../api/generated';
import { FloatingActionButton } from '../../../components/FloatingActionButton';
import { QueryView } from '../../../components/QueryView';
import { usePreference, useTaskScope, type LocalTaskScope } from '../../../sync';
import { useLayout } from '../../../theme';
import { useMemberLookup } from '../../members/hooks/useMemberLookup';
import { useTaskActions } from '../../tasks/hooks/useTaskActions';
import { ProjectViewContext } from '../hooks/ProjectViewContext';
import { useAddTask } from '../hooks/useAddTask';
import { useTaskFilter } from '../hooks/useTaskFilter';
import { countActiveCriteria, filterTasks } from '../services/taskFilter';
import { buildViewProperties } from '../services/viewProperties';
import { ArchivedNotice } from './ArchivedNotice';
import { BoardSkeleton } from './board/BoardSkeleton';
import { KanbanView } from './board/KanbanView';
import { PeopleView } from './board/PeopleView';
import { ActiveFilterBar } from './filter/ActiveFilterBar';
import { ListView } from './list/ListView';
import { NewTaskDialog } from './NewTaskDialog';
import { TableView } from './table/TableView';
import { ViewToolbar } from './ViewToolbar';

interface ProjectContentProps {
  project: Project;
  selectedTaskId: string | undefined;
  width: number;
  onOpenTask: (taskId: string) => void;
}

/** The toolbar and the selected view. Only this subtree re-renders when a task changes. */
export function ProjectContent(props: ProjectContentProps): ReactNode {
  const query = useTaskScope(props.project.id);
  return (
    <QueryView query={query} skeleton={<BoardSkeleton />}>
      {(scope) => <LoadedContent {...props} scope={scope} onRefresh={query.refetch} />}
    </QueryView>
  );
}

interface LoadedContentProps extends ProjectContentProps {
  scope: LocalTaskScope;
  onRefresh: () => Promise<unknown>;
}

function LoadedContent({
  project,
  scope,
  selectedTaskId,
  width,
  onOpenTask: openTask,
  onRefresh,
}: LoadedContentProps) {
  const { id: projectId, conversationId } = project;
  const { tasks: allTasks, statuses, fields } = scope;
  const canEdit = project.permissions.canEditTasks;
  const { t } = useTranslation('views');
  const { isExpanded } = useLayout();
  const getMember = useMemberLookup();
  const taskActions = useTaskActions(projectId);
  const [view, setView] = usePreference(`projects/${projectId}/view`, project.defaultView);
  const [isNewTaskOpen, setIsNewTaskOpen] = useState(false);
  const openNewTask = () => setIsNewTaskOpen(true);

  const properties = useMemo(
    () => buildViewProperties(projectId, statuses, fields),
    [projectId, statuses, fields],
  );
  const filter = useDeferredValue(useTaskFilter(projectId).filter);
  const isFiltered = countActiveCriteria(filter, properties) > 0;
  const tasks = filterTasks(allTasks, filter, properties);
  const addTask = useAddTask(projectId, tasks);

  const context = useMemo(
    () => ({
      projectId,
      conversationId,
      statuses,
      properties,
      canEdit,
      getMember,
      taskActions,
      openTask,
      addTask,
    }),
    [
      projectId,
      conversationId,
      statuses,
      properties,
      canEdit,
      getMember,
      taskActions,
      openTask,
      addTask,
    ],
  );
  const viewProps = { tasks, isFiltered, selectedTaskId, width, onRefresh };

  return (
    <ProjectViewContext value={context}>
      <ViewToolbar
        projectId={projectId}
        view={view}
        width={width}
        onViewChange={setView}
        onAddTask={canEdit && isExpanded ? openNewTask : undefined}
      />
      {project.archived && <ArchivedNotice project={project} />}
      {isFiltered && <ActiveFilterBar visibleCount={tasks.length} totalCount={allTasks.length} />}
      {view === 'kanban' && <KanbanView {...viewProps} />}
      {view === 'table' && <TableView {...viewProps} onAddTask={openNewTask} />}
      {view === 'list' && <ListView {...viewProps} />}
      {view === 'people' && <PeopleView {...viewProps} projectMemberIds={project.memberIds} />}
      {/* The table's footer has its own button, and a floating one would cover the sums. */}
      {canEdit && !isExpanded && view !== 'table' && (
        <FloatingActionButton label={t('newTask.title')} onPress={openNewTask} />
      )}
      {isNewTaskOpen && <NewTaskDialog onClose={() => setIsNewTaskOpen(false)} />}
    </ProjectViewContext>
  );
}
