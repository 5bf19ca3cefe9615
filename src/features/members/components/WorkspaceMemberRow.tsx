import { memo, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { Member } from '../../../api/generated';
import { Avatar } from '../../../components/Avatar';
import { ListRow } from '../../../components/ListRow';
import { MenuButton } from '../../../components/MenuButton';
import { useUser } from '../../../contexts/SessionContext';
import { useWorkspace } from '../../../contexts/WorkspaceContext';
import { sizes, spacing } from '../../../theme';
import { RemoveMemberDialog } from './RemoveMemberDialog';
import { RoleDialog } from './RoleDialog';
import { RolePill } from './RolePill';

export const WorkspaceMemberRow = memo(function WorkspaceMemberRow({
  member,
}: {
  member: Member;
}): ReactNode {
  const { canManageMembers } = useWorkspace().permissions;
  return (
    <ListRow
      title={member.displayName}
      subtitle={member.email}
      subtitleLineCount={1}
      leading={<Avatar name={member.displayName} avatarUrl={member.avatarUrl} size={40} />}
      detail={<RolePill role={member.role} />}
      trailing={
        canManageMembers && (
          <View style={styles.menu}>
            <MemberMenu member={member} />
          </View>
        )
      }
    />
  );
});

function MemberMenu({ member }: { member: Member }): ReactNode {
  const { t } = useTranslation('members');
  const user = useUser();
  const [dialogName, setDialogName] = useState<'role' | 'removal' | null>(null);
  const closeDialog = () => setDialogName(null);
  if (member.role === 'owner' || member.userId === user.id) return null;

  return (
    <>
      <MenuButton
        label={t('actions', { name: member.displayName })}
        title={member.displayName}
        items={[
          {
            label: t('roleChange.action'),
            icon: 'shield-outline',
            requiresConnection: true,
            onPress: () => setDialogName('role'),
          },
          {
            label: t('removal.action'),
            icon: 'person-remove-outline',
            isDestructive: true,
            requiresConnection: true,
            onPress: () => setDialogName('removal'),
          },
        ]}
      />
      {dialogName === 'role' && (
        <RoleDialog member={member} currentRole={member.role} onClose={closeDialog} />
      )}
      {dialogName === 'removal' && <RemoveMemberDialog member={member} onClose={closeDialog} />}
    </>
  );
}

const styles = StyleSheet.create({
  menu: { width: sizes.touchTarget, marginRight: -spacing.sm },
});
