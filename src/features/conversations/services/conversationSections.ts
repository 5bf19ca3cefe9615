import { groupBy, orderBy } from 'es-toolkit';

import type { Conversation, ConversationKind } from '../../../api/generated';
import { getBadgeCount } from './unread';

const DEFAULT_CHANNEL_NAME = 'general';

export interface ConversationSection {
  key: ConversationKind;
  data: Conversation[];
}

/** Unjoined channels are left to the channel browser, and archived projects to the Projects tab. */
function isListed(conversation: Conversation): boolean {
  return conversation.kind === 'project'
    ? conversation.permissions.canPost || getBadgeCount(conversation) > 0
    : conversation.isMember;
}

/** Channels keep the server's alphabetical order after #general. The others sort by recency. */
function getSortKey({ kind, name, lastMessageAt }: Conversation): boolean | string {
  return kind === 'channel' ? name === DEFAULT_CHANNEL_NAME : (lastMessageAt ?? '');
}

export function buildConversationSections(
  conversations: Conversation[],
  canUseChannels: boolean,
): ConversationSection[] {
  const kinds: ConversationKind[] = canUseChannels ? ['channel', 'project', 'direct'] : ['project'];
  const conversationsByKind = groupBy(conversations.filter(isListed), ({ kind }) => kind);
  return kinds.map((kind) => ({
    key: kind,
    data: orderBy(conversationsByKind[kind] ?? [], [getSortKey], ['desc']),
  }));
}
