import { Lexer, Marked, type MarkedToken, type Token, type TokenizerExtension } from 'marked';

import { i18n } from '../../../i18n';
import { isAllowedLinkUrl, parseLink } from '../../../utils/links';
import { MENTION_PATTERN } from './mentions';

export interface SpanStyle {
  isBold?: boolean;
  isItalic?: boolean;
  isStruck?: boolean;
}

export type TextSpan = SpanStyle &
  (
    | { kind: 'text' | 'code'; text: string }
    | { kind: 'link'; text: string; url: string }
    | { kind: 'mention'; userId: string }
  );

export type TextBlock = { kind: 'paragraph'; spans: TextSpan[] } | { kind: 'code'; text: string };

const APP_LINK_PATTERN = /crewfox:\/\/[\w/?=&-]*\w/;
const MULTIPLICATION_PATTERN = /[a-zA-Z\d]\*(?=[a-zA-Z\d])/;
const DELIMITER_PATTERN = /[*_~]/g;
/** marked recurses once for each nested emphasis, and 2,000 levels overflow the stack. */
const MAX_DELIMITER_COUNT = 400;
const CODE_FENCE_PATTERN = /(?:^|\n)```[\w+-]*\n([^]*?)\n```(?:\n|$)/;

/** Returns an inline extension whose token has the first capture group of `pattern` as `value`. */
function createExtension(name: string, pattern: RegExp): TokenizerExtension {
  const anchoredPattern = new RegExp(`^${pattern.source}`);
  return {
    name,
    level: 'inline',
    start: (source) => source.search(pattern),
    tokenizer(source) {
      const match = anchoredPattern.exec(source);
      return match ? { type: name, raw: match[0], value: match[1] } : undefined;
    },
  };
}

const { defaults: lexerOptions } = new Marked({
  extensions: [
    createExtension('mention', MENTION_PATTERN),
    createExtension('appLink', APP_LINK_PATTERN),
    createExtension('multiplication', MULTIPLICATION_PATTERN),
  ],
  // HTML is ordinary text in a message.
  tokenizer: { tag: () => undefined },
});

/** An app link's address consists of ids, so its text names the kind of target instead. */
function describeAppLink(url: string): string {
  const type = parseLink(url)?.type;
  const hasLabel =
    type === 'project' || type === 'task' || type === 'conversation' || type === 'page';
  return i18n.t(`chat:appLinks.${hasLabel ? type : 'other'}`);
}

function convertTokens(tokens: Token[], style: SpanStyle): TextSpan[] {
  return tokens.flatMap((token): TextSpan[] => {
    if (token.type === 'mention') {
      return [{ ...style, kind: 'mention', userId: String(token.value) }];
    }
    if (token.type === 'appLink') {
      return [{ ...style, kind: 'link', text: describeAppLink(token.raw), url: token.raw }];
    }
    return convertMarkdownToken(token as MarkedToken, style);
  });
}

function convertMarkdownToken(token: MarkedToken, style: SpanStyle): TextSpan[] {
  if (token.type === 'link' && isAllowedLinkUrl(token.href)) {
    return [{ ...style, kind: 'link', text: token.text || token.href, url: token.href }];
  }
  if (token.type === 'codespan') {
    return [{ ...style, kind: 'code', text: token.text }];
  }
  if (token.type === 'em') {
    return convertTokens(token.tokens, { ...style, isItalic: true });
  }
  // Double underscores usually belong to an identifier, and a single tilde means "about".
  if (token.type === 'strong' && token.raw.startsWith('**')) {
    return convertTokens(token.tokens, { ...style, isBold: true });
  }
  if (token.type === 'del' && token.raw.startsWith('~~')) {
    return convertTokens(token.tokens, { ...style, isStruck: true });
  }
  return [{ ...style, kind: 'text', text: token.raw }];
}

function parseSpans(text: string): TextSpan[] {
  const delimiterCount = text.match(DELIMITER_PATTERN)?.length ?? 0;
  if (delimiterCount > MAX_DELIMITER_COUNT) return [{ kind: 'text', text }];
  return convertTokens(Lexer.lexInline(text, lexerOptions), {});
}

/**
 * Splits `text` into fenced code blocks and paragraphs of styled spans. Only inline Markdown is
 * interpreted, so headings, list markers, backslashes and white space stay as typed.
 */
export function parseMessageText(text: string): TextBlock[] {
  // `split` puts the captured code of each fence at the odd indexes.
  return text.split(CODE_FENCE_PATTERN).flatMap((part, index): TextBlock[] => {
    if (index % 2 === 1) return [{ kind: 'code', text: part }];
    if (part === '') return [];
    return [{ kind: 'paragraph', spans: parseSpans(part) }];
  });
}

/** Returns `text` without formatting marks, with each mention as "@name". */
export function convertToPlainText(text: string, getName: (userId: string) => string): string {
  const convertSpan = (span: TextSpan) =>
    span.kind === 'mention' ? `@${getName(span.userId)}` : span.text;
  return parseMessageText(text)
    .map((block) => (block.kind === 'code' ? block.text : block.spans.map(convertSpan).join('')))
    .join('\n');
}

export function listLinks(text: string): { text: string; url: string }[] {
  return parseMessageText(text)
    .flatMap((block) => (block.kind === 'paragraph' ? block.spans : []))
    .filter((span) => span.kind === 'link');
}
