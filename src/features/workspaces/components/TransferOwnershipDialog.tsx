import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { AppText } from '../../../components/AppText';
import { ConfirmDialog } from '../../../components/ConfirmDialog';
import { SelectField } from '../../../components/SelectField';
import { useWorkspace, useWorkspaceList } from '../../../contexts/WorkspaceContext';
import { MemberAvatar } from '../../members/components/MemberAvatar';
import { useWorkspaceActions } from '../hooks/useWorkspaceActions';

export function TransferOwnershipDialog({ onClose }: { onClose: () => void }): ReactNode {
  const { t } = useTranslation('workspaces');
  const { name } = useWorkspace();
  const { transferWorkspace } = useWorkspaceActions();
  const members = useWorkspaceList('members').data ?? [];
  const [newOwnerId, setNewOwnerId] = useState('');
  const options = members
    .filter(({ role }) => role === 'admin' || role === 'member')
    .map(({ userId, displayName, email }) => ({
      value: userId,
      label: displayName,
      description: email,
      leading: <MemberAvatar userId={userId} size={26} />,
    }));

  return (
    <ConfirmDialog
      title={t('transfer.action')}
      message={t('transfer.message', { name })}
      confirmLabel={t('transfer.confirm')}
      isDestructive
      requiresConnection
      isConfirmDisabled={newOwnerId === ''}
      onConfirm={() => transferWorkspace(newOwnerId)}
      onClose={onClose}
    >
      {options.length > 0 ? (
        <SelectField
          label={t('transfer.newOwner')}
          options={options}
          value={newOwnerId}
          onChange={setNewOwnerId}
        />
      ) : (
        <AppText color="warning">{t('transfer.noCandidates')}</AppText>
      )}
    </ConfirmDialog>
  );
}
