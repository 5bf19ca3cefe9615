import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { removeChannelMember, type Conversation } from '../../../../api/generated';
import { ConfirmDialog } from '../../../../components/ConfirmDialog';
import { useListMutation } from '../../../../sync';
import { useMemberLookup } from '../../../members/hooks/useMemberLookup';

interface RemoveChannelMemberDialogProps {
  channel: Conversation;
  userId: string;
  onClose: () => void;
}

export function RemoveChannelMemberDialog({
  channel,
  userId,
  onClose,
}: RemoveChannelMemberDialogProps): ReactNode {
  const { t } = useTranslation('conversations');
  const getMember = useMemberLookup();
  const { mutateAsync } = useListMutation('conversations', () =>
    removeChannelMember({ path: { conversationId: channel.id, userId } }),
  );
  const messageKey = channel.isPrivate
    ? 'details.removeMemberPrivate'
    : 'details.removeMemberPublic';
  return (
    <ConfirmDialog
      title={t('details.removeMemberTitle', { name: getMember(userId).displayName })}
      message={t(messageKey, { channel: channel.name ?? '' })}
      confirmLabel={t('remove')}
      isDestructive
      requiresConnection
      onConfirm={() => mutateAsync()}
      onClose={onClose}
    />
  );
}
