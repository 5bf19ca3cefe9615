import { buildExcerptSegments, parseTerms } from '../matching';

function renderExcerpt(text, query) {
  return buildExcerptSegments(text, parseTerms(query))
    .map((segment) => (segment.isMatch ? `[${segment.text}]` : segment.text))
    .join('');
}

describe('parseTerms', () => {
  it('keeps a phrase in typographic quotes together', () => {
    expect(parseTerms('“Press kit” draft')).toEqual(['press kit', 'draft']);
  });

  it('returns no term for empty quotes', () => {
    expect(parseTerms('" "')).toEqual([]);
  });
});

describe('buildExcerptSegments', () => {
  it.each([
    ['Harbour Café', 'CAFE', 'Harbour [Café]'],
    ['Große Straße 🎉 heute', 'strasse heu', 'Große [Straße] 🎉 [heu]te'],
    ['Don’t ship', "don't", '[Don’t] ship'],
    ['明日は東京で会議です', '東京', '明日は[東京]で会議です'],
    ['pricing', 'pric ricing', '[pricing]'],
    ['a.c abc', 'a.c', '[a.c] abc'],
  ])('marks the match in %s for the query %s', (text, query, expected) => {
    expect(renderExcerpt(text, query)).toBe(expected);
  });

  it('separates the lines of a page with a dot', () => {
    expect(renderExcerpt('Agree the date\n\nFreeze copy', 'date')).toBe(
      'Agree the [date] · Freeze copy',
    );
  });

  it('starts at a word shortly before a distant match', () => {
    expect(renderExcerpt(`${'paragraph '.repeat(30)}budget`, 'budget')).toBe(
      '…paragraph paragraph [budget]',
    );
  });
});
