import { useMutation } from '@tanstack/react-query';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { acceptInvite, declineInvite, type Invite } from '../../../api/generated';
import { Avatar } from '../../../components/Avatar';
import { Button } from '../../../components/Button';
import { Card } from '../../../components/Card';
import { ConfirmDialog } from '../../../components/ConfirmDialog';
import { ListRow } from '../../../components/ListRow';
import { Pill } from '../../../components/Pill';
import { useToast } from '../../../contexts/ToastContext';
import { useWorkspaceSelection } from '../../../contexts/WorkspaceContext';
import { useRefreshList } from '../../../sync';
import { spacing } from '../../../theme';

export function ReceivedInviteCard({ invite }: { invite: Invite }): ReactNode {
  const { t } = useTranslation(['workspaces', 'members']);
  const { showErrorToast } = useToast();
  const { selectWorkspace } = useWorkspaceSelection();
  const refreshList = useRefreshList();
  const [isDeclining, setIsDeclining] = useState(false);
  const path = { inviteId: invite.id };

  const acceptance = useMutation({
    mutationFn: async () => {
      await acceptInvite({ path });
      await refreshList('workspaces');
      selectWorkspace(invite.workspaceId);
    },
    onError: showErrorToast,
    onSettled: () => refreshList('invites'),
  });

  async function confirmDecline() {
    await declineInvite({ path });
    await refreshList('invites');
  }

  return (
    <Card style={styles.card}>
      <ListRow
        title={invite.workspaceName}
        subtitle={t('invite.description', {
          inviter: invite.inviterName ?? t('members:formerMember'),
          role: t(`members:roles.${invite.role}`),
        })}
        leading={<Avatar name={invite.workspaceName} shape="square" size={44} />}
        trailing={<Pill label={t('invite.label')} tone="orange" />}
      />
      <View style={styles.buttons}>
        <Button
          variant="secondary"
          label={t('invite.decline')}
          requiresConnection
          onPress={() => setIsDeclining(true)}
          style={styles.button}
        />
        <Button
          label={t('invite.accept')}
          requiresConnection
          isLoading={acceptance.isPending}
          onPress={acceptance.mutate}
          style={styles.button}
        />
      </View>
      <ConfirmDialog
        isVisible={isDeclining}
        title={t('invite.declineTitle')}
        message={t('invite.declineMessage', { name: invite.workspaceName })}
        confirmLabel={t('invite.decline')}
        isDestructive
        requiresConnection
        onConfirm={confirmDecline}
        onClose={() => setIsDeclining(false)}
      />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.xs, paddingTop: spacing.xs },
  buttons: { flexDirection: 'row', gap: spacing.md },
  button: { flex: 1 },
});
