/** Zero-width and direction marks, which an address copied from a contact or a web page can have. */
const INVISIBLE_CHARACTER_PATTERN = /[\u200b-\u200f\u202a-\u202e\u2060-\u2069]/g;

export function normalizeEmail(text: string): string {
  return text
    .normalize('NFKC')
    .replace(INVISIBLE_CHARACTER_PATTERN, '')
    .trim()
    .toLowerCase()
    .replace(/^mailto:/, '');
}

/** Catches typing mistakes early; the server validates the address in full. */
export function isEmailAddress(text: string): boolean {
  return /^[^\s@"(),:;<>]+@[^\s@"(),:;<>.]+(\.[^\s@"(),:;<>.]+)+$/.test(normalizeEmail(text));
}
