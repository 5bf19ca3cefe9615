import { useEffect, useState } from 'react';

const HIGHLIGHT_DURATION_MS = 4000;

/** Returns `messageId` for HIGHLIGHT_DURATION_MS after it changes, and then undefined. */
export function useHighlightedId(messageId: string | undefined): string | undefined {
  const [expiredId, setExpiredId] = useState<string>();

  useEffect(() => {
    if (!messageId) return;
    const timer = setTimeout(() => setExpiredId(messageId), HIGHLIGHT_DURATION_MS);
    return () => clearTimeout(timer);
  }, [messageId]);

  return messageId === expiredId ? undefined : messageId;
}
