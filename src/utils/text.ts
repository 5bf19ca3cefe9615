import { deburr } from 'es-toolkit';

/** Counts as the server does: `'🎉'.length` is 2, but it is one code point. */
export function countCodePoints(text: string): number {
  return Array.from(text).length;
}

/** The zero of each script whose digits a number pad can produce. One to nine follow it. */
const ZERO_CODE_POINTS = [0x660, 0x6f0, 0x966, 0x9e6, 0xe50, 0x1040, 0xff10];

/** Replaces Arabic, Persian, Devanagari, Bengali, Thai, Burmese and full-width digits with 0 to 9. */
export function normalizeDigits(text: string): string {
  return Array.from(text, (character) => {
    const offsets = ZERO_CODE_POINTS.map((zero) => character.charCodeAt(0) - zero);
    return offsets.find((offset) => offset >= 0 && offset <= 9) ?? character;
  }).join('');
}

/** Folds case, accents and smart quotes as the server does, so that "tomas" matches "Tomás". */
export function normalizeSearchText(text: string): string {
  return deburr(text.normalize('NFKD'))
    .replace(/[‘’]/g, "'")
    .replace(/[“”]/g, '"')
    .toLowerCase()
    .trim();
}

export function matchesSearchQuery(text: string, query: string): boolean {
  return normalizeSearchText(text).includes(normalizeSearchText(query));
}

/** Returns the first code point of the first and last words of `name`. */
export function getInitials(name: string): string {
  const [first = '', ...rest] = name
    .trim()
    .split(/\s+/)
    .map((word) => Array.from(word)[0]);
  return (first + (rest.at(-1) ?? '')).toUpperCase();
}
