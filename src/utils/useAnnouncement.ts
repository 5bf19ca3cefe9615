import { useEffect } from 'react';
import { AccessibilityInfo } from 'react-native';

/**
 * Has the screen reader speak `message` whenever it changes; iOS has no live regions.
 * From iOS 17, a move of the focus does not interrupt a message whose `priority` is high.
 */
export function useAnnouncement(
  message: string | null | undefined,
  priority: 'default' | 'high' = 'default',
): void {
  useEffect(() => {
    if (!message) return;
    AccessibilityInfo.announceForAccessibilityWithOptions(message, { queue: true, priority });
  }, [message, priority]);
}
