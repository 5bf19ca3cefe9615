import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { openDirectConversation } from '../../../../api/generated';
import { DirectConversationCreateSchema } from '../../../../api/generated/schemas.gen';
import { useUser } from '../../../../contexts/SessionContext';
import { useWorkspace } from '../../../../contexts/WorkspaceContext';
import { useListMutation } from '../../../../sync';
import { MemberSelectionDialog } from '../../../members/components/MemberSelectionDialog';

const MAX_RECIPIENT_COUNT = DirectConversationCreateSchema.properties.memberIds.maxItems;

interface NewDirectConversationDialogProps {
  onOpened: (conversationId: string) => void;
  onClose: () => void;
}

export function NewDirectConversationDialog({
  onOpened,
  onClose,
}: NewDirectConversationDialogProps): ReactNode {
  const { t } = useTranslation('conversations');
  const workspaceId = useWorkspace().id;
  const currentUserId = useUser().id;
  const request = useListMutation('conversations', (memberIds: string[]) =>
    openDirectConversation({ body: { workspaceId, memberIds } }),
  );

  function openConversation(memberIds: string[]) {
    request.mutate(memberIds, {
      onSuccess: ({ data: conversation }) => {
        onClose();
        onOpened(conversation.id);
      },
    });
  }

  return (
    <MemberSelectionDialog
      title={t('create.direct')}
      hint={t('directForm.hint', { limit: MAX_RECIPIENT_COUNT })}
      getSubmitLabel={() => t('directForm.submit')}
      isCandidate={({ userId, role }) => role !== 'guest' && userId !== currentUserId}
      maxCount={MAX_RECIPIENT_COUNT}
      request={request}
      onSubmit={openConversation}
      onClose={onClose}
    />
  );
}
