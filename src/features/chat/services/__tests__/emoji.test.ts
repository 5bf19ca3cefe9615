import emojiGroups from 'unicode-emoji-json/data-by-group.json';

import { isEmojiOnly, normalizeSkinTone } from '../emoji';

describe('isEmojiOnly', () => {
  it('accepts every emoji of the picker', () => {
    const allEmoji = emojiGroups.flatMap((group) => group.emojis.map(({ emoji }) => emoji));

    expect(allEmoji.filter((emoji) => !isEmojiOnly(emoji))).toEqual([]);
  });

  it('accepts several emoji separated by white space', () => {
    expect(isEmojiOnly('🎉 👍🏽\n👨‍👩‍👧')).toBe(true);
  });

  it.each(['', '123', '#', 'Done 🎉', '🎉'.repeat(13)])('rejects %j', (text) => {
    expect(isEmojiOnly(text)).toBe(false);
  });
});

describe('normalizeSkinTone', () => {
  it('removes the variation selector after a tone', () => {
    expect(normalizeSkinTone('\u270C\u{1F3FD}\uFE0F')).toBe('\u270C\u{1F3FD}');
  });

  it('removes the variation selector before a tone and keeps the gender sign intact', () => {
    expect(normalizeSkinTone('\u{1F575}\uFE0F\u{1F3FD}\u200D\u2640\uFE0F')).toBe('🕵🏽‍♀️');
  });

  it('applies the tone to both people of a couple', () => {
    expect(normalizeSkinTone('🧑🏽\u200D🤝\u200D🧑')).toBe('🧑🏽‍🤝‍🧑🏽');
  });

  it('keeps an emoji without a tone', () => {
    expect(normalizeSkinTone('❤️')).toBe('❤️');
  });
});
