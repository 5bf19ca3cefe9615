import { xor } from 'es-toolkit';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import type { Option } from '../../../../components/OptionList';
import { OptionPicker } from '../../../../components/OptionPicker';
import type { PopoverProps } from '../../../../components/Popover';
import { usePropertyOptions } from '../../hooks/usePropertyOptions';
import { getValueIds, type TaskProperty, type TaskValue } from '../../services/taskProperties';
import { DateValuePicker } from './DateValuePicker';

interface ValuePickerProps extends Omit<PopoverProps, 'children'> {
  /** A status, priority, assignees, person, select or date property. */
  property: TaskProperty;
  value: TaskValue;
  onChange: (value: TaskValue) => void;
}

export function ValuePicker({
  property,
  value,
  onChange,
  ...popoverProps
}: ValuePickerProps): ReactNode {
  const { t } = useTranslation();
  const options = usePropertyOptions(property);
  const selectedIds = getValueIds(value);

  if (property.type === 'date') {
    return (
      <DateValuePicker
        title={property.name}
        value={selectedIds[0] ?? null}
        onChange={onChange}
        {...popoverProps}
      />
    );
  }
  const isMultiple = property.type === 'assignees';
  const isClearable = (property.type === 'select' || property.type === 'person') && value !== null;
  const clearOption: Option = { value: '', label: t('clear'), icon: 'close-circle-outline' };
  return (
    <OptionPicker
      title={property.name}
      options={isClearable ? [...options, clearOption] : options}
      selectedValues={selectedIds}
      isMultiple={isMultiple}
      onSelect={(id) => onChange(isMultiple ? xor(selectedIds, [id]) : id || null)}
      {...popoverProps}
    />
  );
}
