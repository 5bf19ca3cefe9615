import type { StaticScreenProps } from '@react-navigation/native';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { QueryView } from '../../../components/QueryView';
import { useWorkspaceList } from '../../../contexts/WorkspaceContext';
import { AddProjectMembersDialog } from '../components/AddProjectMembersDialog';
import { ProjectMemberList } from '../components/ProjectMemberList';
import { ProjectRouteFrame } from '../components/ProjectRouteFrame';
import { useProjectQuery } from '../hooks/useProjectQuery';

export function ProjectMembersScreen({
  route,
}: StaticScreenProps<{ projectId: string }>): ReactNode {
  const { t } = useTranslation('projects');
  const projectQuery = useProjectQuery(route.params.projectId);
  const membersQuery = useWorkspaceList('members');
  const [isAdding, setIsAdding] = useState(false);

  return (
    <ProjectRouteFrame
      routeName="ProjectMembers"
      project={projectQuery.data}
      addButton={{
        label: t('members.add'),
        icon: 'person-add-outline',
        onPress: () => setIsAdding(true),
      }}
    >
      <QueryView query={projectQuery}>
        {(project) => (
          <>
            <QueryView query={membersQuery}>
              {(members) => <ProjectMemberList project={project} workspaceMembers={members} />}
            </QueryView>
            {isAdding && (
              <AddProjectMembersDialog project={project} onClose={() => setIsAdding(false)} />
            )}
          </>
        )}
      </QueryView>
    </ProjectRouteFrame>
  );
}
