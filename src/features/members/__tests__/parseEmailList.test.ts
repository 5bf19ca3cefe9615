import { parseEmailList } from '../services/parseEmailList';

it.each([
  'Ana@Example.com , bo@example.com,',
  'ana@example.com;bo@example.com',
  'ana@example.com\nbo@example.com ANA@example.com',
  'Ana Lima <ana@example.com>, Bo <bo@example.com>',
  '"Lima, Ana" <ana@example.com>; bo@example.com',
  'ana@example.com Bo Berg <bo@example.com>',
  '"ana@example.com","bo@example.com"',
  '"ana@example.com" <ana@example.com>, bo@example.com',
  'ａｎａ＠example.com，bo@example.com、',
  'mailto:ana@example.com \u202dbo@example.com\u202c',
])('finds both addresses in %j', (text) => {
  expect(parseEmailList(text)).toEqual(['ana@example.com', 'bo@example.com']);
});

it('keeps an invalid entry, so that the form can name it', () => {
  expect(parseEmailList('ana@example.com, bo')).toEqual(['ana@example.com', 'bo']);
});
