import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { IconButton } from '../../../../components/IconButton';
import { SelectField } from '../../../../components/SelectField';
import { spacing } from '../../../../theme';
import type { AutomationDraft } from '../../services/automationDraft';
import {
  findClauseProperty,
  getOperatorLabel,
  listOperators,
} from '../../services/automationProperties';
import { BuilderStep, type StepProps } from './BuilderStep';
import { ClauseValueInput } from './ClauseValueInput';
import { PropertySelect } from './PropertySelect';

export function ConditionStep({
  clause: condition,
  properties,
  error,
  onChange,
}: StepProps<AutomationDraft['condition']>): ReactNode {
  const { t } = useTranslation('automations');
  const property = condition && findClauseProperty(condition, properties);

  return (
    <BuilderStep
      stepNumber={2}
      title={t('condition.title')}
      titleNote={t('condition.optional')}
      error={error}
      action={
        condition && (
          <IconButton
            icon="close"
            label={t('condition.remove')}
            size={18}
            color="textMuted"
            onPress={() => onChange(null)}
          />
        )
      }
    >
      <View style={styles.inputs}>
        <PropertySelect
          label={t('condition.field')}
          placeholder={t('condition.add')}
          properties={properties}
          value={condition?.fieldId ?? null}
          onChange={(fieldId) => onChange({ fieldId, op: 'eq', value: null })}
          style={styles.input}
        />
        {property && (
          <SelectField
            label={t('condition.operator')}
            isLabelHidden
            options={listOperators(property).map((operator) => ({
              value: operator,
              label: getOperatorLabel(operator, property),
            }))}
            value={condition.op}
            onChange={(operator) => onChange({ ...condition, op: operator })}
            style={styles.input}
          />
        )}
        {property && condition.op !== 'empty' && (
          <ClauseValueInput
            label={t('condition.value')}
            property={property}
            value={condition.value}
            onChange={(value) => onChange({ ...condition, value })}
            style={[
              styles.input,
              property.type === 'number' && styles.numberInput,
              property.type === 'text' && styles.textInput,
            ]}
          />
        )}
      </View>
    </BuilderStep>
  );
}

const styles = StyleSheet.create({
  inputs: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
  input: { flexGrow: 1, maxWidth: '100%' },
  numberInput: { width: 72 },
  textInput: { width: '100%' },
});
