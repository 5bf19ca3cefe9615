import { useNavigation } from '@react-navigation/native';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import type { Project } from '../../../api/generated';
import type { MenuItem } from '../../../components/Menu';
import { MenuButton } from '../../../components/MenuButton';
import { useClipboard } from '../../../contexts/useClipboard';
import { useLayout } from '../../../theme';
import { useSetProjectArchived } from '../hooks/useSetProjectArchived';
import { PROJECT_ROUTE_ICONS, type ProjectRouteName } from '../services/projectRoutes';
import { DeleteProjectDialog } from './DeleteProjectDialog';

/** A project's overflow button and its menu. */
export function ProjectMenu({ project }: { project: Project }): ReactNode {
  const { t } = useTranslation('projects');
  const navigation = useNavigation();
  const { isCompact } = useLayout();
  const { copyLink } = useClipboard();
  const setArchived = useSetProjectArchived(project.id);
  const [isDeleting, setIsDeleting] = useState(false);
  const { id: projectId, workspaceId, archived } = project;
  const { canManage } = project.permissions;

  const buildRouteItem = (routeName: ProjectRouteName): MenuItem => ({
    label: t(`routes.${routeName}`),
    icon: PROJECT_ROUTE_ICONS[routeName],
    onPress: () => navigation.navigate(routeName, { projectId }),
  });

  return (
    <>
      <MenuButton
        label={t('menu')}
        title={project.name}
        items={[
          // A wider header has buttons for these two.
          isCompact && buildRouteItem('ProjectFields'),
          isCompact && buildRouteItem('Automations'),
          buildRouteItem('ProjectMembers'),
          canManage && buildRouteItem('ProjectStatuses'),
          canManage && buildRouteItem('ProjectSettings'),
          buildRouteItem('DeletedTasks'),
          {
            label: t('copyLink'),
            icon: 'link-outline',
            onPress: () => copyLink({ type: 'project', workspaceId, projectId }),
          },
          canManage && {
            label: t(archived ? 'archive.restore' : 'archive.archive'),
            icon: archived ? 'arrow-undo-outline' : 'archive-outline',
            hasDividerAbove: true,
            requiresConnection: true,
            onPress: () => setArchived(!archived),
          },
          canManage && {
            label: t('deletion.action'),
            icon: 'trash-outline',
            isDestructive: true,
            requiresConnection: true,
            onPress: () => setIsDeleting(true),
          },
        ]}
      />
      {isDeleting && <DeleteProjectDialog project={project} onClose={() => setIsDeleting(false)} />}
    </>
  );
}
