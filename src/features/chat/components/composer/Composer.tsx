import { useRef, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { Conversation } from '../../../../api/generated';
import { IconButton } from '../../../../components/IconButton';
import { spacing } from '../../../../theme';
import { AttachSheet } from '../../../attachments/components/AttachSheet';
import { LocalFileList } from '../../../attachments/components/LocalFileList';
import { MAX_ATTACHMENT_COUNT } from '../../../attachments/services/attachmentLimits';
import { useConversationTitle } from '../../hooks/useConversationTitle';
import { useMessageActions } from '../../hooks/useMessageActions';
import { useMessageDraft } from '../../hooks/useMessageDraft';
import { useTypingNotifier } from '../../hooks/useTyping';
import type { EditableText } from '../../services/mentions';
import { MAX_TASK_REFERENCE_COUNT } from '../../services/messageRules';
import { ComposerInput } from './ComposerInput';
import { DraftTaskList } from './DraftTaskList';
import { TaskPicker } from './TaskPicker';

interface ComposerProps {
  conversation: Conversation;
  parentId: string | null;
  onFocusChange?: (isFocused: boolean) => void;
}

export function Composer({ conversation, parentId, onFocusChange }: ComposerProps): ReactNode {
  const { t } = useTranslation('chat');
  const title = useConversationTitle(conversation);
  const { sendMessage } = useMessageActions(conversation.id);
  const { notifyTyping, resetThrottle } = useTypingNotifier(conversation.id, parentId);
  const { draft, ...draftActions } = useMessageDraft(conversation.id, parentId);
  const { files, taskReferences } = draft;
  const [openPicker, setOpenPicker] = useState<'attachment' | 'task' | null>(null);
  const anchorRef = useRef<View>(null);
  const closePicker = () => setOpenPicker(null);

  function handleChange(value: EditableText) {
    draftActions.setText(value);
    if (value.text !== '') notifyTyping();
  }

  function sendDraft(text: string) {
    sendMessage(parentId, { text, files, taskReferences });
    draftActions.clearDraft();
    resetThrottle();
  }

  const taskOption = {
    icon: 'checkbox-outline',
    label: t('reference.task'),
    onPress: () => setOpenPicker('task'),
  } as const;

  return (
    <>
      <ComposerInput
        conversation={conversation}
        value={draft}
        label={parentId ? t('composer.reply') : t('composer.message', { title })}
        submitButton={{ icon: 'send', label: t(parentId ? 'composer.sendReply' : 'composer.send') }}
        isTextOptional={files.length + taskReferences.length > 0}
        header={
          <>
            {files.length > 0 && (
              <View style={styles.tray}>
                <LocalFileList isTray files={files} onRemove={draftActions.removeFile} />
              </View>
            )}
            <DraftTaskList
              references={taskReferences}
              onRemove={draftActions.removeTaskReference}
            />
          </>
        }
        leadingButton={
          <IconButton
            ref={anchorRef}
            icon="add-circle-outline"
            label={t('composer.attach')}
            onPress={() => setOpenPicker('attachment')}
          />
        }
        onChange={handleChange}
        onSubmit={sendDraft}
        onFocusChange={onFocusChange}
      />
      <AttachSheet
        isVisible={openPicker === 'attachment'}
        anchorRef={anchorRef}
        remainingCount={MAX_ATTACHMENT_COUNT - files.length}
        extraOption={taskReferences.length < MAX_TASK_REFERENCE_COUNT ? taskOption : undefined}
        onPick={draftActions.addFiles}
        onClose={closePicker}
      />
      {openPicker === 'task' && (
        <TaskPicker
          anchorRef={anchorRef}
          conversation={conversation}
          onSelect={draftActions.addTaskReference}
          onClose={closePicker}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  tray: { padding: spacing.xs },
});
