/** Applies the server's normalization while the user types: `#Design Review` is `design-review`. */
export function normalizeChannelName(text: string): string {
  return text
    .replace(/^[\s#]+/, '')
    .replace(/-?\s+/g, '-')
    .toLowerCase();
}

/** Removes the hyphen that a final space became, such as the one after a keyboard suggestion. */
export function trimChannelName(name: string): string {
  return name.replace(/([^-])-$/, '$1');
}
