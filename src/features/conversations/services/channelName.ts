/** Applies the server's normalization while the user types: `#Design Review` is `design-review`. */
export function normalizeChannelName(text: string): string {
  return text
    .replace(/^[\s#]+/, '')
    .replace(/-?\s+/g, '-')
    .toLowerCase();
}
