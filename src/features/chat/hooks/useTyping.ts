import { omit } from 'es-toolkit';
import { useEffect, useRef, useState } from 'react';

import { useSendSocketEvent, useSocketEvent } from '../../../sync';

const TYPING_THROTTLE_MS = 3000;
const TYPING_TIMEOUT_MS = 5000;

/** Returns the ids of the users who are typing in the conversation, or in its thread `parentId`. */
export function useTypingUserIds(conversationId: string, parentId: string | null): string[] {
  const [expiryByUserId, setExpiryByUserId] = useState<Record<string, number>>({});

  useSocketEvent('typing', (event) => {
    if (event.conversationId !== conversationId || event.parentId !== parentId) return;
    const expiry = Date.now() + TYPING_TIMEOUT_MS;
    setExpiryByUserId((current) => ({ ...current, [event.userId]: expiry }));
  });

  useSocketEvent('message.new', ({ changeSet }) => {
    if (changeSet.scopeId !== conversationId) return;
    const senderIds = changeSet.items.flatMap((message) => message.senderId ?? []);
    setExpiryByUserId((current) => omit(current, senderIds));
  });

  const nextExpiry = Math.min(...Object.values(expiryByUserId));
  useEffect(() => {
    if (nextExpiry === Infinity) return;
    const removeExpired = (current: Record<string, number>) =>
      Object.fromEntries(Object.entries(current).filter(([, expiry]) => expiry > nextExpiry));
    const timer = setTimeout(() => setExpiryByUserId(removeExpired), nextExpiry - Date.now());
    return () => clearTimeout(timer);
  }, [nextExpiry]);

  return Object.keys(expiryByUserId);
}

interface TypingNotifier {
  notifyTyping: () => void;
  /** Lets the next keystroke notify at once, since a sent message clears the indicator. */
  resetThrottle: () => void;
}

export function useTypingNotifier(conversationId: string, parentId: string | null): TypingNotifier {
  const sendSocketEvent = useSendSocketEvent();
  const notifiedAtRef = useRef(0);
  return {
    notifyTyping() {
      if (Date.now() - notifiedAtRef.current < TYPING_THROTTLE_MS) return;
      notifiedAtRef.current = Date.now();
      sendSocketEvent({ type: 'typing', conversationId, parentId });
    },
    resetThrottle() {
      notifiedAtRef.current = 0;
    },
  };
}
