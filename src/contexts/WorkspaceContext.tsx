import type { UseQueryResult } from '@tanstack/react-query';
import { createContext, type ReactNode, useMemo } from 'react';

import type { Workspace } from '../api/generated';
import { type ListItems, type PersistedListName, useListQuery } from '../sync';
import { useSelectedWorkspaceId } from '../sync/hooks/useSelectedWorkspaceId';
import { useRequiredContext } from '../utils/useRequiredContext';

interface WorkspaceSelection {
  /** Null while none is selected, and once the user loses access to the selected one. */
  workspace: Workspace | null;
  selectWorkspace: (workspaceId: string | null) => void;
}

const WorkspaceContext = createContext<WorkspaceSelection | null>(null);

/** Requires a signed-in session. */
export function WorkspaceProvider({ children }: { children: ReactNode }): ReactNode {
  const [workspaceId, setWorkspaceId] = useSelectedWorkspaceId();
  const { data: workspaces } = useListQuery('workspaces');
  const workspace = workspaces?.find(({ id }) => id === workspaceId) ?? null;
  const selection = useMemo<WorkspaceSelection>(
    () => ({ workspace, selectWorkspace: (id) => setWorkspaceId(id ?? '') }),
    [workspace, setWorkspaceId],
  );
  return <WorkspaceContext value={selection}>{children}</WorkspaceContext>;
}

export function useWorkspaceSelection(): WorkspaceSelection {
  return useRequiredContext(WorkspaceContext, 'WorkspaceProvider');
}

export function useWorkspace(): Workspace {
  const { workspace } = useWorkspaceSelection();
  if (!workspace) {
    throw new Error('useWorkspace requires a selected workspace');
  }
  return workspace;
}

export function useWorkspaceList<Name extends Exclude<PersistedListName, 'workspaces' | 'invites'>>(
  listName: Name,
): UseQueryResult<ListItems<Name>> {
  return useListQuery(listName, useWorkspace().id);
}
