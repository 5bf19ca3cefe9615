import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import { createContext, type ReactNode, use, useMemo } from 'react';

import type { Member, Workspace } from '../api/generated';
import { type ListItems, type PersistedListName, useListQuery } from '../sync';
import { useSelectedWorkspaceId } from '../sync/hooks/useSelectedWorkspaceId';
import { getListQueryOptions } from '../sync/lists/listQueries';
import { useRequiredContext } from '../utils/useRequiredContext';

interface WorkspaceSelection {
  /** Null while none is selected, and once the user loses access to the selected one. */
  workspace: Workspace | null;
  selectWorkspace: (workspaceId: string | null) => void;
}

type MemberIndex = ReadonlyMap<string, Member>;

const WorkspaceContext = createContext<WorkspaceSelection | null>(null);
const MemberIndexContext = createContext<MemberIndex | undefined>(undefined);

/** Requires a signed-in session. */
export function WorkspaceProvider({ children }: { children: ReactNode }): ReactNode {
  const [workspaceId, setWorkspaceId] = useSelectedWorkspaceId();
  const { data: workspaces } = useListQuery('workspaces');
  const workspace = workspaces?.find(({ id }) => id === workspaceId) ?? null;
  const selection = useMemo<WorkspaceSelection>(
    () => ({ workspace, selectWorkspace: (id) => setWorkspaceId(id ?? '') }),
    [workspace, setWorkspaceId],
  );
  // Most list rows show a member, so they share this subscription. The sync client fetches the list.
  const { data: memberIndex } = useQuery({
    ...getListQueryOptions('members', workspaceId),
    enabled: false,
    select: buildMemberIndex,
  });

  return (
    <WorkspaceContext value={selection}>
      <MemberIndexContext value={memberIndex}>{children}</MemberIndexContext>
    </WorkspaceContext>
  );
}

function buildMemberIndex(members: Member[]): MemberIndex {
  return new Map(members.map((member) => [member.userId, member]));
}

/** Returns the workspace's members by user id, or undefined until the list has loaded. */
export function useMemberIndex(): MemberIndex | undefined {
  return use(MemberIndexContext);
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
