import { getCalendars } from 'expo-localization';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { createWorkspace } from '../../../api/generated';
import { WorkspaceCreateSchema } from '../../../api/generated/schemas.gen';
import { TextInputDialog } from '../../../components/TextInputDialog';
import { useWorkspaceSelection } from '../../../contexts/WorkspaceContext';
import { useRefreshList } from '../../../sync';

export function NewWorkspaceDialog({ onClose }: { onClose: () => void }): ReactNode {
  const { t } = useTranslation('workspaces');
  const { selectWorkspace } = useWorkspaceSelection();
  const refreshList = useRefreshList();

  async function openNewWorkspace(name: string) {
    const timeZone = getCalendars()[0].timeZone ?? undefined;
    const { data: workspace } = await createWorkspace({ body: { name, timeZone } });
    await refreshList('workspaces');
    selectWorkspace(workspace.id);
  }

  return (
    <TextInputDialog
      title={t('create.title')}
      hint={t('create.hint')}
      label={t('name')}
      placeholder={t('namePlaceholder')}
      schema={WorkspaceCreateSchema.properties.name}
      submitLabel={t('create.submit')}
      onSubmit={openNewWorkspace}
      onClose={onClose}
    />
  );
}
