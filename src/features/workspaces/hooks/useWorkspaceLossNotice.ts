import { useEffect, useRef } from 'react';
import { useTranslation } from 'react-i18next';

import { useToast } from '../../../contexts/ToastContext';
import { useWorkspaceSelection } from '../../../contexts/WorkspaceContext';
import { useListQuery } from '../../../sync';

/** Explains the return to the picker when the open workspace leaves the user's list. */
export function useWorkspaceLossNotice(): void {
  const { t } = useTranslation('workspaces');
  const { showToast } = useToast();
  const { workspace } = useWorkspaceSelection();
  const { data: workspaces } = useListQuery('workspaces');
  const previousWorkspaceRef = useRef(workspace);

  useEffect(() => {
    const previousWorkspace = previousWorkspaceRef.current;
    previousWorkspaceRef.current = workspace;
    if (previousWorkspace && workspaces?.every(({ id }) => id !== previousWorkspace.id)) {
      // An owner can neither leave nor be removed.
      const key = previousWorkspace.role === 'owner' ? 'deletion.deleted' : 'accessEnded';
      showToast({ message: t(key, { name: previousWorkspace.name }) });
    }
  }, [workspace, workspaces, showToast, t]);
}
