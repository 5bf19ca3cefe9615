import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { EmptyView } from '../../../components/EmptyView';
import { useWorkspace } from '../../../contexts/WorkspaceContext';
import { useUnreadTotal } from '../../conversations/hooks/useUnreadTotal';
import { UnreadCard } from './UnreadCard';

/** Home without any project. A team can still chat, so unread conversations are shown too. */
export function HomeEmptyView({ onCreateProject }: { onCreateProject: () => void }): ReactNode {
  const { t } = useTranslation('home');
  const navigation = useNavigation();
  const unreadTotal = useUnreadTotal();
  const { canCreateProjects, canManageMembers } = useWorkspace().permissions;
  const createAction = {
    label: t('empty.createProject'),
    requiresConnection: true,
    onPress: onCreateProject,
  };
  const inviteAction = {
    label: t('create.invite'),
    requiresConnection: true,
    onPress: () => navigation.navigate('Members', { isInviting: true }),
  };

  return (
    <>
      {unreadTotal > 0 && <UnreadCard />}
      {canCreateProjects ? (
        <EmptyView
          title={t('empty.title')}
          hint={t('empty.hint')}
          action={createAction}
          secondaryAction={canManageMembers ? inviteAction : undefined}
        />
      ) : (
        <EmptyView title={t('empty.guestTitle')} hint={t('empty.guestHint')} />
      )}
    </>
  );
}
