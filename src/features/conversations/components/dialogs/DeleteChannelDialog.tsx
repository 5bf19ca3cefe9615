import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { deleteChannel, type Conversation } from '../../../../api/generated';
import { ConfirmDialog } from '../../../../components/ConfirmDialog';
import { useListMutation } from '../../../../sync';

interface DeleteChannelDialogProps {
  channel: Pick<Conversation, 'id' | 'name'>;
  onDeleted?: () => void;
  onClose: () => void;
}

export function DeleteChannelDialog({
  channel,
  onDeleted,
  onClose,
}: DeleteChannelDialogProps): ReactNode {
  const { t } = useTranslation('conversations');
  const { mutateAsync } = useListMutation('conversations', () =>
    deleteChannel({ path: { conversationId: channel.id } }),
  );
  return (
    <ConfirmDialog
      title={t('details.deleteTitle', { name: channel.name ?? '' })}
      message={t('details.deleteMessage')}
      confirmLabel={t('delete')}
      isDestructive
      requiresConnection
      onConfirm={() => mutateAsync().then(onDeleted)}
      onClose={onClose}
    />
  );
}
