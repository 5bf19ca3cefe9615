import createEmojiRegex from 'emoji-regex';

const MAX_LARGE_EMOJI_COUNT = 12;
const EMOJI_PATTERN = createEmojiRegex();
const SKIN_TONE_PATTERN = /[\u{1F3FB}-\u{1F3FF}]/u;
const SELECTOR_NEXT_TO_TONE_PATTERN = /\uFE0F?([\u{1F3FB}-\u{1F3FF}])\uFE0F?/u;
const SECOND_PERSON_PATTERN = /\u200D[\u{1F468}\u{1F469}\u{1F9D1}]$/u;

/**
 * Returns the standard sequence for an emoji that rn-emoji-keyboard gave a skin tone. The library
 * keeps the U+FE0F that the tone must replace, and tones only the first person of a couple.
 */
export function normalizeSkinTone(emoji: string): string {
  const skinTone = SKIN_TONE_PATTERN.exec(emoji)?.[0];
  if (!skinTone) return emoji;
  return emoji
    .replace(SELECTOR_NEXT_TO_TONE_PATTERN, '$1')
    .replace(SECOND_PERSON_PATTERN, `$&${skinTone}`);
}

/** Whether `text` holds only white space and at most `MAX_LARGE_EMOJI_COUNT` emoji. */
export function isEmojiOnly(text: string): boolean {
  const emojiCount = text.match(EMOJI_PATTERN)?.length ?? 0;
  return (
    emojiCount > 0 &&
    emojiCount <= MAX_LARGE_EMOJI_COUNT &&
    text.replace(EMOJI_PATTERN, '').trim() === ''
  );
}
