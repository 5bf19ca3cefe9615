import { convertToPlainText } from '../services/parseMessageText';
import { useMemberName } from './useMemberName';

/** Returns a function that turns a message's text into one plain line, with mentions by name. */
export function useMessagePreviewText(): (text: string) => string {
  const getName = useMemberName();
  return (text) => convertToPlainText(text, getName).replace(/\s+/g, ' ').trim();
}
