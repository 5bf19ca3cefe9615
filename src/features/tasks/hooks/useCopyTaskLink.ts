import type { Task } from '../../../api/generated';
import { useClipboard } from '../../../contexts/useClipboard';
import { useWorkspace } from '../../../contexts/WorkspaceContext';

export function useCopyTaskLink({ id: taskId, projectId }: Task): () => Promise<void> {
  const { id: workspaceId } = useWorkspace();
  const { copyLink } = useClipboard();
  return () => copyLink({ type: 'task', workspaceId, projectId, taskId });
}
