import { useNavigation } from '@react-navigation/native';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { UserPatchSchema } from '../../../api/generated/schemas.gen';
import { Avatar } from '../../../components/Avatar';
import { IdentityHeader } from '../../../components/IdentityHeader';
import { ListRow } from '../../../components/ListRow';
import { ListSection } from '../../../components/ListSection';
import { Screen } from '../../../components/Screen';
import { TextInputDialog } from '../../../components/TextInputDialog';
import { useUser } from '../../../contexts/SessionContext';
import { useWorkspaceSelection } from '../../../contexts/WorkspaceContext';
import { sizes } from '../../../theme';
import { AvatarEditor } from '../../attachments/components/AvatarEditor';
import { DeleteAccountDialog } from '../components/DeleteAccountDialog';
import { PasswordDialog } from '../components/PasswordDialog';
import { SignOutDialog } from '../components/SignOutDialog';
import { ThemeSection } from '../components/ThemeSection';
import { useAccountActions } from '../hooks/useAccountActions';

type DialogName = 'name' | 'password' | 'signOut' | 'deletion';

/** Also opens from the workspace picker, where no workspace is selected. */
export function ProfileScreen(): ReactNode {
  const { t } = useTranslation('profile');
  const navigation = useNavigation();
  const user = useUser();
  const { workspace } = useWorkspaceSelection();
  const { saveName } = useAccountActions();
  const [dialogName, setDialogName] = useState<DialogName | null>(null);
  const closeDialog = () => setDialogName(null);

  return (
    <Screen title={t('title')} maxWidth={sizes.listWidth} isScrollable>
      <IdentityHeader
        avatar={
          workspace ? (
            <AvatarEditor />
          ) : (
            <Avatar name={user.displayName} avatarUrl={user.avatarUrl} size={88} />
          )
        }
        name={user.displayName}
        detail={user.email}
      />
      <ListSection title={t('account')}>
        <ListRow
          icon="person-outline"
          title={t('name')}
          subtitle={user.displayName}
          hasChevron
          requiresConnection
          onPress={() => setDialogName('name')}
        />
        <ListRow
          icon="key-outline"
          title={t('password.label')}
          subtitle={t(user.hasPassword ? 'password.change' : 'password.set')}
          hasChevron
          requiresConnection
          onPress={() => setDialogName('password')}
        />
        {workspace && (
          <ListRow
            icon="notifications-outline"
            title={t('notifications')}
            subtitle={t('notificationsHint')}
            hasChevron
            onPress={() => navigation.navigate('NotificationSettings')}
          />
        )}
      </ListSection>
      <ThemeSection />
      <ListSection>
        <ListRow
          icon="log-out-outline"
          title={t('signOut.action')}
          onPress={() => setDialogName('signOut')}
        />
        <ListRow
          icon="trash-outline"
          title={t('deletion.action')}
          isDestructive
          requiresConnection
          onPress={() => setDialogName('deletion')}
        />
      </ListSection>

      {dialogName === 'name' && (
        <TextInputDialog
          title={t('changeName')}
          label={t('name')}
          schema={UserPatchSchema.properties.displayName}
          initialText={user.displayName}
          onSubmit={saveName}
          onClose={closeDialog}
        />
      )}
      {dialogName === 'password' && <PasswordDialog onClose={closeDialog} />}
      {dialogName === 'signOut' && <SignOutDialog onClose={closeDialog} />}
      {dialogName === 'deletion' && <DeleteAccountDialog onClose={closeDialog} />}
    </Screen>
  );
}
