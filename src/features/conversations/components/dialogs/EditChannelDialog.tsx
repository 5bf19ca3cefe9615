import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { updateChannel, type Conversation } from '../../../../api/generated';
import { Dialog } from '../../../../components/Dialog';
import { SubmitButton } from '../../../../components/SubmitButton';
import { useChannelForm } from '../../hooks/useChannelForm';
import { ChannelFields } from './ChannelFields';

interface EditChannelDialogProps {
  channel: Pick<Conversation, 'id' | 'name' | 'topic'>;
  onClose: () => void;
}

export function EditChannelDialog({ channel, onClose }: EditChannelDialogProps): ReactNode {
  const { t } = useTranslation('conversations');
  const { control, isDirty, isPending, error, submitForm } = useChannelForm({
    defaultValues: { name: channel.name ?? '', topic: channel.topic },
    sendRequest: (body) => updateChannel({ path: { conversationId: channel.id }, body }),
    onSuccess: onClose,
  });

  return (
    <Dialog
      title={t('channelForm.editTitle')}
      isDirty={isDirty}
      onClose={onClose}
      footer={
        <SubmitButton label={t('save')} isLoading={isPending} error={error} onPress={submitForm} />
      }
    >
      <ChannelFields control={control} onSubmit={submitForm} />
    </Dialog>
  );
}
