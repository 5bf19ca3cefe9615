import { partition, sortBy } from 'es-toolkit';

import type { Member } from '../../../api/generated';
import { matchesSearchQuery, normalizeSearchText } from '../../../utils/text';
import { canStartMention, CODE_PATTERN, type Mention } from './mentions';

const MAX_SUGGESTION_COUNT = 20;
const TEXT_AFTER_SIGN_PATTERN = /@([^@`]+)/;
/** What can follow a complete name. "@maya.design" and "@Mayan" do not name Maya. */
const NAME_END_PATTERN = /^(['’]s)?[.,:;!?)]*(\s|$)/;

/** Returns the members whose name contains `query`; those with a word that starts with it first. */
export function suggestMembers(members: Member[], query: string): Member[] {
  // A full name followed by a space is a completed mention.
  const matches = members.filter(
    ({ displayName }) => matchesSearchQuery(displayName, query) && query !== `${displayName} `,
  );
  const wordPrefix = ` ${normalizeSearchText(query)}`;
  return partition(matches, ({ displayName }) =>
    ` ${normalizeSearchText(displayName)}`.includes(wordPrefix),
  )
    .flat()
    .slice(0, MAX_SUGGESTION_COUNT);
}

/** Encodes each unambiguous "@name" that was typed or pasted rather than picked. */
export function encodeTypedMentions(text: string, members: Member[]): string {
  const pattern = new RegExp(`${CODE_PATTERN.source}|${TEXT_AFTER_SIGN_PATTERN.source}`, 'g');
  return text.replace(pattern, (match, _backticks, rest: string | undefined, index: number) => {
    if (rest === undefined || !canStartMention(text, index)) return match;
    const mention = findNamedMember(rest, members);
    return mention ? `<@${mention.userId}>${rest.slice(mention.label.length)}` : match;
  });
}

/** Returns the only member with the longest full or first name that starts `text`. */
function findNamedMember(text: string, members: Member[]): Mention | undefined {
  const mentions = members.flatMap(({ userId, displayName }) => {
    const label = matchFullName(text, displayName) ?? matchFirstName(text, displayName);
    return label ? { userId, label } : [];
  });
  const [longest, next] = sortBy(mentions, [({ label }) => -label.length]);
  return longest?.label === next?.label ? undefined : longest;
}

function matchFullName(text: string, displayName: string): string | undefined {
  // Chinese and Japanese put no space after a name.
  return text.startsWith(displayName) ? displayName : matchIgnoringCase(text, displayName);
}

function matchFirstName(text: string, displayName: string): string | undefined {
  const [firstName = ''] = displayName.split(' ');
  // A capitalized word after it, other than "I", can be the surname of someone else.
  const nextInitial = /^ (?!I\b)(.)/.exec(text.slice(firstName.length))?.[1] ?? '';
  if (nextInitial !== nextInitial.toLowerCase()) return undefined;
  return matchIgnoringCase(text, firstName);
}

function matchIgnoringCase(text: string, name: string): string | undefined {
  const label = text.slice(0, name.length);
  const isMatch =
    label.toLowerCase() === name.toLowerCase() && NAME_END_PATTERN.test(text.slice(name.length));
  return isMatch ? label : undefined;
}
