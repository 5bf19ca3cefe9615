import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { addChannelMembers, type Conversation } from '../../../../api/generated';
import { ChannelMembersCreateSchema } from '../../../../api/generated/schemas.gen';
import { useListMutation } from '../../../../sync';
import { MemberSelectionDialog } from '../../../members/components/MemberSelectionDialog';

interface AddChannelMembersDialogProps {
  channel: Conversation;
  onClose: () => void;
}

export function AddChannelMembersDialog({
  channel,
  onClose,
}: AddChannelMembersDialogProps): ReactNode {
  const { t } = useTranslation('conversations');
  const request = useListMutation('conversations', (userIds: string[]) =>
    addChannelMembers({ path: { conversationId: channel.id }, body: { userIds } }),
  );
  return (
    <MemberSelectionDialog
      title={t('details.addMembers')}
      hint={t('details.addMembersHint', { name: channel.name ?? '' })}
      getSubmitLabel={() => t('add')}
      isCandidate={({ userId, role }) => role !== 'guest' && !channel.memberIds.includes(userId)}
      maxCount={ChannelMembersCreateSchema.properties.userIds.maxItems}
      request={request}
      onSubmit={(userIds) => request.mutate(userIds, { onSuccess: onClose })}
      onClose={onClose}
    />
  );
}
