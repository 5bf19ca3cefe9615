import { deburr } from 'es-toolkit';

/** Counts as the server does: `'🎉'.length` is 2, but it is one code point. */
export function countCodePoints(text: string): number {
  return Array.from(text).length;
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
