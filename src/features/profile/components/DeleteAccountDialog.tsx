import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { AppText } from '../../../components/AppText';
import { Dialog } from '../../../components/Dialog';
import { TypedConfirmDialog } from '../../../components/TypedConfirmDialog';
import { useUser } from '../../../contexts/SessionContext';
import { useToast } from '../../../contexts/ToastContext';
import { useListQuery } from '../../../sync';
import { useAccountActions } from '../hooks/useAccountActions';

export function DeleteAccountDialog({ onClose }: { onClose: () => void }): ReactNode {
  const { t } = useTranslation('profile');
  const { email } = useUser();
  const { showToast } = useToast();
  const { deleteAccount } = useAccountActions();
  const workspaces = useListQuery('workspaces').data ?? [];
  const sharedWorkspaceNames = workspaces
    .filter(({ role, memberCount }) => role === 'owner' && memberCount > 1)
    .map(({ name }) => name);

  async function confirmDeletion() {
    await deleteAccount();
    showToast({ message: t('deletion.deleted'), tone: 'success' });
  }

  if (sharedWorkspaceNames.length > 0) {
    return (
      <Dialog title={t('deletion.blockedTitle')} onClose={onClose}>
        <AppText>{t('deletion.blocked', { names: sharedWorkspaceNames.join(', ') })}</AppText>
      </Dialog>
    );
  }
  return (
    <TypedConfirmDialog
      title={t('deletion.title')}
      message={t('deletion.message')}
      confirmLabel={t('deletion.action')}
      fieldLabel={t('deletion.confirmation')}
      expectedText={email}
      onConfirm={confirmDeletion}
      onClose={onClose}
    />
  );
}
