import { uniq } from 'es-toolkit';

import { normalizeSearchText } from '../../../utils/text';

/** A phrase in double quotes, or a word, as on the server. */
const TERM_PATTERN = /"([^"]+)"|([^\s"]+)/g;
const LINE_SEPARATOR = '·';
const MAX_LEADING_CHARACTER_COUNT = 28;
const MAX_EXCERPT_CHARACTER_COUNT = 240;

interface TextSegment {
  text: string;
  isMatch: boolean;
}

export function parseTerms(query: string): string[] {
  const matches = Array.from(normalizeSearchText(query).matchAll(TERM_PATTERN));
  return uniq(matches.flatMap(([, phrase, word]) => phrase?.trim() || word || []));
}

/** Splits `text` into matching and other segments, cropped to start near the first match. */
export function buildExcerptSegments(text: string, terms: string[]): TextSegment[] {
  const line = text
    .trim()
    .replace(/\s+/g, (whitespace) => (whitespace.includes('\n') ? ` ${LINE_SEPARATOR} ` : ' '));
  const characters = Array.from(line.normalize('NFC'));
  const matchFlags = findMatchFlags(characters, terms);
  const startIndex = findExcerptStart(characters, matchFlags.indexOf(true));
  const endIndex = startIndex + MAX_EXCERPT_CHARACTER_COUNT;

  const segments: TextSegment[] = [];
  function appendText(addedText: string, isMatch = false) {
    const lastSegment = segments.at(-1);
    if (lastSegment?.isMatch === isMatch) lastSegment.text += addedText;
    else segments.push({ text: addedText, isMatch });
  }

  if (startIndex > 0) appendText('…');
  characters
    .slice(startIndex, endIndex)
    .forEach((character, offset) => appendText(character, matchFlags[startIndex + offset]));
  if (endIndex < characters.length) appendText('…');
  return segments;
}

/** Returns whether each of `characters` is part of a match. */
function findMatchFlags(characters: string[], terms: string[]): boolean[] {
  // A character can normalize to several (ß to ss), so each offset maps back to its source.
  const parts = characters.map((character) =>
    character === ' ' ? ' ' : normalizeSearchText(character),
  );
  const sourceIndexes = parts.flatMap((part, index) => Array<number>(part.length).fill(index));
  const normalizedText = parts.join('');

  const matchFlags = characters.map(() => false);
  for (const term of terms) {
    let offset = normalizedText.indexOf(term);
    while (offset !== -1) {
      for (const index of sourceIndexes.slice(offset, offset + term.length))
        matchFlags[index] = true;
      offset = normalizedText.indexOf(term, offset + term.length);
    }
  }
  return matchFlags;
}

function findExcerptStart(characters: string[], firstMatchIndex: number): number {
  const earliestIndex = firstMatchIndex - MAX_LEADING_CHARACTER_COUNT;
  if (earliestIndex <= 0) return 0;
  // Starts at a word, unless the text has no space there, as in Chinese and Japanese.
  const index = earliestIndex + characters.slice(earliestIndex, firstMatchIndex).indexOf(' ') + 1;
  return characters[index] === LINE_SEPARATOR ? index + 1 : index;
}
