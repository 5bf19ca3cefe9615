import DateTimePicker from '@react-native-community/datetimepicker';
import { formatISO, parseISO } from 'date-fns';
import type { ReactNode } from 'react';

import type { DatePickerProps } from './DeviceServices';

export function IosDatePicker({ value, onChange }: DatePickerProps): ReactNode {
  return (
    <DateTimePicker
      mode="date"
      display="inline"
      value={value ? parseISO(value) : new Date()}
      onValueChange={(_event, date) => onChange(formatISO(date, { representation: 'date' }))}
    />
  );
}
