import { partition } from 'es-toolkit';

import type { Member } from '../../../api/generated';
import { matchesSearchQuery, normalizeSearchText } from '../../../utils/text';
import type { EditableText } from './mentions';

const MAX_SUGGESTION_COUNT = 20;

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

/** Adds a mention for each unambiguous "@Full Name" that was typed or pasted rather than picked. */
export function addTypedMentions(
  { text, mentions }: EditableText,
  members: Member[],
): EditableText {
  const namedMentions = members
    .filter(({ displayName }) => displayName !== '' && text.includes(`@${displayName}`))
    .map(({ userId, displayName }) => ({ userId, label: displayName }));
  const allMentions = [...mentions, ...namedMentions];
  const typedMentions = namedMentions.filter((mention) =>
    allMentions.every((other) => other === mention || other.label !== mention.label),
  );
  return { text, mentions: [...mentions, ...typedMentions] };
}
