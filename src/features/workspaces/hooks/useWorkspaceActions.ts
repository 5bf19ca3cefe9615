import {
  deleteWorkspace,
  leaveWorkspace,
  transferWorkspace,
  updateWorkspace,
  type WorkspacePatch,
} from '../../../api/generated';
import { useWorkspace } from '../../../contexts/WorkspaceContext';
import { useRefreshList } from '../../../sync';

interface WorkspaceActions {
  updateWorkspace: (patch: WorkspacePatch) => Promise<void>;
  transferWorkspace: (userId: string) => Promise<void>;
  leaveWorkspace: () => Promise<void>;
  deleteWorkspace: () => Promise<void>;
}

/** Each action resolves once the workspace list shows its result. */
export function useWorkspaceActions(): WorkspaceActions {
  const path = { workspaceId: useWorkspace().id };
  const refreshList = useRefreshList();
  const refreshWorkspaces = () => refreshList('workspaces');
  return {
    updateWorkspace: (body) => updateWorkspace({ path, body }).then(refreshWorkspaces),
    transferWorkspace: (userId) =>
      transferWorkspace({ path, body: { userId } }).then(refreshWorkspaces),
    leaveWorkspace: () => leaveWorkspace({ path }).then(refreshWorkspaces),
    deleteWorkspace: () => deleteWorkspace({ path }).then(refreshWorkspaces),
  };
}
