import { encodeTypedMentions, suggestMembers } from '../mentionSuggestions';

const TOMAS = { userId: 'tomas', displayName: 'Tomás Silva' };
const MAYA = { userId: 'maya', displayName: 'Maya Okafor' };

describe('suggestMembers', () => {
  it('ignores case and accents', () => {
    expect(suggestMembers([TOMAS, MAYA], 'TOMAS')).toEqual([TOMAS]);
  });

  it('ranks a match at the start of a word first', () => {
    expect(suggestMembers([TOMAS, MAYA], 'ma')).toEqual([MAYA, TOMAS]);
  });

  it('suggests nobody after a completed mention', () => {
    expect(suggestMembers([MAYA], 'Maya Okafor ')).toEqual([]);
  });
});

describe('encodeTypedMentions', () => {
  it.each([
    ['Ask @Maya Okafor', 'Ask <@maya>'],
    ['@maya okafor can you check?', '<@maya> can you check?'],
    ['@Maya I’m done', '<@maya> I’m done'],
    ['@maya see @maya.design', '<@maya> see @maya.design'],
    ['Thanks @Maya! cc @Maya Smith', 'Thanks <@maya>! cc @Maya Smith'],
  ])('encodes %j as %j', (text, expected) => {
    expect(encodeTypedMentions(text, [TOMAS, MAYA])).toBe(expected);
  });

  it.each(['@Mayan art', 'https://medium.com/@maya', 'hello@maya', '`see @maya now`'])(
    'mentions nobody in %j',
    (text) => {
      expect(encodeTypedMentions(text, [MAYA])).toBe(text);
    },
  );

  it.each(['@Maya Okafor', '@maya'])('mentions nobody when two members match %j', (text) => {
    expect(encodeTypedMentions(text, [MAYA, { ...MAYA, userId: 'other' }])).toBe(text);
  });
});
