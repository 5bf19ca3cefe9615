import { getInitials, matchesSearchQuery } from '../text';
import { getLengthError } from '../validation';

it.each([
  ['Tomás Silva', ' TOMAS '],
  ['Søren', 'soren'],
  ["O'Neil", 'o’neil'],
])('matches %j with the query %j', (text, query) => {
  expect(matchesSearchQuery(text, query)).toBe(true);
});

it.each([
  ['Maya Okafor', 'MO'],
  ['ana maria de souza', 'AS'],
  ['🦊 Team', '🦊T'],
  ['', ''],
])('abbreviates "%s" as "%s"', (name, expected) => {
  expect(getInitials(name)).toBe(expected);
});

it('counts an emoji as one character against maxLength', () => {
  expect(getLengthError('🎉🎉', { maxLength: 2 })).toBeUndefined();
});

it('names maxLength when the text exceeds it', () => {
  expect(getLengthError('a'.repeat(2001), { maxLength: 2000 })).toBe(
    'Use at most 2,000 characters.',
  );
});
