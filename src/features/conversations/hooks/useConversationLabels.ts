import { useTranslation } from 'react-i18next';

import type { Conversation } from '../../../api/generated';
import { getBadgeCount } from '../services/unread';
import { useConversationTitle } from '../../chat/hooks/useConversationTitle';

interface ConversationLabels {
  /** Has no "#", which a row displays as its icon. */
  label: string;
  accessibilityLabel: string;
}

export function useConversationLabels(conversation: Conversation): ConversationLabels {
  const { t } = useTranslation('conversations');
  const title = useConversationTitle(conversation);
  const count = getBadgeCount(conversation);
  return {
    label: conversation.name ?? title,
    accessibilityLabel: count > 0 ? t('unreadLabel', { title, count }) : title,
  };
}
