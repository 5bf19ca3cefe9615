import { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { render, screen } from '@testing-library/react-native';

import { AndroidDatePicker } from '../AndroidDatePicker';

jest.mock('@react-native-community/datetimepicker', () => ({
  DateTimePickerAndroid: { open: jest.fn(), dismiss: jest.fn() },
}));

function createPicker(props = {}) {
  return (
    <AndroidDatePicker value="2027-03-12" onChange={jest.fn()} onDismiss={jest.fn()} {...props} />
  );
}

const getDialogOptions = () => DateTimePickerAndroid.open.mock.lastCall[0];

beforeEach(() => jest.clearAllMocks());

it('opens the dialog at local midnight of the value', async () => {
  await render(createPicker());

  expect(getDialogOptions().value).toEqual(new Date(2027, 2, 12));
});

it('reports the local calendar date', async () => {
  const onChange = jest.fn();
  await render(createPicker({ onChange }));

  getDialogOptions().onValueChange({}, new Date(2027, 2, 14, 23, 59));

  expect(onChange).toHaveBeenCalledWith('2027-03-14');
});

it('does not reopen the dialog when its callbacks change', async () => {
  await render(createPicker());

  await screen.rerender(createPicker());

  expect(DateTimePickerAndroid.open).toHaveBeenCalledTimes(1);
});

it('closes the dialog on unmount', async () => {
  await render(createPicker());

  await screen.unmount();

  expect(DateTimePickerAndroid.dismiss).toHaveBeenCalledWith('date');
});
