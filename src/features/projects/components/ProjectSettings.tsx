import { useNavigation } from '@react-navigation/native';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import type { Project } from '../../../api/generated';
import { ListRow } from '../../../components/ListRow';
import { ListSection } from '../../../components/ListSection';
import { useDiscardConfirmation } from '../../../components/useDiscardConfirmation';
import { useIsOnline } from '../../../sync';
import { useProjectSettingsForm } from '../hooks/useProjectSettingsForm';
import { useSetProjectArchived } from '../hooks/useSetProjectArchived';
import { canConfigureProject } from '../services/canConfigureProject';
import { PROJECT_ROUTE_ICONS, type ProjectRouteName } from '../services/projectRoutes';
import { DeleteProjectDialog } from './DeleteProjectDialog';
import { PrivacyDialog } from './PrivacyDialog';
import { PrivacyRow } from './PrivacyRow';
import { ProjectDetailsForm } from './ProjectDetailsForm';
import { ReadOnlyNotice } from './ReadOnlyNotice';

export function ProjectSettings({ project }: { project: Project }): ReactNode {
  const { t } = useTranslation('projects');
  const navigation = useNavigation();
  const isOnline = useIsOnline();
  const setArchived = useSetProjectArchived(project.id);
  const form = useProjectSettingsForm(project);
  const { confirmDiscard, discardDialog } = useDiscardConfirmation({
    isDirty: form.isDirty,
    isSaving: form.isPending,
  });
  const [dialogName, setDialogName] = useState<'private' | 'public' | 'delete' | null>(null);
  const canConfigure = canConfigureProject(project);
  const archiveKey = project.archived ? 'restore' : 'archive';
  const closeDialog = () => setDialogName(null);

  /** Archiving and deleting both remove the form, so they first ask about its unsaved edits. */
  function runAfterDiscard(action: () => void) {
    confirmDiscard(() => {
      form.discardEdits();
      action();
    });
  }

  const renderRouteRow = (routeName: ProjectRouteName, subtitle: string) => (
    <ListRow
      icon={PROJECT_ROUTE_ICONS[routeName]}
      title={t(`routes.${routeName}`)}
      subtitle={subtitle}
      hasChevron
      onPress={() => navigation.navigate(routeName, { projectId: project.id })}
    />
  );

  return (
    <>
      <ReadOnlyNotice project={project} />
      {canConfigure && <ProjectDetailsForm form={form} />}
      <ListSection title={t('settings.access')}>
        <PrivacyRow
          isPrivate={project.isPrivate}
          isDisabled={!canConfigure || !isOnline}
          onChange={(isPrivate) => setDialogName(isPrivate ? 'private' : 'public')}
        />
        {renderRouteRow('ProjectMembers', t('memberCount', { count: project.memberIds.length }))}
      </ListSection>
      <ListSection title={t('settings.workflow')}>
        {renderRouteRow('ProjectStatuses', project.statuses.map(({ name }) => name).join(', '))}
        {renderRouteRow('ProjectFields', t('settings.fieldsHint'))}
        {renderRouteRow('Automations', t('settings.automationsHint'))}
      </ListSection>
      {project.permissions.canManage && (
        <ListSection>
          <ListRow
            icon={project.archived ? 'arrow-undo-outline' : 'archive-outline'}
            title={t(`archive.${archiveKey}`)}
            subtitle={t(`archive.${archiveKey}Hint`)}
            requiresConnection
            onPress={() => runAfterDiscard(() => setArchived(!project.archived))}
          />
          <ListRow
            icon="trash-outline"
            title={t('deletion.action')}
            subtitle={t('deletion.hint')}
            isDestructive
            requiresConnection
            onPress={() => runAfterDiscard(() => setDialogName('delete'))}
          />
        </ListSection>
      )}
      {(dialogName === 'private' || dialogName === 'public') && (
        <PrivacyDialog
          project={project}
          isPrivate={dialogName === 'private'}
          onClose={closeDialog}
        />
      )}
      {dialogName === 'delete' && <DeleteProjectDialog project={project} onClose={closeDialog} />}
      {discardDialog}
    </>
  );
}
