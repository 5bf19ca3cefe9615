import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { ConfirmDialog } from '../../../../components/ConfirmDialog';
import type { MessageInteraction } from '../../ChatContext';
import { useMessageActions } from '../../hooks/useMessageActions';
import { EmojiPicker } from '../EmojiPicker';
import { CreateTaskDialog } from './CreateTaskDialog';
import { MessageMenu, type MessageMenuProps } from './MessageMenu';
import { QuotedMessage } from './QuotedMessage';
import { ReactionDetails } from './ReactionDetails';

type MessageOverlayProps = MessageMenuProps & Pick<MessageInteraction, 'kind'>;

/** One instance serves all rows of a list, so that a row mounts no dialog of its own. */
export function MessageOverlay({ kind, ...menuProps }: MessageOverlayProps): ReactNode {
  const { t } = useTranslation('chat');
  const { conversation, message, anchorRef, onClose } = menuProps;
  const { toggleReaction, deleteMessage } = useMessageActions(conversation.id);

  switch (kind) {
    case 'menu':
      return <MessageMenu {...menuProps} />;
    case 'react':
      return (
        <EmojiPicker
          anchorRef={anchorRef}
          onSelect={(emoji) => toggleReaction(message, emoji)}
          onClose={onClose}
        />
      );
    case 'reactions':
      return <ReactionDetails message={message} anchorRef={anchorRef} onClose={onClose} />;
    case 'createTask':
      return <CreateTaskDialog conversation={conversation} message={message} onClose={onClose} />;
    case 'delete':
      return (
        <ConfirmDialog
          isDestructive
          title={t('deleteDialog.title')}
          message={t('deleteDialog.message')}
          confirmLabel={t('delete')}
          onConfirm={() => deleteMessage(message)}
          onClose={onClose}
        >
          <QuotedMessage message={message} />
        </ConfirmDialog>
      );
  }
}
