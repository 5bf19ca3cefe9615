import type { Task } from '../../../api/generated';
import { useCopyLink } from '../../../contexts/useCopyLink';
import { useWorkspace } from '../../../contexts/WorkspaceContext';

export function useCopyTaskLink({ id: taskId, projectId }: Task): () => Promise<void> {
  const { id: workspaceId } = useWorkspace();
  const copyLink = useCopyLink();
  return () => copyLink({ type: 'task', workspaceId, projectId, taskId });
}
