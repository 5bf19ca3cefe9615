import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { updateMember, type Member } from '../../../api/generated';
import { AppText } from '../../../components/AppText';
import { Dialog } from '../../../components/Dialog';
import { SubmitButton } from '../../../components/SubmitButton';
import { useWorkspace } from '../../../contexts/WorkspaceContext';
import { useListMutation } from '../../../sync';
import { RoleField, type AssignableRole } from './RoleField';

interface RoleDialogProps {
  member: Member;
  currentRole: AssignableRole;
  onClose: () => void;
}

export function RoleDialog({ member, currentRole, onClose }: RoleDialogProps): ReactNode {
  const { t } = useTranslation('members');
  const workspaceId = useWorkspace().id;
  const [role, setRole] = useState(currentRole);
  const update = useListMutation('members', () =>
    updateMember({ path: { workspaceId, userId: member.userId }, body: { role } }),
  );
  const isDemotion = role !== currentRole && (currentRole === 'admin' || role === 'guest');

  return (
    <Dialog
      title={t('roleChange.title', { name: member.displayName })}
      onClose={onClose}
      footer={
        <SubmitButton
          label={t('save')}
          isDisabled={role === currentRole}
          isLoading={update.isPending}
          error={update.error}
          onPress={() => update.mutate(undefined, { onSuccess: onClose })}
        />
      }
    >
      <RoleField value={role} onChange={setRole} />
      {isDemotion && (
        <AppText variant="secondary" color="warning">
          {t('roleChange.accessWarning')}
        </AppText>
      )}
    </Dialog>
  );
}
