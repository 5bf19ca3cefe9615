import { convertToPlainText, listLinks, parseMessageText } from '../parseMessageText';

const USER_ID = '11111111-1111-4111-8111-111111111111';

const parseSpans = (text) => parseMessageText(text).flatMap((block) => block.spans);
const getName = () => 'Maya Okafor';

describe('parseMessageText', () => {
  it.each([
    ['**word**', { kind: 'text', isBold: true }],
    ['*word*', { kind: 'text', isItalic: true }],
    ['_word_', { kind: 'text', isItalic: true }],
    ['***word***', { kind: 'text', isBold: true, isItalic: true }],
    ['~~word~~', { kind: 'text', isStruck: true }],
    ['`word`', { kind: 'code' }],
  ])('styles %s', (text, expectedSpan) => {
    expect(parseSpans(text)).toEqual([{ ...expectedSpan, text: 'word' }]);
  });

  it('parses a mention inside bold text', () => {
    expect(parseSpans(`**hi <@${USER_ID}>**`)[1]).toEqual({
      kind: 'mention',
      userId: USER_ID,
      isBold: true,
    });
  });

  it('keeps the lines and marks of a fenced code block', () => {
    expect(parseMessageText('Try:\n```py\nif x:\n  f(**a, **b)\n```')[1]).toEqual({
      kind: 'code',
      text: 'if x:\n  f(**a, **b)',
    });
  });

  it('leaves emphasis that is nested 2,000 deep as text', () => {
    const text = `${'*'.repeat(2000)}a${'*'.repeat(1999)}`;

    expect(parseSpans(text)).toEqual([{ kind: 'text', text }]);
  });
});

describe('convertToPlainText', () => {
  it.each([
    '2*3*4 and a * b * c',
    'snake_case_name in __init__.py',
    '¯\\_(ツ)_/¯',
    'C:\\Users\\*.txt',
    '<b>bold</b> &amp; <script>',
    '# 1 priority\n- first\n  2. second  \n\n\n> third',
    '~5 to 10~ days',
    '[open](javascript:alert(1))',
  ])('keeps %j as typed', (text) => {
    expect(convertToPlainText(text, getName)).toBe(text);
  });

  it.each([
    ['workspaces/a/projects/b', '[project link]'],
    ['workspaces/a/projects/b/tasks/c', '[task link]'],
    ['workspaces/a/conversations/b?messageId=c', '[chat link]'],
    ['workspaces/a/spaces/b/pages/c', '[page link]'],
    ['workspaces/a/proj', '[link]'],
  ])('replaces the app link %s with %s', (path, expectedLabel) => {
    expect(convertToPlainText(`See crewfox://${path}.`, getName)).toBe(`See ${expectedLabel}.`);
  });

  it('removes formatting marks and resolves mentions', () => {
    expect(convertToPlainText(`**Ask** <@${USER_ID}>`, getName)).toBe('Ask @Maya Okafor');
  });
});

describe('listLinks', () => {
  it.each([
    ['See https://example.com/a_b_c?x=1&y=2.', 'https://example.com/a_b_c?x=1&y=2'],
    ['(www.example.com)', 'http://www.example.com'],
    ['Write to ana@example.com', 'mailto:ana@example.com'],
    ['[the brief](https://example.com/brief)', 'https://example.com/brief'],
    ['Open crewfox://workspaces/a/projects/b.', 'crewfox://workspaces/a/projects/b'],
  ])('finds the link in %j', (text, expectedUrl) => {
    expect(listLinks(text)).toMatchObject([{ url: expectedUrl }]);
  });

  it('ignores a link whose scheme is not allowed', () => {
    expect(listLinks('[open](file:///etc/hosts)')).toEqual([]);
  });
});
