import { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { parseISO } from 'date-fns/parseISO';
import { useEffect, useEffectEvent } from 'react';

import { formatCalendarDate } from '../utils/dates';
import type { DatePickerProps } from './DeviceServices';

/**
 * Opens the system dialog while mounted. The library's component is not used, because it reopens
 * the dialog and resets the selection whenever the identity of a callback changes.
 */
export function AndroidDatePicker({ value, onChange, onDismiss }: DatePickerProps): null {
  const handleValueChange = useEffectEvent((date: Date) => onChange(formatCalendarDate(date)));
  const handleDismiss = useEffectEvent(onDismiss);
  const getInitialDate = useEffectEvent(() => (value ? parseISO(value) : new Date()));

  useEffect(() => {
    DateTimePickerAndroid.open({
      mode: 'date',
      value: getInitialDate(),
      onValueChange: (_event, date) => handleValueChange(date),
      onDismiss: () => handleDismiss(),
    });
    return () => void DateTimePickerAndroid.dismiss('date');
  }, []);

  return null;
}
