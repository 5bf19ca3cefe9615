import { useTranslation } from 'react-i18next';

import type { Message } from '../../../api/generated';
import { useMemberName } from './useMemberName';

export function useSenderName(message: Pick<Message, 'kind' | 'senderId'>): string {
  const { t } = useTranslation('chat');
  const getName = useMemberName();
  return message.kind === 'user' ? getName(message.senderId) : t(`message.${message.kind}`);
}
