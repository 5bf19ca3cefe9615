import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { createChannel } from '../../../../api/generated';
import { Dialog } from '../../../../components/Dialog';
import { ListRow } from '../../../../components/ListRow';
import { SubmitButton } from '../../../../components/SubmitButton';
import { Toggle } from '../../../../components/Toggle';
import { useWorkspace } from '../../../../contexts/WorkspaceContext';
import { spacing } from '../../../../theme';
import { useChannelForm } from '../../hooks/useChannelForm';
import { ChannelFields } from './ChannelFields';

interface NewChannelDialogProps {
  onCreated: (conversationId: string) => void;
  onClose: () => void;
}

export function NewChannelDialog({ onCreated, onClose }: NewChannelDialogProps): ReactNode {
  const { t } = useTranslation('conversations');
  const workspaceId = useWorkspace().id;
  const [isPrivate, setIsPrivate] = useState(false);
  const form = useChannelForm({
    defaultValues: { name: '', topic: '' },
    sendRequest: (values) => createChannel({ body: { ...values, isPrivate, workspaceId } }),
    onSuccess: ({ data: channel }) => {
      onClose();
      onCreated(channel.id);
    },
  });

  return (
    <Dialog
      title={t('create.channel')}
      isDirty={form.isDirty}
      onClose={onClose}
      footer={
        <SubmitButton
          label={t('channelForm.create')}
          isLoading={form.isPending}
          error={form.error}
          onPress={form.submitForm}
        />
      }
    >
      <ChannelFields control={form.control} onSubmit={form.submitForm} />
      <ListRow
        icon="lock-closed"
        title={t('channelForm.private')}
        subtitle={t('channelForm.privateHint')}
        trailing={
          <Toggle label={t('channelForm.private')} value={isPrivate} onChange={setIsPrivate} />
        }
        style={styles.privacyRow}
      />
    </Dialog>
  );
}

const styles = StyleSheet.create({
  privacyRow: { marginTop: -spacing.sm },
});
