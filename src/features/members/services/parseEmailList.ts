import { uniq } from 'es-toolkit';

import { normalizeEmail } from '../../../utils/email';

// Mail clients copy an address as `Ana Lima <ana@example.com>` or `"Lima, Ana" <ana@example.com>`.
const QUOTED_NAME_PATTERN = /"[^"]*"(?=\s*<)/g;
const NAMED_ADDRESS_PATTERN = /(?:^|[\s,;])[^,;<>@\n]*<([^<>]*)>/g;

/** Splits `text` at commas, semicolons, quotes and whitespace. Entries are not validated. */
export function parseEmailList(text: string): string[] {
  const entries = text
    .normalize('NFKC')
    .replace(QUOTED_NAME_PATTERN, '')
    .replace(NAMED_ADDRESS_PATTERN, ' $1')
    .split(/[\s,、،;"]+/);
  return uniq(entries.map(normalizeEmail).filter(Boolean));
}
