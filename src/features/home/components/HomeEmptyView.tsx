import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { EmptyView } from '../../../components/EmptyView';
import { useWorkspace } from '../../../contexts/WorkspaceContext';

export function HomeEmptyView({ onCreateProject }: { onCreateProject: () => void }): ReactNode {
  const { t } = useTranslation('home');
  const navigation = useNavigation();
  const { canCreateProjects, canManageMembers } = useWorkspace().permissions;

  if (!canCreateProjects) {
    return <EmptyView title={t('empty.guestTitle')} hint={t('empty.guestHint')} />;
  }
  const inviteAction = {
    label: t('create.invite'),
    requiresConnection: true,
    onPress: () => navigation.navigate('Members', { isInviting: true }),
  };
  return (
    <EmptyView
      title={t('empty.title')}
      hint={t('empty.hint')}
      action={{
        label: t('empty.createProject'),
        requiresConnection: true,
        onPress: onCreateProject,
      }}
      secondaryAction={canManageMembers ? inviteAction : undefined}
    />
  );
}
