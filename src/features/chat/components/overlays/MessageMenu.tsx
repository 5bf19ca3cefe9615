import { setStringAsync } from 'expo-clipboard';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import type { Conversation } from '../../../../api/generated';
import { Menu } from '../../../../components/Menu';
import { useUser } from '../../../../contexts/SessionContext';
import { useToast } from '../../../../contexts/ToastContext';
import { buildLink } from '../../../../utils/links';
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
  const { showToast } = useToast();
  const user = useUser();
  const getName = useMemberName();
  const { canPost, openThread, startInteraction } = useChatContext();
  const { toggleReaction, togglePin } = useMessageActions(conversation.id);
  // The outbox holds every later change behind a failed one, which Retry or Discard settles first.
  const canChange = canPost && message.localState !== 'failed';
  const openOverlay = (kind: MessageInteraction['kind']) => startInteraction({ kind, message });

  async function copyText() {
    await setStringAsync(decodeMentions(message.text, getName).text);
    showToast({ message: t('menu.textCopied'), tone: 'success' });
  }

  async function copyLink() {
    const { workspaceId, id: conversationId } = conversation;
    await setStringAsync(
      buildLink({ type: 'conversation', workspaceId, conversationId, messageId: message.id }),
    );
    showToast({ message: t('linkCopied'), tone: 'success' });
  }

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
          label: t('menu.copyText'),
          onPress: copyText,
        },
        !isUnsent(message) && { icon: 'link-outline', label: t('copyLink'), onPress: copyLink },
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
