import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { addChannelMembers, type Conversation } from '../../../../api/generated';
import { ChannelMembersCreateSchema } from '../../../../api/generated/schemas.gen';
import { useConversationMutation } from '../../hooks/useConversationMutation';
import { MemberSelectionDialog } from './MemberSelectionDialog';

interface AddChannelMembersDialogProps {
  channel: Conversation;
  onClose: () => void;
}

export function AddChannelMembersDialog({
  channel,
  onClose,
}: AddChannelMembersDialogProps): ReactNode {
  const { t } = useTranslation('conversations');
  const request = useConversationMutation((userIds: string[]) =>
    addChannelMembers({ path: { conversationId: channel.id }, body: { userIds } }),
  );
  return (
    <MemberSelectionDialog
      title={t('details.addMembers')}
      hint={t('details.addMembersHint', { name: channel.name ?? '' })}
      submitLabel={t('add')}
      excludedUserIds={channel.memberIds}
      maxCount={ChannelMembersCreateSchema.properties.userIds.maxItems}
      request={request}
      onSubmit={(userIds) => request.mutate(userIds, { onSuccess: onClose })}
      onClose={onClose}
    />
  );
}
