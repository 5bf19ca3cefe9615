import { useMutation, type UseMutationResult } from '@tanstack/react-query';
import { compact } from 'es-toolkit';
import { useTranslation } from 'react-i18next';

import { createInvites, type InviteCreate } from '../../../api/generated';
import { useToast } from '../../../contexts/ToastContext';
import { useWorkspace } from '../../../contexts/WorkspaceContext';
import { useRefreshList } from '../../../sync';

export function useInviteCreation(
  onSent: () => void,
): UseMutationResult<void, Error, Omit<InviteCreate, 'workspaceId'>> {
  const { t } = useTranslation('members');
  const { showToast } = useToast();
  const workspaceId = useWorkspace().id;
  const refreshList = useRefreshList();

  return useMutation({
    mutationFn: async (values) => {
      const { data } = await createInvites({ body: { workspaceId, ...values } });
      await refreshList('workspaceInvites');
      const sentCount = data.items.length;
      const skippedCount = data.existingMemberEmails.length;
      const sentences = compact([
        sentCount > 0 && t('invite.sent', { count: sentCount }),
        skippedCount > 0 &&
          t('invite.alreadyMember', {
            count: skippedCount,
            email: data.existingMemberEmails.join(),
          }),
      ]);
      showToast({ message: sentences.join('. '), tone: skippedCount > 0 ? 'info' : 'success' });
    },
    onSuccess: onSent,
  });
}
