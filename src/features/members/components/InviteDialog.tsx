import type { ReactNode } from 'react';
import { useController, useForm, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { ApiError } from '../../../api/ApiError';
import { InviteCreateSchema } from '../../../api/generated/schemas.gen';
import { Dialog } from '../../../components/Dialog';
import { FormTextField } from '../../../components/FormTextField';
import { SubmitButton } from '../../../components/SubmitButton';
import { isEmailAddress } from '../../../utils/email';
import { useInviteCreation } from '../hooks/useInviteCreation';
import { parseEmailList } from '../services/parseEmailList';
import { GuestProjectsField } from './GuestProjectsField';
import { RoleField, type AssignableRole } from './RoleField';

interface InviteValues {
  emailText: string;
  role: AssignableRole;
  projectIds: string[];
}

export function InviteDialog({ onClose }: { onClose: () => void }): ReactNode {
  const { t } = useTranslation('members');
  const creation = useInviteCreation(onClose);
  const { control, handleSubmit, setError } = useForm<InviteValues>({
    defaultValues: { emailText: '', role: 'member', projectIds: [] },
  });
  const emails = parseEmailList(useWatch({ control, name: 'emailText' }));
  const { field: roleField } = useController({ control, name: 'role' });
  const { field: projectsField, fieldState: projectsState } = useController({
    control,
    name: 'projectIds',
    rules: {
      validate: (projectIds, { role }) =>
        role !== 'guest' || projectIds.length > 0 || t('errors.guest_project_required'),
    },
  });

  function getEmailsError(text: string) {
    const entries = parseEmailList(text);
    const limit = InviteCreateSchema.properties.emails.maxItems;
    if (entries.length === 0) return t('invite.noEmails');
    if (entries.length > limit) return t('invite.tooManyEmails', { limit });
    const invalidEntry = entries.find((entry) => !isEmailAddress(entry));
    return invalidEntry && t('invite.invalidEmail', { email: invalidEntry });
  }

  function showRejectedEmail(error: Error) {
    const email = emails.find(
      (_, index) => error instanceof ApiError && `emails.${index}` in error.fieldErrors,
    );
    if (!email) return;
    setError('emailText', { message: t('invite.invalidEmail', { email }) });
    creation.reset();
  }

  const submitForm = handleSubmit(({ role, projectIds }) =>
    creation.mutate(
      { emails, role, projectIds: role === 'guest' ? projectIds : [] },
      { onError: showRejectedEmail },
    ),
  );

  return (
    <Dialog
      title={t('invite.title')}
      isDirty={emails.length > 0}
      onClose={onClose}
      footer={
        <SubmitButton
          label={t('invite.submit', { count: Math.max(1, emails.length) })}
          isLoading={creation.isPending}
          error={creation.error}
          onPress={submitForm}
        />
      }
    >
      <FormTextField
        control={control}
        name="emailText"
        label={t('invite.emails')}
        placeholder={t('invite.emailsPlaceholder')}
        validate={getEmailsError}
        multiline
        autoFocus
        inputMode="email"
        autoCapitalize="none"
        autoCorrect={false}
      />
      <RoleField value={roleField.value} onChange={roleField.onChange} />
      {roleField.value === 'guest' && (
        <GuestProjectsField
          projectIds={projectsField.value}
          error={projectsState.error?.message}
          onChange={projectsField.onChange}
        />
      )}
    </Dialog>
  );
}
