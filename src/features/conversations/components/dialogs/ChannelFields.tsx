import type { ReactNode } from 'react';
import type { Control } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { ChannelCreateSchema } from '../../../../api/generated/schemas.gen';
import { FormTextField } from '../../../../components/FormTextField';
import type { ChannelValues } from '../../hooks/useChannelForm';
import { normalizeChannelName } from '../../services/channelName';

interface ChannelFieldsProps {
  control: Control<ChannelValues>;
  onSubmit: () => void;
}

export function ChannelFields({ control, onSubmit }: ChannelFieldsProps): ReactNode {
  const { t } = useTranslation('conversations');
  return (
    <>
      <FormTextField
        control={control}
        name="name"
        label={t('channelForm.name')}
        placeholder={t('channelForm.namePlaceholder')}
        schema={ChannelCreateSchema.properties.name}
        transform={normalizeChannelName}
        autoFocus
        autoCapitalize="none"
        autoCorrect={false}
        returnKeyType="done"
        onSubmitEditing={onSubmit}
      />
      <FormTextField
        control={control}
        name="topic"
        label={t('channelForm.topic')}
        placeholder={t('channelForm.topicPlaceholder')}
        schema={ChannelCreateSchema.properties.topic}
        returnKeyType="done"
        onSubmitEditing={onSubmit}
      />
    </>
  );
}
