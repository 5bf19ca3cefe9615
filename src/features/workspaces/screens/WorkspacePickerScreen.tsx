import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { Workspace } from '../../../api/generated';
import { AppText } from '../../../components/AppText';
import { Avatar } from '../../../components/Avatar';
import { Button, type ButtonProps } from '../../../components/Button';
import { EmptyView } from '../../../components/EmptyView';
import { ListRow } from '../../../components/ListRow';
import { ListSection } from '../../../components/ListSection';
import { Logo } from '../../../components/Logo';
import { OfflineNotice } from '../../../components/OfflineNotice';
import { QueryView } from '../../../components/QueryView';
import { Screen } from '../../../components/Screen';
import { useUser } from '../../../contexts/SessionContext';
import { useWorkspaceSelection } from '../../../contexts/WorkspaceContext';
import { useListQuery } from '../../../sync';
import { sizes, spacing, useTheme } from '../../../theme';
import { ProfileButton } from '../../profile/components/ProfileButton';
import { NewWorkspaceDialog } from '../components/NewWorkspaceDialog';
import { ReceivedInviteCard } from '../components/ReceivedInviteCard';
import { useInviteLink } from '../hooks/useInviteLink';

export function WorkspacePickerScreen(): ReactNode {
  const { t } = useTranslation('workspaces');
  const { displayName, email } = useUser();
  const workspacesQuery = useListQuery('workspaces');
  const invitesQuery = useListQuery('invites');
  const invites = invitesQuery.data ?? [];
  const [isCreating, setIsCreating] = useState(false);
  useInviteLink();

  const createAction: ButtonProps = {
    label: t('create.title'),
    icon: 'add',
    requiresConnection: true,
    onPress: () => setIsCreating(true),
  };

  return (
    <Screen
      header={<BrandBar />}
      maxWidth={sizes.formWidth}
      isScrollable
      onRefresh={() => Promise.all([workspacesQuery.refetch(), invitesQuery.refetch()])}
    >
      <QueryView query={workspacesQuery}>
        {(workspaces) =>
          workspaces.length === 0 && invites.length === 0 ? (
            <EmptyView
              illustration="members"
              title={t('picker.emptyTitle', { name: displayName })}
              hint={t('picker.emptyHint', { email })}
              action={createAction}
            />
          ) : (
            <>
              <AppText role="heading" variant="title" style={styles.title}>
                {t('picker.title')}
              </AppText>
              {invites.map((invite) => (
                <ReceivedInviteCard key={invite.id} invite={invite} />
              ))}
              {workspaces.length > 0 && (
                <ListSection>
                  {workspaces.map((workspace) => (
                    <WorkspaceRow key={workspace.id} workspace={workspace} />
                  ))}
                </ListSection>
              )}
              <Button variant="secondary" size="large" {...createAction} />
              <OfflineNotice />
            </>
          )
        }
      </QueryView>
      {isCreating && <NewWorkspaceDialog onClose={() => setIsCreating(false)} />}
    </Screen>
  );
}

function BrandBar(): ReactNode {
  const { t } = useTranslation();
  const { colors } = useTheme();
  return (
    <View style={[styles.bar, { borderBottomColor: colors.divider }]}>
      <Logo />
      <AppText variant="section" style={styles.appName}>
        {t('appName')}
      </AppText>
      <ProfileButton />
    </View>
  );
}

function WorkspaceRow({ workspace }: { workspace: Workspace }): ReactNode {
  const { t } = useTranslation(['workspaces', 'members']);
  const { selectWorkspace } = useWorkspaceSelection();
  return (
    <ListRow
      title={workspace.name}
      subtitle={t('picker.summary', {
        role: t(`members:roles.${workspace.role}`),
        count: workspace.memberCount,
      })}
      leading={<Avatar name={workspace.name} shape="square" size={44} />}
      hasChevron
      onPress={() => selectWorkspace(workspace.id)}
    />
  );
}

const styles = StyleSheet.create({
  bar: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    minHeight: sizes.headerHeight,
    paddingLeft: spacing.lg,
    paddingRight: spacing.md,
    borderBottomWidth: 1,
  },
  appName: { flex: 1 },
  title: { marginTop: spacing.md },
});
