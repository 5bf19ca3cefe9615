import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { FloatingActionButton } from '../../../components/FloatingActionButton';
import { Menu } from '../../../components/Menu';
import { usePopover } from '../../../components/usePopover';
import { useWorkspace } from '../../../contexts/WorkspaceContext';

export type CreateDialogName = 'task' | 'message' | 'project';

interface CreateButtonProps {
  onOpenDialog: (name: CreateDialogName) => void;
}

export function CreateButton({ onOpenDialog }: CreateButtonProps): ReactNode {
  const { t } = useTranslation('home');
  const navigation = useNavigation();
  const { permissions } = useWorkspace();
  const { anchorRef, isVisible, open, close } = usePopover();

  return (
    <>
      <FloatingActionButton ref={anchorRef} label={t('create.title')} onPress={open} />
      <Menu
        isVisible={isVisible}
        anchorRef={anchorRef}
        title={t('create.title')}
        onClose={close}
        items={[
          {
            label: t('create.task'),
            icon: 'checkmark-circle-outline',
            onPress: () => onOpenDialog('task'),
          },
          permissions.canUseChannels && {
            label: t('create.message'),
            icon: 'chatbubble-outline',
            requiresConnection: true,
            onPress: () => onOpenDialog('message'),
          },
          permissions.canCreateProjects && {
            label: t('create.project'),
            icon: 'briefcase-outline',
            requiresConnection: true,
            onPress: () => onOpenDialog('project'),
          },
          permissions.canManageMembers && {
            label: t('create.invite'),
            icon: 'person-add-outline',
            requiresConnection: true,
            onPress: () => navigation.navigate('Members', { isInviting: true }),
          },
        ]}
      />
    </>
  );
}
