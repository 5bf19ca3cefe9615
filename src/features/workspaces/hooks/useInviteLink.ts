import { useEffect, useEffectEvent } from 'react';
import { useTranslation } from 'react-i18next';

import { getInvite, listWorkspaces } from '../../../api/generated';
import { usePendingLink } from '../../../contexts/LinkContext';
import { useToast } from '../../../contexts/ToastContext';
import { useWorkspaceSelection } from '../../../contexts/WorkspaceContext';
import { useRefreshList } from '../../../sync';

/** Consumes a pending invite link: lists the invite, opens its workspace, or says why it cannot. */
export function useInviteLink(): void {
  const { t } = useTranslation('workspaces');
  const { showToast, showErrorToast } = useToast();
  const { pendingLink, clearPendingLink } = usePendingLink();
  const { selectWorkspace } = useWorkspaceSelection();
  const refreshList = useRefreshList();

  async function showInvite(inviteId: string) {
    const { data: invite } = await getInvite({ path: { inviteId } });
    if (invite.status === 'pending') {
      await refreshList('invites');
    } else if (invite.status === 'accepted' && (await isMemberOf(invite.workspaceId))) {
      selectWorkspace(invite.workspaceId);
    } else {
      showToast({ message: t(`errors.invite_${invite.status}`) });
    }
  }

  const consumeLink = useEffectEvent((inviteId: string) => {
    clearPendingLink();
    showInvite(inviteId).catch(showErrorToast);
  });

  useEffect(() => {
    if (pendingLink?.type === 'invite') consumeLink(pendingLink.inviteId);
  }, [pendingLink]);
}

/** Asks the server, because a link can start the app before the cached list has loaded. */
async function isMemberOf(workspaceId: string): Promise<boolean> {
  const { data } = await listWorkspaces();
  return data.items.some(({ id }) => id === workspaceId);
}
