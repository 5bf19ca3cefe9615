import { useNavigation } from '@react-navigation/native';
import { xor } from 'es-toolkit';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { addProjectMembers, type Project } from '../../../api/generated';
import { Dialog } from '../../../components/Dialog';
import { EmptyView } from '../../../components/EmptyView';
import { OptionList } from '../../../components/OptionList';
import { SubmitButton } from '../../../components/SubmitButton';
import { useWorkspace, useWorkspaceList } from '../../../contexts/WorkspaceContext';
import { MemberAvatar } from '../../members/components/MemberAvatar';
import { useProjectMutation } from '../hooks/useProjectMutation';

interface AddProjectMembersDialogProps {
  project: Project;
  onClose: () => void;
}

export function AddProjectMembersDialog({
  project,
  onClose,
}: AddProjectMembersDialogProps): ReactNode {
  const { t } = useTranslation(['projects', 'members']);
  const navigation = useNavigation();
  const { canManageMembers } = useWorkspace().permissions;
  const members = useWorkspaceList('members').data ?? [];
  const [userIds, setUserIds] = useState<string[]>([]);
  const { mutate, isPending, error } = useProjectMutation(() =>
    addProjectMembers({ path: { projectId: project.id }, body: { userIds } }),
  );
  const options = members
    .filter(({ userId }) => userIds.includes(userId) || !project.memberIds.includes(userId))
    .map(({ userId, displayName, role }) => ({
      value: userId,
      label: displayName,
      description: t(`members:roles.${role}`),
      leading: <MemberAvatar userId={userId} size={32} />,
    }));

  function openInviteDialog() {
    onClose();
    navigation.navigate('Members', { isInviting: true });
  }

  if (options.length === 0) {
    const inviteAction = { label: t('members.invite'), onPress: openInviteDialog };
    return (
      <Dialog title={t('members.add')} isScrollable={false} onClose={onClose}>
        <EmptyView
          illustration="members"
          size="small"
          title={t('members.everyoneAdded')}
          hint={t('members.everyoneAddedHint')}
          action={canManageMembers ? inviteAction : undefined}
        />
      </Dialog>
    );
  }
  return (
    <Dialog
      title={t('members.add')}
      isScrollable={false}
      onClose={onClose}
      footer={
        <SubmitButton
          label={t('members.addCount', { count: userIds.length })}
          isDisabled={userIds.length === 0}
          isLoading={isPending}
          error={error}
          onPress={() => mutate(undefined, { onSuccess: onClose })}
        />
      }
    >
      <OptionList
        options={options}
        selectedValues={userIds}
        onSelect={(userId) => setUserIds(xor(userIds, [userId]))}
        isMultiple
        isFlush
      />
    </Dialog>
  );
}
