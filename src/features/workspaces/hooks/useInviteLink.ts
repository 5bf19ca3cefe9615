import { useEffect, useEffectEvent } from 'react';
import { useTranslation } from 'react-i18next';

import { usePendingLink } from '../../../contexts/LinkContext';
import { useUser } from '../../../contexts/SessionContext';
import { useToast } from '../../../contexts/ToastContext';
import { useListQuery } from '../../../sync';

/** Consumes a pending invite link: refetches the invites, and says so when it is not among them. */
export function useInviteLink(): void {
  const { t } = useTranslation('workspaces');
  const { email } = useUser();
  const { showToast } = useToast();
  const { pendingLink, clearPendingLink } = usePendingLink();
  const { refetch } = useListQuery('invites');

  const showInvite = useEffectEvent(async (inviteId: string) => {
    clearPendingLink();
    const { data: invites, isSuccess } = await refetch();
    if (isSuccess && !invites.some((invite) => invite.id === inviteId)) {
      showToast({ message: t('invite.notFound', { email }) });
    }
  });

  useEffect(() => {
    if (pendingLink?.type === 'invite') void showInvite(pendingLink.inviteId);
  }, [pendingLink]);
}
