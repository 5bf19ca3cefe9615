import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import type { ActionType } from '../../../../api/generated';
import { ActionTypeSchema } from '../../../../api/generated/schemas.gen';
import type { IconName } from '../../../../components/Icon';
import { IconTile } from '../../../../components/IconTile';
import { SelectField } from '../../../../components/SelectField';
import { TextField } from '../../../../components/TextField';
import type { AutomationDraft, ClauseValue } from '../../services/automationDraft';
import { findClauseProperty, TASK_CREATOR } from '../../services/automationProperties';
import { BuilderStep, type StepProps } from './BuilderStep';
import { ClauseValueInput } from './ClauseValueInput';
import { PropertySelect } from './PropertySelect';

const ACTION_ICONS: Record<ActionType, IconName> = {
  set_status: 'arrow-forward-circle-outline',
  assign: 'person-outline',
  set_field: 'create-outline',
  post_to_chat: 'chatbubbles-outline',
};

export function ActionStep({
  clause: action,
  properties,
  error,
  onChange,
}: StepProps<AutomationDraft['action']>): ReactNode {
  const { t } = useTranslation('automations');
  const property = findClauseProperty(action, properties);
  const setValue = (value: ClauseValue) => onChange({ ...action, value });
  const creatorOption = {
    value: TASK_CREATOR,
    label: t('values.creator'),
    leading: <IconTile icon="person" size={28} />,
  };

  return (
    <BuilderStep stepNumber={3} title={t('action.title')} error={error}>
      <SelectField
        label={t('action.type')}
        isLabelHidden
        options={ActionTypeSchema.enum.map((type) => ({
          value: type,
          label: t(`action.types.${type}`),
          icon: ACTION_ICONS[type],
        }))}
        value={action.type}
        onChange={(type) => {
          if (type !== action.type) onChange({ type, fieldId: null, value: null });
        }}
      />
      {action.type === 'set_field' && (
        <PropertySelect
          label={t('action.field')}
          // These two have actions of their own.
          properties={properties.filter(({ type }) => type !== 'status' && type !== 'assignees')}
          value={action.fieldId}
          onChange={(fieldId) => onChange({ ...action, fieldId, value: null })}
        />
      )}
      {action.type === 'post_to_chat' && (
        <TextField
          label={t('action.values.post_to_chat')}
          isLabelHidden
          placeholder={t('action.messagePlaceholder')}
          multiline
          value={String(action.value ?? '')}
          onChangeText={setValue}
        />
      )}
      {property && (
        <ClauseValueInput
          label={t(`action.values.${action.type}`)}
          property={property}
          prefix={action.type === 'set_field' ? t('builder.to') : undefined}
          extraOptions={action.type === 'assign' ? [creatorOption] : []}
          value={action.value}
          onChange={setValue}
        />
      )}
    </BuilderStep>
  );
}
