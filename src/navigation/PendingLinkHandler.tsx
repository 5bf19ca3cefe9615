import { CommonActions, StackActions } from '@react-navigation/native';
import { useEffect, useEffectEvent, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import type { Workspace } from '../api/generated';
import { usePendingLink, type PendingLink } from '../contexts/LinkContext';
import { useUser } from '../contexts/SessionContext';
import { useToast } from '../contexts/ToastContext';
import { useWorkspaceSelection } from '../contexts/WorkspaceContext';
import { useListQuery } from '../sync';
import { useLayout } from '../theme';
import type { WorkspaceLinkTarget } from '../utils/links';
import { getLinkRoute, type LinkRoute } from './getLinkRoute';
import { navigationRef } from './navigationRef';
import { findTabByRootRoute } from './tabs';

/** From Home, where the app starts, a link opens in its own tab. Elsewhere Back returns to it. */
function openRoute({ tabName, name, params }: LinkRoute): void {
  if (findTabByRootRoute(name)) {
    navigationRef.dispatch(CommonActions.navigate(name, params));
  } else if (navigationRef.getCurrentRoute()?.name === 'Home') {
    navigationRef.dispatch(
      CommonActions.navigate(tabName, { screen: name, params, initial: false }),
    );
  } else {
    navigationRef.dispatch(StackActions.push(name, params));
  }
}

/** Opens the pending link for a signed-in user. A workspace switch mounts it again. */
export function PendingLinkHandler(): ReactNode {
  const { t } = useTranslation('auth');
  const { email } = useUser();
  const { showToast } = useToast();
  const { isCompact } = useLayout();
  const { pendingLink, clearPendingLink, signInToken, clearSignInToken } = usePendingLink();
  const { workspace, selectWorkspace } = useWorkspaceSelection();
  const workspacesQuery = useListQuery('workspaces');

  async function hasMembership(workspaceId: string) {
    const isMatch = ({ id }: Workspace) => id === workspaceId;
    if (workspacesQuery.data?.some(isMatch)) return true;
    const { data: workspaces } = await workspacesQuery.refetch();
    return workspaces?.some(isMatch);
  }

  async function openWorkspaceLink(target: WorkspaceLinkTarget) {
    const isSelected = target.workspaceId === workspace?.id;
    if (!isSelected && (await hasMembership(target.workspaceId))) {
      selectWorkspace(target.workspaceId);
      return;
    }
    clearPendingLink();
    if (isSelected && (target.type !== 'page' || workspace.permissions.canUseDocs)) {
      openRoute(getLinkRoute(target, !isCompact));
    } else {
      navigationRef.navigate('NoAccess');
    }
  }

  const openLink = useEffectEvent((target: PendingLink) => {
    if (target.type !== 'invite') {
      void openWorkspaceLink(target);
    } else if (workspace) {
      // The workspace picker consumes an invite link.
      selectWorkspace(null);
    } else {
      navigationRef.navigate('WorkspacePicker', undefined, { pop: true });
    }
  });

  useEffect(() => {
    if (pendingLink) openLink(pendingLink);
  }, [pendingLink]);

  // Following the link would switch accounts without the user's consent.
  const rejectSignInLink = useEffectEvent(() => {
    clearSignInToken();
    showToast({ message: t('link.signedIn', { email }) });
  });

  useEffect(() => {
    if (signInToken) rejectSignInLink();
  }, [signInToken]);

  return null;
}
