import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { EmptyView } from '../../../components/EmptyView';
import { useWorkspace } from '../../../contexts/WorkspaceContext';
import { NewChannelDialog } from './dialogs/NewChannelDialog';

interface NoConversationViewProps {
  onCreated: (conversationId: string) => void;
}

export function NoConversationView({ onCreated }: NoConversationViewProps): ReactNode {
  const { t } = useTranslation('conversations');
  const { canUseChannels } = useWorkspace().permissions;
  const [isCreating, setIsCreating] = useState(false);
  const createAction = { label: t('channelForm.create'), onPress: () => setIsCreating(true) };
  return (
    <>
      <EmptyView
        illustration="chat"
        title={t(canUseChannels ? 'empty.title' : 'empty.guestTitle')}
        hint={t(canUseChannels ? 'empty.hint' : 'empty.guestHint')}
        action={canUseChannels ? createAction : undefined}
      />
      {isCreating && (
        <NewChannelDialog onCreated={onCreated} onClose={() => setIsCreating(false)} />
      )}
    </>
  );
}
