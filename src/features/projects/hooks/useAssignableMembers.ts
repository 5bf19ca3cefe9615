import type { Member } from '../../../api/generated';
import { useWorkspaceList } from '../../../contexts/WorkspaceContext';
import { useProjectQuery } from './useProjectQuery';

/** The members who can read a project, and so can be assigned, mentioned or named in it. */
export function useAssignableMembers(projectId: string): Member[] {
  const { data: project } = useProjectQuery(projectId);
  const { data: members } = useWorkspaceList('members');
  if (!project || !members) return [];

  const listedIds = new Set(project.assignableUserIds ?? project.memberIds);
  return members.filter(
    ({ userId, role }) => listedIds.has(userId) || (!project.isPrivate && role !== 'guest'),
  );
}
