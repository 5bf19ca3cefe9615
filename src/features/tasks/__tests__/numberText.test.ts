import { parseNumber } from '../services/numberText';

it.each([
  ['0', '.', 0],
  [' -2.5 ', '.', -2.5],
  ['−3', '.', -3],
  ['.5', '.', 0.5],
  ['1,5', '.', 1.5],
  ['0,500', '.', 0.5],
  ['1,500', '.', 1500],
  ['1,234,567.8', '.', 1234567.8],
  ['１２', '.', 12],
  ['١٢٫٥', '.', 12.5],
  ['४२', '.', 42],
  ['1,500', ',', 1.5],
  ['1.500', ',', 1500],
  ['1.5', ',', 1.5],
  ['1 234,5', ',', 1234.5],
])('reads %j with the decimal separator %j as %d', (text, decimalSeparator, expected) => {
  expect(parseNumber(text, decimalSeparator)).toBe(expected);
});

it.each(['abc', '', '-', '1.2.3', '1,2,3', '0x10', 'Infinity', '1e999', '5 days'])(
  'rejects %j',
  (text) => {
    expect(parseNumber(text, '.')).toBeNull();
  },
);
