import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import type { Conversation } from '../../../../api/generated';
import { Menu } from '../../../../components/Menu';
import { useUser } from '../../../../contexts/SessionContext';
import { useClipboard } from '../../../../contexts/useClipboard';
import { useChatContext, type MessageInteraction } from '../../ChatContext';
import { useMemberName } from '../../hooks/useMemberName';
import { useMessageActions } from '../../hooks/useMessageActions';
import { decodeMentions } from '../../services/mentions';
import {
  canCreateTaskFrom,
  canDeleteMessage,
  canEditMessage,
  isUnsent,
} from '../../services/messageRules';
import { QuickReactions } from './QuickReactions';

export interface MessageMenuProps extends Omit<MessageInteraction, 'kind'> {
  conversation: Conversation;
  onEdit: () => void;
  onClose: () => void;
}

export function MessageMenu({
  conversation,
  message,
  anchorRef,
  onEdit,
  onClose,
}: MessageMenuProps): ReactNode {
  const { t } = useTranslation('chat');
  const { copyLink, copyText } = useClipboard();
  const user = useUser();
  const getName = useMemberName();
  const { canPost, openThread, startInteraction } = useChatContext();
  const { id: conversationId, workspaceId } = conversation;
  const { toggleReaction, togglePin } = useMessageActions(conversationId);
  // The outbox holds every later change behind a failed one, which Retry or Discard settles first.
  const canChange = canPost && message.localState !== 'failed';
  const openOverlay = (kind: MessageInteraction['kind']) =>
    startInteraction({ kind, message, anchorRef });

  function selectReaction(emoji: string) {
    onClose();
    toggleReaction(message, emoji);
  }

  return (
    <Menu
      anchorRef={anchorRef}
      width={292}
      onClose={onClose}
      header={
        canChange && (
          <QuickReactions
            message={message}
            onSelect={selectReaction}
            onOpenPicker={() => openOverlay('react')}
          />
        )
      }
      items={[
        canChange &&
          openThread && {
            icon: 'chatbubble-outline',
            label: t('menu.reply'),
            onPress: () => openThread(message.id),
          },
        canCreateTaskFrom(message) && {
          icon: 'checkbox-outline',
          label: t('createTask.title'),
          onPress: () => openOverlay('createTask'),
        },
        Object.keys(message.reactions).length > 0 && {
          icon: 'people-outline',
          label: t('menu.showReactions'),
          onPress: () => openOverlay('reactions'),
        },
        message.text !== '' && {
          icon: 'copy-outline',
          label: t('copyText'),
          onPress: () => copyText(decodeMentions(message.text, getName).text),
        },
        !isUnsent(message) && {
          icon: 'link-outline',
          label: t('copyLink'),
          onPress: () =>
            copyLink({ type: 'conversation', workspaceId, conversationId, messageId: message.id }),
        },
        canChange && {
          icon: 'bookmark-outline',
          label: t(message.pinnedAt === null ? 'menu.pin' : 'menu.unpin'),
          onPress: () => togglePin(message),
        },
        canChange &&
          canEditMessage(message, user.id) && {
            icon: 'create-outline',
            label: t('edit'),
            onPress: onEdit,
          },
        canChange &&
          canDeleteMessage(message, user.id, conversation) && {
            icon: 'trash-outline',
            label: t('delete'),
            isDestructive: true,
            hasDividerAbove: true,
            onPress: () => openOverlay('delete'),
          },
      ]}
    />
  );
}
