import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { muteConversation, unmuteConversation, type Conversation } from '../../../../api/generated';
import { ListRow } from '../../../../components/ListRow';
import { Toggle } from '../../../../components/Toggle';
import { useToast } from '../../../../contexts/ToastContext';
import { useIsOnline, useListMutation } from '../../../../sync';

export function MuteRow({ conversation }: { conversation: Conversation }): ReactNode {
  const { t } = useTranslation('conversations');
  const isOnline = useIsOnline();
  const { showErrorToast } = useToast();
  const path = { conversationId: conversation.id };
  const { mutate, isPending, variables } = useListMutation('conversations', (isMuted: boolean) =>
    isMuted ? muteConversation({ path }) : unmuteConversation({ path }),
  );

  return (
    <ListRow
      icon="notifications-off-outline"
      title={t('details.mute')}
      subtitle={t('details.muteHint')}
      requiresConnection
      trailing={
        <Toggle
          label={t('details.mute')}
          value={isPending ? variables : conversation.isMuted}
          isDisabled={!isOnline}
          onChange={(isMuted) => mutate(isMuted, { onError: showErrorToast })}
        />
      }
    />
  );
}
