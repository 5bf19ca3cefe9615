import { differenceBy } from 'es-toolkit';
import { useState, type ReactNode } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import type { Conversation, Message } from '../../../../api/generated';
import { TaskCreateSchema } from '../../../../api/generated/schemas.gen';
import { Button } from '../../../../components/Button';
import { Dialog } from '../../../../components/Dialog';
import { FormTextField } from '../../../../components/FormTextField';
import { SelectField } from '../../../../components/SelectField';
import { useToast } from '../../../../contexts/ToastContext';
import { useAssignableMembers } from '../../../projects/hooks/useAssignableMembers';
import { buildStatusOptions } from '../../../projects/components/StatusPill';
import { useCreateTaskFromMessage } from '../../hooks/useCreateTaskFromMessage';
import { useMemberName } from '../../hooks/useMemberName';
import { useProjectSelection } from '../../hooks/useProjectSelection';
import { useRecipients } from '../../hooks/useRecipients';
import { deriveTaskText } from '../../services/deriveTaskText';
import { NoProjectsView } from '../NoProjectsView';
import { AudienceWarning } from './AudienceWarning';
import { QuotedMessage } from './QuotedMessage';

interface CreateTaskDialogProps {
  conversation: Conversation;
  message: Message;
  onClose: () => void;
}

export function CreateTaskDialog({
  conversation,
  message,
  onClose,
}: CreateTaskDialogProps): ReactNode {
  const { t } = useTranslation('chat');
  const { showToast } = useToast();
  const getName = useMemberName();
  const { project, fieldProps } = useProjectSelection(conversation);
  const createTaskFromMessage = useCreateTaskFromMessage(project?.id ?? '');
  const projectMembers = useAssignableMembers(project?.id ?? '');
  const recipients = useRecipients(conversation);
  const [statusId, setStatusId] = useState<string>();
  const { control, handleSubmit, formState } = useForm({
    defaultValues: { title: deriveTaskText(message, getName).title },
  });

  if (!project) {
    return (
      <Dialog title={t('createTask.title')} onClose={onClose}>
        <NoProjectsView />
      </Dialog>
    );
  }

  const status = project.statuses.find(({ id }) => id === statusId) ?? project.statuses[0];
  const addedReaderCount = differenceBy(projectMembers, recipients, ({ userId }) => userId).length;
  const submitForm = handleSubmit(({ title }) => {
    createTaskFromMessage(message, { title: title.trim(), statusId: status?.id });
    showToast({ message: t('createTask.created', { name: project.name }), tone: 'success' });
    onClose();
  });

  return (
    <Dialog
      title={t('createTask.title')}
      isDirty={formState.isDirty}
      onClose={onClose}
      footer={
        <>
          {addedReaderCount > 0 && (
            <AudienceWarning
              text={t('createTask.widerAudience', { count: addedReaderCount, name: project.name })}
            />
          )}
          <Button size="large" label={t('createTask.title')} onPress={submitForm} />
        </>
      }
    >
      <QuotedMessage message={message} />
      <FormTextField
        control={control}
        name="title"
        label={t('createTask.taskTitle')}
        schema={TaskCreateSchema.properties.title}
      />
      <SelectField {...fieldProps} label={t('project.label')} />
      <SelectField
        label={t('createTask.status')}
        options={buildStatusOptions(project.statuses)}
        value={status?.id}
        onChange={setStatusId}
      />
    </Dialog>
  );
}
