import { escapeRegExp, sortBy } from 'es-toolkit';

export const MENTION_PATTERN = /<@([0-9a-f-]{36})>/;
export const ENCODED_MENTION_LENGTH = 39;

const MAX_QUERY_LENGTH = 40;
/** Code spans and fences, in which "@name" is literal text. */
export const CODE_PATTERN = /(`+)[^]*?\1/;

/** A member whose `label` follows an "@" in the composer's text. */
export interface Mention {
  userId: string;
  label: string;
}

export interface EditableText {
  text: string;
  mentions: Mention[];
}

/** The "@query" that ends at the caret, as the range `[start, end)` of the text. */
interface MentionQuery {
  start: number;
  end: number;
  query: string;
}

export function findMentionQuery(text: string, caretIndex: number): MentionQuery | null {
  // An "@" after an ASCII letter or digit belongs to an e-mail address.
  const query = /(?:^|[^\w@/])@((?:[^\s@][^\n@]*)?)$/.exec(text.slice(0, caretIndex))?.[1];
  if (query === undefined || query.length > MAX_QUERY_LENGTH) return null;
  return { start: caretIndex - query.length - 1, end: caretIndex, query };
}

/** Returns the mention of `userId`, with a numbered label when another member has the same name. */
export function createMention(mentions: Mention[], userId: string, name: string): Mention {
  const existingMention = mentions.find((mention) => mention.userId === userId);
  if (existingMention) return existingMention;
  const usedLabels = new Set(mentions.map((mention) => mention.label));
  let label = name;
  for (let suffix = 2; usedLabels.has(label); suffix += 1) label = `${name} (${suffix})`;
  return { userId, label };
}

/** Whether the "@" at `index` can start a mention, unlike one in an e-mail or web address. */
export function canStartMention(text: string, index: number): boolean {
  return !/[\w@/]/.test(text.charAt(index - 1));
}

/** Replaces each "@label" of `mentions` with the `<@userId>` form that the server stores. */
export function encodeMentions({ text, mentions }: EditableText): string {
  if (mentions.length === 0) return text;
  const userIdsByLabel = new Map(mentions.map(({ label, userId }) => [label, userId]));
  const labelsByLength = sortBy(mentions, [({ label }) => -label.length]).map(({ label }) =>
    escapeRegExp(label),
  );
  const pattern = new RegExp(`${CODE_PATTERN.source}|@(${labelsByLength.join('|')})(?!\\w)`, 'g');
  return text.replace(pattern, (match, _backticks, label: string | undefined, index: number) => {
    const userId = label && userIdsByLabel.get(label);
    return userId && canStartMention(text, index) ? `<@${userId}>` : match;
  });
}

/** The inverse of `encodeMentions`. */
export function decodeMentions(
  encodedText: string,
  getName: (userId: string) => string,
): EditableText {
  const mentions: Mention[] = [];
  const text = encodedText.replace(new RegExp(MENTION_PATTERN, 'g'), (_match, userId: string) => {
    const mention = createMention(mentions, userId, getName(userId));
    if (!mentions.includes(mention)) mentions.push(mention);
    return `@${mention.label}`;
  });
  return { text, mentions };
}
