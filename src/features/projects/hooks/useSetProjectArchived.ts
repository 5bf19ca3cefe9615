import { useTranslation } from 'react-i18next';

import { useToast } from '../../../contexts/ToastContext';
import { useUpdateProject } from './useUpdateProject';

/** Returns a function that archives a project, with Undo, or restores it. */
export function useSetProjectArchived(projectId: string): (archived: boolean) => void {
  const { t } = useTranslation('projects');
  const { showToast, showErrorToast } = useToast();
  const { mutateAsync: updateProject } = useUpdateProject(projectId);

  function restoreProject() {
    updateProject({ archived: false }).then(
      () => showToast({ message: t('archive.restored'), tone: 'success' }),
      showErrorToast,
    );
  }

  function archiveProject() {
    const action = { label: t('undo'), onPress: restoreProject };
    updateProject({ archived: true }).then(
      () => showToast({ message: t('archive.archived'), action }),
      showErrorToast,
    );
  }

  return (archived) => (archived ? archiveProject() : restoreProject());
}
