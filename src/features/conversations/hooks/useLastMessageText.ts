import { useTranslation } from 'react-i18next';

import type { Conversation } from '../../../api/generated';
import { useUser } from '../../../contexts/SessionContext';
import { useMessagePreviewText } from '../../chat/hooks/useMessagePreviewText';
import { useMemberLookup } from '../../members/hooks/useMemberLookup';

/** Returns one line such as "Tomás Silva: Lunch at one?". */
export function useLastMessageText({ kind, memberIds, lastMessage }: Conversation): string {
  const { t } = useTranslation('conversations');
  const currentUserId = useUser().id;
  const getMember = useMemberLookup();
  const getPreviewText = useMessagePreviewText();
  if (!lastMessage) return t('noMessages');

  const { senderId, hasAttachments } = lastMessage;
  const text = getPreviewText(lastMessage.text) || t(hasAttachments ? 'sentFile' : 'sharedTask');
  if (senderId === currentUserId) return t('lastMessage', { sender: t('you'), text });
  const isOneToOne = kind === 'direct' && memberIds.length === 2;
  if (senderId === null || isOneToOne) return text;
  return t('lastMessage', { sender: getMember(senderId).displayName, text });
}
