import { useQuery } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { getMemberRemovalImpact, removeMember, type Member } from '../../../api/generated';
import { AppText } from '../../../components/AppText';
import { ConfirmDialog } from '../../../components/ConfirmDialog';
import { InlineError } from '../../../components/InlineError';
import { useWorkspace } from '../../../contexts/WorkspaceContext';
import { getErrorText } from '../../../i18n';
import { useListMutation } from '../../../sync';
import { getRemovalImpactQueryKey } from '../queryKeys';

export function RemoveMemberDialog({
  member,
  onClose,
}: {
  member: Member;
  onClose: () => void;
}): ReactNode {
  const { t } = useTranslation('members');
  const workspace = useWorkspace();
  const path = { workspaceId: workspace.id, userId: member.userId };
  const {
    data: impact,
    error,
    isPending,
  } = useQuery({
    queryKey: getRemovalImpactQueryKey(workspace.id, member.userId),
    queryFn: async ({ signal }) => (await getMemberRemovalImpact({ path, signal })).data,
    // A count from an earlier opening of the dialog could be wrong.
    gcTime: 0,
  });
  const removal = useListMutation('members', () => removeMember({ path }));

  return (
    <ConfirmDialog
      title={t('removal.title', { name: member.displayName })}
      message={t('removal.message', { workspace: workspace.name })}
      confirmLabel={t('remove')}
      isDestructive
      requiresConnection
      isConfirmDisabled={isPending}
      onConfirm={removal.mutateAsync}
      onClose={onClose}
    >
      {isPending && <AppText color="textMuted">{t('removal.counting')}</AppText>}
      {impact && (
        <AppText variant="bodyStrong">
          {t('removal.openTasks', { count: impact.openTaskCount })}
        </AppText>
      )}
      <InlineError message={error && getErrorText(error)} />
    </ConfirmDialog>
  );
}
