import { orderBy, partition } from 'es-toolkit';

import type { Attachment, Member, Message, Project, Task } from '../../../api/generated';
import type { CachedRows, LocalPageContent } from '../../../sync';
import { normalizeSearchText } from '../../../utils/text';
import { extractPageText } from '../../../utils/pageText';
import { MENTION_PATTERN } from '../../chat/services/mentions';
import type { SearchMatch } from './results';

/** As on the server, an excerpt is first cut to this many characters around its first match. */
const EXCERPT_RADIUS = 400;

interface IndexEntry {
  match: SearchMatch;
  normalizedTitle: string;
  normalizedBody: string;
}

interface IndexSources extends CachedRows {
  projects: Project[];
  members: Member[];
}

/** Normalizes the cached rows once, so that a keystroke only compares strings. Newest first. */
export function buildCacheIndex(sources: IndexSources): IndexEntry[] {
  const matches = [
    ...sources.projects.map(convertProject),
    ...sources.tasks.flatMap(convertTask),
    ...sources.messages.flatMap(convertMessage),
    ...sources.pages.map(convertPage),
    ...sources.members.map(convertMember),
  ];
  const mentionPattern = new RegExp(MENTION_PATTERN, 'g');
  return orderBy(matches, [({ timestamp }) => timestamp ?? ''], ['desc']).map((match) => ({
    match,
    normalizedTitle: normalizeSearchText(match.title ?? ''),
    normalizedBody: normalizeSearchText((match.excerpt ?? '').replace(mentionPattern, ' ')),
  }));
}

/** Returns the entries that contain every term, those with all terms in their title first. */
export function searchCacheIndex(index: IndexEntry[], terms: string[]): SearchMatch[] {
  const entries = index.filter(({ normalizedTitle, normalizedBody }) =>
    terms.every((term) => normalizedTitle.includes(term) || normalizedBody.includes(term)),
  );
  return partition(entries, (entry) => terms.every((term) => entry.normalizedTitle.includes(term)))
    .flat()
    .map((entry) => cropExcerpt(entry, terms));
}

function cropExcerpt({ match, normalizedBody }: IndexEntry, terms: string[]): SearchMatch {
  // Cropping a message could cut a mention or a formatting delimiter.
  if (match.type === 'message') return match;
  const offsets = terms.map((term) => normalizedBody.indexOf(term)).filter((offset) => offset >= 0);
  const start = offsets.length > 0 ? Math.max(Math.min(...offsets) - EXCERPT_RADIUS, 0) : 0;
  return { ...match, excerpt: match.excerpt?.slice(start, start + 2 * EXCERPT_RADIUS) };
}

function convertProject({ id, name, description, updatedAt }: Project): SearchMatch {
  return {
    type: 'project',
    id,
    projectId: id,
    title: name,
    excerpt: description,
    timestamp: updatedAt,
  };
}

function convertTask({
  id,
  projectId,
  title,
  description,
  updatedAt,
  attachments,
}: Task): SearchMatch[] {
  const location = { projectId, taskId: id };
  return [
    { ...location, type: 'task', id, title, excerpt: description, timestamp: updatedAt },
    ...convertAttachments(attachments, location),
  ];
}

function convertMessage(message: Message): SearchMatch[] {
  const { id, conversationId, parentId, senderId, text, sentAt } = message;
  const location = { conversationId, parentId, messageId: id };
  return [
    {
      ...location,
      type: 'message',
      id,
      messageKind: message.kind,
      senderId,
      excerpt: text,
      timestamp: sentAt,
    },
    ...convertAttachments(message.attachments, location),
  ];
}

function convertAttachments(
  attachments: Attachment[],
  location: Partial<SearchMatch>,
): SearchMatch[] {
  return attachments.map(({ id, name, uploadedAt }) => ({
    ...location,
    type: 'file',
    id,
    title: name,
    timestamp: uploadedAt,
  }));
}

function convertPage({
  id,
  spaceId,
  title,
  contentJson,
  updatedAt,
}: LocalPageContent): SearchMatch {
  const excerpt = extractPageText(contentJson);
  return { type: 'page', id, spaceId, pageId: id, title, excerpt, timestamp: updatedAt };
}

function convertMember({ userId, displayName, email }: Member): SearchMatch {
  return { type: 'member', id: userId, title: displayName, excerpt: email ?? '' };
}
