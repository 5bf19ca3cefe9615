import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { leaveChannel, type Conversation } from '../../../../api/generated';
import { ConfirmDialog } from '../../../../components/ConfirmDialog';
import { useListMutation } from '../../../../sync';

interface LeaveChannelDialogProps {
  channel: Conversation;
  onLeft: () => void;
  onClose: () => void;
}

export function LeaveChannelDialog({
  channel,
  onLeft,
  onClose,
}: LeaveChannelDialogProps): ReactNode {
  const { t } = useTranslation('conversations');
  const { mutateAsync } = useListMutation('conversations', () =>
    leaveChannel({ path: { conversationId: channel.id } }),
  );
  return (
    <ConfirmDialog
      title={t('details.leaveTitle', { name: channel.name ?? '' })}
      message={t(channel.isPrivate ? 'details.leavePrivate' : 'details.leavePublic')}
      confirmLabel={t('details.leaveConfirm')}
      isDestructive={channel.isPrivate}
      requiresConnection
      onConfirm={() => mutateAsync().then(onLeft)}
      onClose={onClose}
    />
  );
}
