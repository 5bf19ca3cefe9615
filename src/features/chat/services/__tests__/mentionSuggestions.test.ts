import { addTypedMentions, suggestMembers } from '../mentionSuggestions';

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

describe('addTypedMentions', () => {
  const editableText = { text: 'Ask @Maya Okafor', mentions: [] };

  it('mentions a member whose full name was typed', () => {
    expect(addTypedMentions(editableText, [TOMAS, MAYA]).mentions).toEqual([
      { userId: 'maya', label: 'Maya Okafor' },
    ]);
  });

  it.each([
    ['@maya okafor can you check?', 'maya okafor'],
    ['Thanks @Maya!', 'Maya'],
    ['@maya, and again @maya', 'maya'],
  ])('mentions the member in %j', (text, label) => {
    expect(addTypedMentions({ text, mentions: [] }, [TOMAS, MAYA]).mentions).toEqual([
      { userId: 'maya', label },
    ]);
  });

  it.each(['@maya.design', '@Mayan art', '@Maya Smith'])('mentions nobody in %j', (text) => {
    expect(addTypedMentions({ text, mentions: [] }, [MAYA]).mentions).toEqual([]);
  });

  it('mentions nobody when two members have the typed first name', () => {
    const members = [MAYA, { userId: 'other', displayName: 'Maya Smith' }];

    expect(addTypedMentions({ text: '@maya', mentions: [] }, members).mentions).toEqual([]);
  });

  it('mentions nobody when two members have the typed name', () => {
    const members = [MAYA, { ...MAYA, userId: 'other' }];

    expect(addTypedMentions(editableText, members).mentions).toEqual([]);
  });
});
