import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { Conversation } from '../../../../api/generated';
import { AppText } from '../../../../components/AppText';
import { Icon } from '../../../../components/Icon';
import { IconButton } from '../../../../components/IconButton';
import { useDraft, type LocalMessage } from '../../../../sync';
import { spacing } from '../../../../theme';
import { useBackHandler } from '../../../../utils/useBackHandler';
import { useMemberName } from '../../hooks/useMemberName';
import { useMessageActions } from '../../hooks/useMessageActions';
import { decodeMentions, type EditableText } from '../../services/mentions';
import { ComposerInput } from './ComposerInput';

interface EditComposerProps {
  conversation: Conversation;
  message: LocalMessage;
  onClose: () => void;
  onFocusChange?: (isFocused: boolean) => void;
}

/** Has a draft of its own, so neither the next message nor an interrupted edit is lost. */
export function EditComposer({
  conversation,
  message,
  onClose,
  onFocusChange,
}: EditComposerProps): ReactNode {
  const { t } = useTranslation('chat');
  const getName = useMemberName();
  const { editMessage } = useMessageActions(conversation.id);
  const [draft, setDraft, clearDraft] = useDraft<EditableText>(`messageEdit:${message.id}`);
  useBackHandler(true, onClose);

  function endEdit() {
    clearDraft();
    // A TextInput that unmounts with focus sends no blur event.
    onFocusChange?.(false);
    onClose();
  }

  function saveEdit(text: string) {
    if (text !== message.text) editMessage(message, text);
    endEdit();
  }

  return (
    <ComposerInput
      autoFocus
      conversation={conversation}
      value={draft ?? decodeMentions(message.text, getName)}
      label={t('composer.editMessage')}
      submitButton={{ icon: 'checkmark', label: t('save') }}
      isTextOptional={message.attachments.length + message.taskReferences.length > 0}
      header={
        <View style={styles.header}>
          <Icon name="create-outline" size={13} color="accentText" />
          <AppText variant="caption" color="accentText">
            {t('composer.editing')}
          </AppText>
        </View>
      }
      leadingButton={<IconButton icon="close" label={t('composer.cancelEdit')} onPress={endEdit} />}
      onChange={setDraft}
      onSubmit={saveEdit}
      onFocusChange={onFocusChange}
    />
  );
}

const styles = StyleSheet.create({
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 15,
    paddingTop: spacing.sm,
    paddingHorizontal: spacing.lg,
  },
});
