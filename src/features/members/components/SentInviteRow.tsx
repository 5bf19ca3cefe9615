import { useMutation } from '@tanstack/react-query';
import { memo, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { resendInvite, revokeInvite, type Invite } from '../../../api/generated';
import { Button } from '../../../components/Button';
import { ConfirmDialog } from '../../../components/ConfirmDialog';
import { IconTile } from '../../../components/IconTile';
import { ListRow } from '../../../components/ListRow';
import { MenuButton } from '../../../components/MenuButton';
import { useToast } from '../../../contexts/ToastContext';
import { useWorkspaceList } from '../../../contexts/WorkspaceContext';
import { useRefreshList } from '../../../sync';
import { spacing, useLayout } from '../../../theme';
import { formatRelativeTime } from '../../../utils/dates';

function useInviteDescription({ role, projectIds, status, expiresAt }: Invite): string {
  const { t } = useTranslation('members');
  const projects = useWorkspaceList('projects').data ?? [];
  const projectNames = projects.filter(({ id }) => projectIds.includes(id)).map(({ name }) => name);
  const roleText =
    projectNames.length > 0
      ? t('invite.guestOf', { projects: projectNames.join(', ') })
      : t(`roles.${role}`);
  return status === 'expired'
    ? t('invite.expired', { role: roleText })
    : t('invite.expires', { role: roleText, time: formatRelativeTime(expiresAt) });
}

export const SentInviteRow = memo(function SentInviteRow({
  invite,
}: {
  invite: Invite;
}): ReactNode {
  const { t } = useTranslation('members');
  const { isCompact } = useLayout();
  const { showToast, showErrorToast } = useToast();
  const refreshList = useRefreshList();
  const description = useInviteDescription(invite);
  const [isRevoking, setIsRevoking] = useState(false);
  const { email } = invite;
  const path = { inviteId: invite.id };

  const resend = useMutation({
    mutationFn: () => resendInvite({ path }).then(() => refreshList('workspaceInvites')),
    onSuccess: () => showToast({ message: t('invite.resent', { email }), tone: 'success' }),
    onError: showErrorToast,
  });
  const resendAction = {
    label: t('invite.resend'),
    requiresConnection: true,
    onPress: resend.mutate,
  };

  return (
    <>
      <ListRow
        title={email}
        subtitle={description}
        leading={<IconTile icon="mail-outline" size={40} />}
        style={styles.row}
        trailing={
          <>
            {!isCompact && <Button variant="link" isLoading={resend.isPending} {...resendAction} />}
            <MenuButton
              label={t('actions', { name: email })}
              title={email}
              items={[
                isCompact && { ...resendAction, icon: 'paper-plane-outline' },
                {
                  label: t('invite.revoke'),
                  icon: 'close-circle-outline',
                  isDestructive: true,
                  requiresConnection: true,
                  onPress: () => setIsRevoking(true),
                },
              ]}
            />
          </>
        }
      />
      <ConfirmDialog
        isVisible={isRevoking}
        title={t('invite.revokeTitle')}
        message={t('invite.revokeMessage', { email })}
        confirmLabel={t('invite.revoke')}
        isDestructive
        requiresConnection
        onConfirm={() => revokeInvite({ path }).then(() => refreshList('workspaceInvites'))}
        onClose={() => setIsRevoking(false)}
      />
    </>
  );
});

const styles = StyleSheet.create({
  row: { marginRight: -spacing.sm },
});
