import { partition, uniqBy } from 'es-toolkit';

import type { Member } from '../../../api/generated';
import { matchesSearchQuery, normalizeSearchText } from '../../../utils/text';
import type { EditableText, Mention } from './mentions';

const MAX_SUGGESTION_COUNT = 20;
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

/** Adds a mention for each unambiguous "@name" that was typed or pasted rather than picked. */
export function addTypedMentions(
  { text, mentions }: EditableText,
  members: Member[],
): EditableText {
  const namedMentions = text
    .split('@')
    .slice(1)
    .flatMap((textAfterSign) => findNamedMembers(textAfterSign, members));
  const allMentions = [...mentions, ...namedMentions];
  const typedMentions = namedMentions.filter(({ userId, label }) =>
    allMentions.every((other) => other.userId === userId || other.label !== label),
  );
  return { text, mentions: uniqBy([...mentions, ...typedMentions], ({ label }) => label) };
}

/** Returns the members whose full or first name starts `text`, labelled as they were typed. */
function findNamedMembers(text: string, members: Member[]): Mention[] {
  return members.flatMap(({ userId, displayName }) => {
    const label = matchFullName(text, displayName) ?? matchFirstName(text, displayName);
    return label ? { userId, label } : [];
  });
}

function matchFullName(text: string, displayName: string): string | undefined {
  // Chinese and Japanese put no space after a name.
  return text.startsWith(displayName) ? displayName : matchIgnoringCase(text, displayName);
}

function matchFirstName(text: string, displayName: string): string | undefined {
  const [firstName = ''] = displayName.split(' ');
  // A capitalized word after it can be the surname of someone else.
  const nextCharacters = text.slice(firstName.length, firstName.length + 2);
  if (nextCharacters !== nextCharacters.toLowerCase()) return undefined;
  return matchIgnoringCase(text, firstName);
}

function matchIgnoringCase(text: string, name: string): string | undefined {
  const label = text.slice(0, name.length);
  const isMatch =
    label.toLowerCase() === name.toLowerCase() && NAME_END_PATTERN.test(text.slice(name.length));
  return isMatch ? label : undefined;
}
