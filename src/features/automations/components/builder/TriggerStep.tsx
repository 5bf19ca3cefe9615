import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import type { TriggerType } from '../../../../api/generated';
import { TriggerTypeSchema } from '../../../../api/generated/schemas.gen';
import type { IconName } from '../../../../components/Icon';
import { SelectField } from '../../../../components/SelectField';
import type { AutomationDraft } from '../../services/automationDraft';
import { findClauseProperty } from '../../services/automationProperties';
import { BuilderStep, type StepProps } from './BuilderStep';
import { ClauseValueInput } from './ClauseValueInput';
import { PropertySelect } from './PropertySelect';

const TRIGGER_ICONS: Record<TriggerType, IconName> = {
  status_changed: 'swap-horizontal',
  task_created: 'add-circle-outline',
  due_date_passed: 'alarm-outline',
  field_changed: 'create-outline',
};

export function TriggerStep({
  clause: trigger,
  properties,
  error,
  onChange,
}: StepProps<AutomationDraft['trigger']>): ReactNode {
  const { t } = useTranslation('automations');
  const property = findClauseProperty(trigger, properties);

  return (
    <BuilderStep stepNumber={1} title={t('trigger.title')} error={error}>
      <SelectField
        label={t('trigger.type')}
        isLabelHidden
        options={TriggerTypeSchema.enum.map((type) => ({
          value: type,
          label: t(`trigger.types.${type}`),
          icon: TRIGGER_ICONS[type],
        }))}
        value={trigger.type}
        onChange={(type) => {
          if (type !== trigger.type) onChange({ type, fieldId: null, value: null });
        }}
      />
      {trigger.type === 'field_changed' && (
        <PropertySelect
          label={t('trigger.field')}
          properties={properties.filter(({ type }) => type !== 'status')}
          value={trigger.fieldId}
          onChange={(fieldId) => onChange({ ...trigger, fieldId, value: null })}
        />
      )}
      {property && (
        <ClauseValueInput
          label={t('trigger.value')}
          property={property}
          prefix={t('builder.to')}
          noValueLabel={t(property.type === 'status' ? 'values.anyStatus' : 'values.anyValue')}
          value={trigger.value}
          onChange={(value) => onChange({ ...trigger, value })}
        />
      )}
    </BuilderStep>
  );
}
