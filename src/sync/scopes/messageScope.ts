import type { InfiniteData } from '@tanstack/react-query';

import { listMessages, type Message, type MessageChangeSet } from '../../api/generated';
import { getLastMessageSummary, updateListedConversation } from '../lists/conversationList';
import { getMessageQueryKey } from '../queryKeys';
import { updateQueryData } from '../updateQueryData';
import { mergeRows } from './mergeRows';
import type { ScopeDefinition } from './ScopeDefinition';

const STORED_MESSAGE_COUNT = 200;

export interface MessageScopeState {
  revision: number;
  /** Every message from `firstSequence` on, in sequence order. */
  items: Message[];
  firstSequence: number;
}

interface MessagePage {
  items: Message[];
}

type MessageQueryData = Message | MessagePage | InfiniteData<MessagePage>;

function createState(revision: number, items: Message[]): MessageScopeState {
  return { revision, items, firstSequence: items[0]?.sequence ?? 1 };
}

function compareSequence(first: Message, second: Message): number {
  return first.sequence - second.sequence;
}

function replaceMessages(data: MessageQueryData, changedMessages: Message[]): MessageQueryData {
  const changedById = new Map(changedMessages.map((message) => [message.id, message]));
  const replaceMessage = (message: Message): Message => changedById.get(message.id) ?? message;
  const replacePage = (page: MessagePage): MessagePage => ({
    ...page,
    items: page.items.map(replaceMessage),
  });
  if ('pages' in data) {
    return { ...data, pages: data.pages.map(replacePage) };
  }
  return 'items' in data ? replacePage(data) : replaceMessage(data);
}

export const messageScope: ScopeDefinition<MessageScopeState, MessageChangeSet> = {
  async fetchChangeSet(conversationId, sinceRevision, signal) {
    const response = await listMessages({ query: { conversationId, sinceRevision }, signal });
    return response.data;
  },

  mergeChangeSet(state, { revision, items, isSnapshot }) {
    if (!state || isSnapshot) {
      return createState(revision, [...items].sort(compareSequence));
    }
    // Inserting an older message would hide the gap between it and the latest ones.
    const recentItems = items.filter(({ sequence }) => sequence >= state.firstSequence);
    return { ...state, revision, items: mergeRows(state.items, recentItems).sort(compareSequence) };
  },

  // Memory is not trimmed: that would open a gap after the history that a screen has loaded.
  trimForStorage(state) {
    return createState(state.revision, state.items.slice(-STORED_MESSAGE_COUNT));
  },

  updateRelatedQueries(queryClient, workspaceId, state, { scopeId, items, isSnapshot }) {
    updateListedConversation(queryClient, workspaceId, scopeId, getLastMessageSummary(state.items));
    if (isSnapshot) {
      void queryClient.resetQueries({ queryKey: getMessageQueryKey(scopeId) });
    } else {
      updateQueryData<MessageQueryData>(queryClient, getMessageQueryKey(scopeId), (data) =>
        replaceMessages(data, items),
      );
    }
  },
};
