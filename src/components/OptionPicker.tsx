import type { ReactNode } from 'react';

import { OptionList, type OptionListProps } from './OptionList';
import { Popover, type PopoverProps } from './Popover';

interface OptionPickerProps<Value extends string>
  extends OptionListProps<Value>, Omit<PopoverProps, 'children'> {
  title: string;
}

/** Closes after a selection unless `isMultiple`. */
export function OptionPicker<Value extends string>({
  options,
  selectedValues,
  onSelect,
  isMultiple,
  isSearchable,
  ...popoverProps
}: OptionPickerProps<Value>): ReactNode {
  function selectValue(value: Value) {
    if (!isMultiple) popoverProps.onClose();
    onSelect(value);
  }

  return (
    <Popover {...popoverProps}>
      <OptionList
        options={options}
        selectedValues={selectedValues}
        isMultiple={isMultiple}
        isSearchable={isSearchable}
        onSelect={selectValue}
      />
    </Popover>
  );
}
