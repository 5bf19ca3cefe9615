import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { StyleProp, ViewStyle } from 'react-native';

import type { Option } from '../../../../components/OptionList';
import { SelectField } from '../../../../components/SelectField';
import { TextField } from '../../../../components/TextField';
import { NUMBER_KEYBOARD_TYPE } from '../../../tasks/components/properties/PropertyInput';
import { usePropertyOptions } from '../../../tasks/hooks/usePropertyOptions';
import { formatPropertyInput } from '../../../tasks/services/propertyText';
import type { TaskProperty } from '../../../tasks/services/taskProperties';
import type { ClauseValue } from '../../services/automationDraft';
import { DateInput } from './DateInput';

const NO_VALUE_OPTION = '';

interface ClauseValueInputProps {
  label: string;
  property: TaskProperty;
  value: ClauseValue;
  /** Names the state without a value, and makes it selectable. */
  noValueLabel?: string;
  prefix?: string;
  /** Listed before the property's own choices. */
  extraOptions?: Option[];
  onChange: (value: ClauseValue) => void;
  style?: StyleProp<ViewStyle>;
}

export function ClauseValueInput({
  label,
  property,
  value,
  noValueLabel,
  prefix,
  extraOptions = [],
  onChange,
  style,
}: ClauseValueInputProps): ReactNode {
  const { t } = useTranslation('automations');
  const propertyOptions = usePropertyOptions(property);
  const text = formatPropertyInput(value);

  if (property.type === 'text' || property.type === 'number') {
    return (
      <TextField
        label={label}
        isLabelHidden
        placeholder={noValueLabel ?? t('builder.value')}
        keyboardType={property.type === 'number' ? NUMBER_KEYBOARD_TYPE : 'default'}
        value={text}
        onChangeText={onChange}
        containerStyle={style}
      />
    );
  }
  if (property.type === 'date') {
    return (
      <DateInput
        label={label}
        placeholder={noValueLabel ?? t('builder.chooseDate')}
        value={text || null}
        onChange={onChange}
        style={style}
      />
    );
  }

  const isCheckbox = property.type === 'checkbox';
  const checkboxOptions = [
    { value: 'true', label: t('values.checked') },
    { value: 'false', label: t('values.unchecked') },
  ];

  function selectOption(option: string) {
    if (option === NO_VALUE_OPTION) onChange(null);
    else onChange(isCheckbox ? option === 'true' : option);
  }

  return (
    <SelectField
      label={label}
      isLabelHidden
      prefix={prefix}
      options={[
        ...(noValueLabel ? [{ value: NO_VALUE_OPTION, label: noValueLabel }] : []),
        ...extraOptions,
        ...(isCheckbox ? checkboxOptions : propertyOptions),
      ]}
      value={text}
      onChange={selectOption}
      style={style}
    />
  );
}
