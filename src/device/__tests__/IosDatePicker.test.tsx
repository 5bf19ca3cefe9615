import { fireEvent, render, screen } from '@testing-library/react-native';

import { formatCalendarDate } from '../../utils/dates';
import { IosDatePicker } from '../IosDatePicker';

async function renderPicker(value) {
  const onChange = jest.fn();
  await render(<IosDatePicker value={value} onChange={onChange} onDismiss={jest.fn()} />);
  return onChange;
}

function selectDate(date) {
  const nativeEvent = { timestamp: date.getTime() };
  return fireEvent(screen.getByTestId('calendar'), 'change', { nativeEvent });
}

it('reports nothing until the selection is confirmed', async () => {
  const onChange = await renderPicker('2027-03-12');

  await selectDate(new Date(2027, 3, 12));

  expect(onChange).not.toHaveBeenCalled();
});

it('reports the confirmed local calendar date', async () => {
  const onChange = await renderPicker('2027-03-12');

  await selectDate(new Date(2027, 2, 14, 23, 59));
  await fireEvent.press(screen.getByRole('button', { name: 'Done' }));

  expect(onChange).toHaveBeenCalledWith('2027-03-14');
});

it('preselects today when there is no value', async () => {
  const onChange = await renderPicker(null);

  await fireEvent.press(screen.getByRole('button', { name: 'Done' }));

  expect(onChange).toHaveBeenCalledWith(formatCalendarDate(new Date()));
});
