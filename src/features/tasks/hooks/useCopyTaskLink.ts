import * as Clipboard from 'expo-clipboard';
import { useTranslation } from 'react-i18next';

import type { Task } from '../../../api/generated';
import { useToast } from '../../../contexts/ToastContext';
import { useWorkspace } from '../../../contexts/WorkspaceContext';
import { buildLink } from '../../../utils/links';

export function useCopyTaskLink({ id: taskId, projectId }: Task): () => Promise<void> {
  const { t } = useTranslation();
  const { id: workspaceId } = useWorkspace();
  const { showToast } = useToast();
  return async () => {
    await Clipboard.setStringAsync(buildLink({ type: 'task', workspaceId, projectId, taskId }));
    showToast({ message: t('linkCopied'), tone: 'success' });
  };
}
