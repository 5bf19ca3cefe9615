import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { openDirectConversation } from '../../../../api/generated';
import { DirectConversationCreateSchema } from '../../../../api/generated/schemas.gen';
import { useUser } from '../../../../contexts/SessionContext';
import { useWorkspace } from '../../../../contexts/WorkspaceContext';
import { useConversationMutation } from '../../hooks/useConversationMutation';
import { MemberSelectionDialog } from './MemberSelectionDialog';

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
  const request = useConversationMutation((memberIds: string[]) =>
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
      submitLabel={t('directForm.submit')}
      excludedUserIds={[currentUserId]}
      maxCount={MAX_RECIPIENT_COUNT}
      request={request}
      onSubmit={openConversation}
      onClose={onClose}
    />
  );
}
