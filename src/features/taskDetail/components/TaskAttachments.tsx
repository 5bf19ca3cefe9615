import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { Attachment } from '../../../api/generated';
import { Button } from '../../../components/Button';
import { ConfirmDialog } from '../../../components/ConfirmDialog';
import { usePopover } from '../../../components/usePopover';
import type { LocalTask } from '../../../sync';
import { spacing } from '../../../theme';
import { AttachmentList } from '../../attachments/components/AttachmentList';
import { AttachSheet } from '../../attachments/components/AttachSheet';
import { LocalFileList } from '../../attachments/components/LocalFileList';
import { MAX_ATTACHMENT_COUNT } from '../../attachments/services/attachmentLimits';
import { useTaskActions } from '../../tasks/hooks/useTaskActions';
import { useTaskUploads } from '../hooks/useTaskUploads';

interface TaskAttachmentsProps {
  task: LocalTask;
  isReadOnly: boolean;
}

export function TaskAttachments({ task, isReadOnly }: TaskAttachmentsProps): ReactNode {
  const { t } = useTranslation('tasks');
  const { updateTask } = useTaskActions(task.projectId);
  const { attachFiles, cancelUpload } = useTaskUploads(task);
  const { anchorRef, isVisible, open, close } = usePopover();
  const [attachmentToRemove, setAttachmentToRemove] = useState<Attachment | null>(null);
  const { attachments, localFiles = [] } = task;

  return (
    <>
      {attachments.length + localFiles.length > 0 && (
        <View style={styles.files}>
          <AttachmentList
            attachments={attachments}
            scopeId={task.projectId}
            onRemove={isReadOnly ? undefined : setAttachmentToRemove}
          />
          <LocalFileList files={localFiles} onRemove={cancelUpload} />
        </View>
      )}
      {!isReadOnly && (
        <Button
          ref={anchorRef}
          variant="link"
          icon="attach"
          label={t('detail.addAttachment')}
          onPress={open}
          style={styles.addButton}
        />
      )}
      <AttachSheet
        isVisible={isVisible}
        anchorRef={anchorRef}
        remainingCount={MAX_ATTACHMENT_COUNT}
        onPick={attachFiles}
        onClose={close}
      />
      {attachmentToRemove && (
        <ConfirmDialog
          isDestructive
          title={t('detail.removeAttachmentTitle')}
          message={t('detail.removeAttachmentMessage', { name: attachmentToRemove.name })}
          confirmLabel={t('remove')}
          onConfirm={() => updateTask(task.id, { removedAttachmentIds: [attachmentToRemove.id] })}
          onClose={() => setAttachmentToRemove(null)}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  files: { gap: spacing.sm, marginTop: spacing.sm },
  addButton: { alignSelf: 'flex-start' },
});
