import { useNavigation } from '@react-navigation/native';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import type { Conversation } from '../../../../api/generated';
import { ListRow } from '../../../../components/ListRow';
import { ListSection } from '../../../../components/ListSection';
import { DeleteChannelDialog } from '../dialogs/DeleteChannelDialog';
import { EditChannelDialog } from '../dialogs/EditChannelDialog';
import { LeaveChannelDialog } from '../dialogs/LeaveChannelDialog';
import { ConversationSummary } from './ConversationSummary';
import { MuteRow } from './MuteRow';

interface ConversationSettingsProps {
  conversation: Conversation;
  onRemoved: () => void;
}

export function ConversationSettings({
  conversation,
  onRemoved,
}: ConversationSettingsProps): ReactNode {
  const { t } = useTranslation('conversations');
  const navigation = useNavigation();
  const [dialogName, setDialogName] = useState<'edit' | 'leave' | 'delete' | null>(null);
  const dialogProps = { channel: conversation, onClose: () => setDialogName(null) };
  const { kind, projectId, permissions } = conversation;
  const canManageChannel = kind === 'channel' && permissions.canManage;

  return (
    <>
      <ConversationSummary conversation={conversation} />
      <ListSection>
        <MuteRow conversation={conversation} />
        {projectId !== null && (
          <ListRow
            icon="briefcase-outline"
            title={t('details.openProject')}
            hasChevron
            onPress={() => navigation.navigate('Project', { projectId }, { pop: true })}
          />
        )}
        {canManageChannel && (
          <ListRow
            icon="create-outline"
            title={t('channelForm.editTitle')}
            requiresConnection
            onPress={() => setDialogName('edit')}
          />
        )}
        {permissions.canLeave && (
          <ListRow
            icon="exit-outline"
            title={t('details.leave')}
            requiresConnection
            onPress={() => setDialogName('leave')}
          />
        )}
        {canManageChannel && (
          <ListRow
            icon="trash-outline"
            title={t('details.delete')}
            isDestructive
            requiresConnection
            onPress={() => setDialogName('delete')}
          />
        )}
      </ListSection>
      {dialogName === 'edit' && <EditChannelDialog {...dialogProps} />}
      {dialogName === 'leave' && <LeaveChannelDialog {...dialogProps} onLeft={onRemoved} />}
      {dialogName === 'delete' && <DeleteChannelDialog {...dialogProps} onDeleted={onRemoved} />}
    </>
  );
}
