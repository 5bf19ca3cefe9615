import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '../../../../components/AppText';
import type { LocalMessage } from '../../../../sync';
import { spacing } from '../../../../theme';
import { AttachmentList } from '../../../attachments/components/AttachmentList';
import { LocalFileList } from '../../../attachments/components/LocalFileList';
import { isUnsent } from '../../services/messageRules';
import { isTaskLinkOnly, listTaskReferences } from '../../services/taskReferences';
import { MessageText } from './MessageText';
import { TaskReference } from './TaskReference';

export function MessageBody({ message }: { message: LocalMessage }): ReactNode {
  const { t } = useTranslation('chat');
  if (message.deleted) {
    return (
      <AppText weight="italic" color="textMuted">
        {t('message.deleted')}
      </AppText>
    );
  }

  const { text, attachments, localFiles = [] } = message;
  const taskReferences = listTaskReferences(message);
  const hasEmbeds = attachments.length + localFiles.length + taskReferences.length > 0;
  return (
    <>
      {!isTaskLinkOnly(text) && (
        <MessageText text={text} isEdited={message.editedAt !== null} isMuted={isUnsent(message)} />
      )}
      {hasEmbeds && (
        // The key resets the state of downloads and pickers when the list recycles the row.
        <View key={message.id} style={styles.embeds}>
          {attachments.length > 0 && (
            <AttachmentList attachments={attachments} scopeId={message.conversationId} />
          )}
          {localFiles.length > 0 && <LocalFileList files={localFiles} />}
          {taskReferences.map((reference) => (
            <TaskReference key={reference.taskId} {...reference} />
          ))}
        </View>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  embeds: { maxWidth: 340, gap: spacing.sm, marginTop: spacing.xs },
});
