import type { StaticScreenProps } from '@react-navigation/native';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { QueryView } from '../../../components/QueryView';
import { Screen } from '../../../components/Screen';
import { useWorkspaceList } from '../../../contexts/WorkspaceContext';
import { sizes } from '../../../theme';
import { AddButton } from '../components/AddButton';
import { AddProjectMembersDialog } from '../components/AddProjectMembersDialog';
import { ProjectMemberList } from '../components/ProjectMemberList';
import { useProjectQuery } from '../hooks/useProjectQuery';
import { canConfigureProject } from '../services/canConfigureProject';

export function ProjectMembersScreen({
  route,
}: StaticScreenProps<{ projectId: string }>): ReactNode {
  const { t } = useTranslation('projects');
  const projectQuery = useProjectQuery(route.params.projectId);
  const membersQuery = useWorkspaceList('members');
  const [isAdding, setIsAdding] = useState(false);
  const canAdd = projectQuery.data && canConfigureProject(projectQuery.data);

  return (
    <Screen
      title={t('routes.ProjectMembers')}
      subtitle={projectQuery.data?.name}
      maxWidth={sizes.listWidth}
      actions={
        canAdd && (
          <AddButton
            label={t('members.add')}
            icon="person-add-outline"
            onPress={() => setIsAdding(true)}
          />
        )
      }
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
    </Screen>
  );
}
