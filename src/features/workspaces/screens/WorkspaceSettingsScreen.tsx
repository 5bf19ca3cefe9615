import { useNavigation } from '@react-navigation/native';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { WorkspacePatchSchema } from '../../../api/generated/schemas.gen';
import { Avatar } from '../../../components/Avatar';
import { ConfirmDialog } from '../../../components/ConfirmDialog';
import { IdentityHeader } from '../../../components/IdentityHeader';
import { ListRow } from '../../../components/ListRow';
import { ListSection } from '../../../components/ListSection';
import { Screen } from '../../../components/Screen';
import { TextInputDialog } from '../../../components/TextInputDialog';
import { TypedConfirmDialog } from '../../../components/TypedConfirmDialog';
import { useWorkspace } from '../../../contexts/WorkspaceContext';
import { sizes } from '../../../theme';
import { TimeZoneDialog } from '../components/TimeZoneDialog';
import { TransferOwnershipDialog } from '../components/TransferOwnershipDialog';
import { useWorkspaceActions } from '../hooks/useWorkspaceActions';
import { formatTimeZone } from '../timeZones';

type DialogName = 'name' | 'timeZone' | 'transfer' | 'leave' | 'deletion';

export function WorkspaceSettingsScreen(): ReactNode {
  const { t } = useTranslation(['workspaces', 'members']);
  const navigation = useNavigation();
  const { name, role, timeZone, memberCount, permissions } = useWorkspace();
  const { updateWorkspace, leaveWorkspace, deleteWorkspace } = useWorkspaceActions();
  const [dialogName, setDialogName] = useState<DialogName | null>(null);
  const closeDialog = () => setDialogName(null);

  const getEditProps = (editorName: DialogName) =>
    permissions.canManageWorkspace && {
      hasChevron: true,
      requiresConnection: true,
      onPress: () => setDialogName(editorName),
    };

  return (
    <Screen title={t('settings.title')} maxWidth={sizes.listWidth} isScrollable>
      <IdentityHeader
        avatar={<Avatar name={name} shape="square" size={64} />}
        name={name}
        detail={t('picker.summary', { role: t(`members:roles.${role}`), count: memberCount })}
      />
      <ListSection>
        <ListRow
          icon="business-outline"
          title={t('name')}
          subtitle={name}
          {...getEditProps('name')}
        />
        <ListRow
          icon="globe-outline"
          title={t('settings.timeZone')}
          subtitle={t('settings.timeZoneHint', { timeZone: formatTimeZone(timeZone) })}
          {...getEditProps('timeZone')}
        />
        <ListRow
          icon="people-outline"
          title={t('settings.members')}
          subtitle={t('settings.memberCount', { count: memberCount })}
          hasChevron
          onPress={() => navigation.navigate('Members')}
        />
      </ListSection>
      {permissions.canDeleteWorkspace ? (
        <ListSection>
          <ListRow
            icon="swap-horizontal"
            title={t('transfer.action')}
            subtitle={t('transfer.hint')}
            requiresConnection
            onPress={() => setDialogName('transfer')}
          />
          <ListRow
            icon="trash-outline"
            title={t('deletion.action')}
            isDestructive
            requiresConnection
            onPress={() => setDialogName('deletion')}
          />
        </ListSection>
      ) : (
        <ListSection>
          <ListRow
            icon="exit-outline"
            title={t('leave.action')}
            isDestructive
            requiresConnection
            onPress={() => setDialogName('leave')}
          />
        </ListSection>
      )}

      {dialogName === 'name' && (
        <TextInputDialog
          title={t('settings.rename')}
          label={t('name')}
          schema={WorkspacePatchSchema.properties.name}
          initialText={name}
          onSubmit={(text) => updateWorkspace({ name: text })}
          onClose={closeDialog}
        />
      )}
      {dialogName === 'timeZone' && <TimeZoneDialog onClose={closeDialog} />}
      {dialogName === 'transfer' && <TransferOwnershipDialog onClose={closeDialog} />}
      {dialogName === 'leave' && (
        <ConfirmDialog
          title={t('leave.title', { name })}
          message={t('leave.message')}
          confirmLabel={t('leave.action')}
          isDestructive
          requiresConnection
          onConfirm={leaveWorkspace}
          onClose={closeDialog}
        />
      )}
      {dialogName === 'deletion' && (
        <TypedConfirmDialog
          title={t('deletion.title', { name })}
          message={t('deletion.message')}
          confirmLabel={t('deletion.action')}
          fieldLabel={t('deletion.confirmation')}
          expectedText={name}
          onConfirm={deleteWorkspace}
          onClose={closeDialog}
        />
      )}
    </Screen>
  );
}
