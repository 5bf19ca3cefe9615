import type { Conversation, Member } from '../../../api/generated';
import { useWorkspaceList } from '../../../contexts/WorkspaceContext';
import { useAssignableMembers } from '../../projects/hooks/useAssignableMembers';

/** Returns the members who can read `conversation`. */
export function useRecipients(conversation: Conversation): Member[] {
  const { data: members = [] } = useWorkspaceList('members');
  const projectMembers = useAssignableMembers(conversation.projectId ?? '');
  if (conversation.kind === 'project') return projectMembers;
  return conversation.isPrivate
    ? members.filter((member) => conversation.memberIds.includes(member.userId))
    : members.filter((member) => member.role !== 'guest');
}
