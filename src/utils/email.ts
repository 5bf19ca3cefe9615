export function normalizeEmail(text: string): string {
  return text.trim().toLowerCase();
}

/** Catches typing mistakes early; the server validates the address in full. */
export function isEmailAddress(text: string): boolean {
  return /^[^\s@]+@[^\s@.]+(\.[^\s@.]+)+$/.test(text.trim());
}
