import { useIsFocused } from '@react-navigation/native';
import { useEffect, useEffectEvent, useRef, useSyncExternalStore } from 'react';
import { AppState } from 'react-native';

import type { Conversation } from '../../../api/generated';
import { useWorkspaceList } from '../../../contexts/WorkspaceContext';
import { useOutbox } from '../../../sync';

/** Scrolling through unread messages sends one `read` event for each pause, not for each row. */
const READ_DEBOUNCE_MS = 300;

function subscribeToAppState(onChange: () => void) {
  const subscription = AppState.addEventListener('change', onChange);
  return () => subscription.remove();
}

export interface ReadTarget {
  conversation: Conversation;
  parentId: string | null;
  /** True while another view of the same screen hides the list. */
  isCovered: boolean;
}

/** Marks messages up to `visibleSequence` as read while the screen is focused and the app active. */
export function useMarkAsRead(
  { conversation, parentId, isCovered }: ReadTarget,
  visibleSequence: number,
): void {
  const { enqueue } = useOutbox();
  const { data: notifications = [] } = useWorkspaceList('notifications');
  const isFocused = useIsFocused();
  const appState = useSyncExternalStore(subscribeToAppState, () => AppState.currentState);
  // Reading a thread does not advance `lastReadSequence`, so that alone cannot prevent a repeat.
  const markedSequenceRef = useRef(0);
  const isVisible = isFocused && appState === 'active' && !isCovered;
  // A reply's notification outlasts reading the conversation, until the thread itself is read.
  const hasThreadNotification =
    parentId !== null && notifications.some((item) => !item.isRead && item.parentId === parentId);
  const hasVisibleUnread =
    isVisible && (visibleSequence > conversation.lastReadSequence || hasThreadNotification);

  const markAsRead = useEffectEvent((sequence: number) => {
    if (sequence <= markedSequenceRef.current) return;
    markedSequenceRef.current = sequence;
    const { id } = conversation;
    enqueue({ type: 'conversation.read', scopeId: id, targetId: id, sequence, parentId });
  });

  useEffect(() => {
    if (!hasVisibleUnread) return;
    const timer = setTimeout(() => markAsRead(visibleSequence), READ_DEBOUNCE_MS);
    return () => clearTimeout(timer);
  }, [hasVisibleUnread, visibleSequence]);
}
