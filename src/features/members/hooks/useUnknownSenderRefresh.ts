import { useWorkspaceList } from '../../../contexts/WorkspaceContext';
import { useSocketEvent } from '../../../sync';

/** A guest's member list grows, with no event of its own, when someone first writes to them. */
export function useUnknownSenderRefresh(): void {
  const { data: members, refetch } = useWorkspaceList('members');
  useSocketEvent('message.new', ({ changeSet }) => {
    const hasUnknownSender = changeSet.items.some(
      ({ senderId }) => senderId && !members?.some(({ userId }) => userId === senderId),
    );
    if (hasUnknownSender) void refetch();
  });
}
