import { useEffect, useEffectEvent } from 'react';
import { useTranslation } from 'react-i18next';

import { getInvite } from '../../../api/generated';
import { usePendingLink } from '../../../contexts/LinkContext';
import { useToast } from '../../../contexts/ToastContext';
import { useRefreshList } from '../../../sync';

/** Consumes a pending invite link: lists the invite, or says why it cannot be accepted. */
export function useInviteLink(): void {
  const { t } = useTranslation('workspaces');
  const { showToast, showErrorToast } = useToast();
  const { pendingLink, clearPendingLink } = usePendingLink();
  const refreshList = useRefreshList();

  async function showInvite(inviteId: string) {
    const { data: invite } = await getInvite({ path: { inviteId } });
    if (invite.status === 'pending') await refreshList('invites');
    else showToast({ message: t(`errors.invite_${invite.status}`) });
  }

  const consumeLink = useEffectEvent((inviteId: string) => {
    clearPendingLink();
    showInvite(inviteId).catch(showErrorToast);
  });

  useEffect(() => {
    if (pendingLink?.type === 'invite') consumeLink(pendingLink.inviteId);
  }, [pendingLink]);
}
