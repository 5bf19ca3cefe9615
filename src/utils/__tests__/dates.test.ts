import {
  formatDayLabel,
  formatDueDate,
  formatRelativeTime,
  formatShortRelativeTime,
} from '../dates';

const NOW = new Date(2027, 0, 8, 9, 30);

it.each([
  ['2027-01-04', '4 Jan'],
  ['2027-01-07', 'Yesterday'],
  ['2027-01-08', 'Today'],
  ['2027-01-09', 'Tomorrow'],
  ['2027-01-14', 'Thursday'],
  ['2027-01-15', '15 Jan'],
  ['2028-03-12', '12 Mar 2028'],
])('formats the due date %s as %s', (dueDate, expected) => {
  expect(formatDueDate(dueDate, NOW)).toBe(expected);
});

it.each([
  ['2027-01-07T23:59', 'Yesterday'],
  ['2027-01-04T12:00', 'Monday 4 January'],
  ['2026-12-31T12:00', '31 December 2026'],
])('labels the day of %s as %s', (timestamp, expected) => {
  expect(formatDayLabel(timestamp, NOW)).toBe(expected);
});

it.each([
  ['2027-01-08T09:30:20', 'just now'],
  ['2027-01-08T09:18', '12 minutes ago'],
  ['2027-01-13T09:00', 'in 5 days'],
])('formats %s relatively as %s', (timestamp, expected) => {
  expect(formatRelativeTime(timestamp, NOW)).toBe(expected);
});

it.each([
  ['2027-01-08T09:35', 'now'],
  ['2027-01-08T09:25', '5 min'],
  ['2027-01-08T07:00', '2 h'],
  ['2027-01-05T07:00', 'Tue'],
  ['2027-01-01T07:00', '1 Jan'],
])('abbreviates the age of %s as %s', (timestamp, expected) => {
  expect(formatShortRelativeTime(timestamp, NOW)).toBe(expected);
});
