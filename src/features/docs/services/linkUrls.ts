const ALLOWED_URL_PATTERN = /^(https?:\/\/|mailto:|crewfox:\/\/)\S/i;
const EMAIL_PATTERN = /^[^\s@:/]+@[^\s@:/]+\.[^\s@:/]+$/;
const HOST_AND_PATH_PATTERN = /^[^\s:/.]+(\.[^\s:/.]+)+(:\d+)?([/?#]\S*)?$/;

/** Mirrors the server's rule, so that the editor never holds a link that a save would refuse. */
export function isAllowedLinkUrl(url: string): boolean {
  return ALLOWED_URL_PATTERN.test(url);
}

/** Completes an address typed without its scheme. Returns null when `text` is not an address. */
export function normalizeLinkUrl(text: string): string | null {
  const address = text.trim();
  if (isAllowedLinkUrl(address)) return address;
  if (EMAIL_PATTERN.test(address)) return `mailto:${address}`;
  if (HOST_AND_PATH_PATTERN.test(address)) return `https://${address}`;
  return null;
}
