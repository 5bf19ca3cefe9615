import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { joinChannel, type Conversation } from '../../../api/generated';
import { Button } from '../../../components/Button';
import { useToast } from '../../../contexts/ToastContext';
import { useListMutation } from '../../../sync';

export function JoinChannelButton({ channel }: { channel: Conversation }): ReactNode {
  const { t } = useTranslation('conversations');
  const { showErrorToast } = useToast();
  const { mutate, isPending } = useListMutation('conversations', () =>
    joinChannel({ path: { conversationId: channel.id } }),
  );
  return (
    <Button
      variant="tinted"
      label={t('browser.join')}
      aria-label={t('browser.joinLabel', { name: channel.name ?? '' })}
      isLoading={isPending}
      requiresConnection
      onPress={() => mutate(undefined, { onError: showErrorToast })}
    />
  );
}
