import type { StaticScreenProps } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import type { Project } from '../../../api/generated';
import { DragProvider, DropBarrier } from '../../../components/drag';
import { LockIcon } from '../../../components/LockIcon';
import { QueryView } from '../../../components/QueryView';
import { Screen } from '../../../components/Screen';
import { SidePane } from '../../../components/SidePane';
import { useLayout } from '../../../theme';
import { ProjectChatPane } from '../../chat/components/ProjectChatPane';
import { useProjectQuery } from '../../projects/hooks/useProjectQuery';
import { TaskDetail } from '../../taskDetail/components/TaskDetail';
import { BoardSkeleton } from '../components/board/BoardSkeleton';
import { ProjectContent } from '../components/ProjectContent';
import { ProjectHeaderActions } from '../components/ProjectHeaderActions';
import { useProjectPanes } from '../hooks/useProjectPanes';

type ProjectViewsScreenProps = StaticScreenProps<{ projectId: string; taskId?: string }>;

export function ProjectViewsScreen({ route }: ProjectViewsScreenProps): ReactNode {
  const { projectId, taskId } = route.params;
  const { t } = useTranslation('views');
  const query = useProjectQuery(projectId);

  if (query.data) return <ProjectLayout key={projectId} project={query.data} taskId={taskId} />;
  return (
    <Screen title={t('header.project')}>
      <QueryView query={query} skeleton={<BoardSkeleton />}>
        {() => null}
      </QueryView>
    </Screen>
  );
}

function ProjectLayout({ project, taskId }: { project: Project; taskId: string | undefined }) {
  const { isExpanded } = useLayout();
  const panes = useProjectPanes(project, taskId);

  const actions = (
    <ProjectHeaderActions
      project={project}
      width={panes.contentWidth}
      isChatOpen={panes.isChatOpen}
      onToggleChat={panes.toggleChat}
    />
  );

  const sidePanes = (
    <>
      {taskId !== undefined && (
        <SidePane width={panes.taskPaneWidth} onClose={panes.closeTask}>
          <DropBarrier>
            <TaskDetail
              key={taskId}
              projectId={project.id}
              taskId={taskId}
              onClose={panes.closeTask}
            />
          </DropBarrier>
        </SidePane>
      )}
      {panes.isChatOpen && (
        <SidePane
          width={panes.chatPaneWidth}
          shouldTakeFocus={!isExpanded}
          onClose={panes.dismissTopPane}
        >
          <DropBarrier>
            <ProjectChatPane projectId={project.id} onClose={panes.toggleChat} />
          </DropBarrier>
        </SidePane>
      )}
    </>
  );

  return (
    <DragProvider>
      <Screen
        title={project.name}
        titleAccessory={project.isPrivate && <LockIcon />}
        actions={actions}
        pane={sidePanes}
      >
        <ProjectContent
          project={project}
          selectedTaskId={taskId}
          width={panes.contentWidth}
          onOpenTask={panes.openTask}
        />
      </Screen>
    </DragProvider>
  );
}
