import { useMemo } from 'react';

import type { Message } from '../../api/generated';
import type { OutboxEntry } from '../outbox/Mutation';
import {
  applyPendingMessageMutations,
  type LocalMessage,
  UNSENT_SEQUENCE,
} from '../pending/pendingMessages';
import { isEntryUnapplied } from '../pending/PendingRows';
import { getScopeQueryKey } from '../queryKeys';
import type { MessageScopeState } from '../scopes/messageScope';
import { useOutboxEntries } from './useOutbox';
import { type LocalQueryResult, useScopeQuery } from './useScopeQuery';

export interface LocalMessageScope {
  /** Every message from `firstSequence` on, replies included; unsent ones last. */
  messages: LocalMessage[];
  firstSequence: number;
  hasOlder: boolean;
}

function useServerMessages(conversationId: string): LocalQueryResult<MessageScopeState> {
  return useScopeQuery(
    (workspaceId) => getScopeQueryKey(workspaceId, conversationId),
    (workspace) => workspace.messages.getReplica(conversationId),
  );
}

/** Includes tasks created from a message, which that message then references. */
function useMessageEntries(conversationId: string, revision = 0): OutboxEntry[] {
  return useOutboxEntries((entry) =>
    entry.mutation.type === 'task.create'
      ? Boolean(entry.mutation.values.sourceMessageId)
      : isEntryUnapplied(entry, conversationId, revision),
  );
}

export function useMessageScope(conversationId: string): LocalQueryResult<LocalMessageScope> {
  const { data: state, ...query } = useServerMessages(conversationId);
  const entries = useMessageEntries(conversationId, state?.revision);
  const data = useMemo(
    () =>
      state && {
        messages: applyPendingMessageMutations(state.items, entries),
        firstSequence: state.firstSequence,
        hasOlder: state.firstSequence > 1,
      },
    [state, entries],
  );
  return { ...query, data };
}

/** Applies queued changes to messages from a history, thread or pins query. Adds no rows. */
export function usePendingMessageChanges(
  conversationId: string,
  messages: Message[],
): LocalMessage[] {
  const { data: state } = useServerMessages(conversationId);
  const entries = useMessageEntries(conversationId, state?.revision);
  return useMemo(
    () =>
      applyPendingMessageMutations(messages, entries).filter(
        ({ sequence }) => sequence !== UNSENT_SEQUENCE,
      ),
    [messages, entries],
  );
}
