import { isAllowedLinkUrl } from '../../../utils/links';

const EMAIL_PATTERN = /^[^\s@:/]+@[^\s@:/]+\.[^\s@:/]+$/;
const HOST_AND_PATH_PATTERN = /^[^\s:/.]+(\.[^\s:/.]+)+(:\d+)?([/?#]\S*)?$/;

/** Completes an address typed without its scheme. Returns null when `text` is not an address. */
export function normalizeLinkUrl(text: string): string | null {
  const address = text.trim();
  if (isAllowedLinkUrl(address)) return address;
  if (EMAIL_PATTERN.test(address)) return `mailto:${address}`;
  if (HOST_AND_PATH_PATTERN.test(address)) return `https://${address}`;
  return null;
}
