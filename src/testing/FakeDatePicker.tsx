import { TextInput } from 'react-native';

import type { DatePickerProps } from '../device/DeviceServices';

/** A test picks a date with `fireEvent.changeText(screen.getByTestId('date-picker'), date)`. */
export function FakeDatePicker({ value, onChange }: DatePickerProps) {
  return <TextInput testID="date-picker" value={value ?? ''} onChangeText={onChange} />;
}
