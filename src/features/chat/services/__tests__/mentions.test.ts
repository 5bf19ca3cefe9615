import { decodeMentions, encodeMentions, findMentionQuery } from '../mentions';

const ANA = { userId: '11111111-1111-4111-8111-111111111111', label: 'Ana' };
const ANA_LIMA = { userId: '22222222-2222-4222-8222-222222222222', label: 'Ana Lima' };

describe('findMentionQuery', () => {
  it.each([
    ['@', ''],
    ['Ask @Maya O', 'Maya O'],
    ['(@tom', 'tom'],
    ['你好@李', '李'],
  ])('finds the query at the end of %j', (text, expectedQuery) => {
    expect(findMentionQuery(text, text.length).query).toBe(expectedQuery);
  });

  it.each(['ana@example', 'Meet @ 5', '@maya\nnext', 'https://example.com/@ana'])(
    'finds none in %j',
    (text) => {
      expect(findMentionQuery(text, text.length)).toBeNull();
    },
  );

  it('ends the range at the caret', () => {
    expect(findMentionQuery('Hi @ma, welcome', 6)).toEqual({ start: 3, end: 6, query: 'ma' });
  });
});

describe('encodeMentions', () => {
  it('prefers the longest matching label', () => {
    expect(encodeMentions({ text: '@Ana Lima and @Ana.', mentions: [ANA, ANA_LIMA] })).toBe(
      `<@${ANA_LIMA.userId}> and <@${ANA.userId}>.`,
    );
  });

  it.each(['@Anatole', 'me@Ana', '`@Ana`'])('leaves %j unchanged', (text) => {
    expect(encodeMentions({ text, mentions: [ANA] })).toBe(text);
  });

  it('matches a label that has regular expression syntax', () => {
    const mention = { ...ANA, label: 'A. (QA)' };

    expect(encodeMentions({ text: '@A. (QA)', mentions: [mention] })).toBe(`<@${ANA.userId}>`);
  });
});

describe('decodeMentions', () => {
  it('shows each mention by name', () => {
    expect(decodeMentions(`Hi <@${ANA.userId}>`, () => 'Ana')).toEqual({
      text: 'Hi @Ana',
      mentions: [ANA],
    });
  });

  it('keeps two members with the same name apart', () => {
    const encodedText = `<@${ANA.userId}> meet <@${ANA_LIMA.userId}>`;

    expect(encodeMentions(decodeMentions(encodedText, () => 'Ana'))).toBe(encodedText);
  });
});

it('leaves a picked name inside a web address unencoded', () => {
  const text = 'https://medium.com/@maya';

  expect(encodeMentions({ text, mentions: [{ userId: 'maya', label: 'maya' }] })).toBe(text);
});
