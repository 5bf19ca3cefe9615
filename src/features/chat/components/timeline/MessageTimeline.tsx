import { difference } from 'es-toolkit';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { EmptyView } from '../../../../components/EmptyView';
import { Skeleton } from '../../../../components/Skeleton';
import type { LocalMessage, LocalMessageScope } from '../../../../sync';
import type { ReadTarget } from '../../hooks/useMarkAsRead';
import { useTimeline } from '../../hooks/useTimeline';
import { getLastSequence, isUnsent } from '../../services/messageRules';
import { buildTimelineRows, findInitialIndex } from '../../services/timelineRows';
import { isUnread, type UnreadRange } from '../../services/unreadRange';
import { EmptyTimeline } from './EmptyTimeline';
import { MessageList } from './MessageList';

interface MessageTimelineProps extends ReadTarget {
  scope: LocalMessageScope;
  /** Listed above the first reply of a thread. */
  root: LocalMessage | undefined;
  /** The message to open at. */
  target: LocalMessage | undefined;
  highlightedId: string | undefined;
  unreadRange: UnreadRange | null;
  /** Opening a thread removes its mark for unread replies. */
  openedThreadIds: string[];
}

export function MessageTimeline({
  scope,
  root,
  target,
  highlightedId,
  unreadRange,
  openedThreadIds,
  ...readTarget
}: MessageTimelineProps): ReactNode {
  const { t } = useTranslation('chat');
  const { conversation, parentId } = readTarget;
  const isThread = parentId !== null;
  const [isReset, setIsReset] = useState(false);
  const timeline = useTimeline({
    conversationId: conversation.id,
    parentId,
    scope,
    initialSequence: target?.sequence ?? unreadRange?.firstSequence,
  });
  const { messages, hasOlder } = timeline;

  const unreadIndex = messages.findIndex((message) => isUnread(message, unreadRange));
  const unreadParentIds = scope.messages
    .filter((message) => isUnread(message, unreadRange))
    .map((message) => message.parentId);
  const rows = buildTimelineRows(root && !hasOlder ? [root, ...messages] : messages, {
    parentId,
    hasOlder,
    pageStartIds: timeline.pageStartIds,
    // The first loaded message may not be the first unread one, and a root has its own divider.
    firstUnreadId: unreadIndex === 0 && (hasOlder || root) ? undefined : messages[unreadIndex]?.id,
    unreadParentIds: new Set(difference(unreadParentIds, openedThreadIds)),
  });
  const scopedMessages = scope.messages.filter((message) => message.parentId === parentId);

  function resetToLatest() {
    timeline.resetToLatest();
    setIsReset(true);
  }

  if (timeline.isLoading && timeline.hasError) {
    return (
      <EmptyView
        size="small"
        illustration="error"
        title={t('timeline.loadFailed')}
        action={{ label: t('retry'), onPress: timeline.loadOlder }}
        secondaryAction={{ label: t('timeline.jumpToLatest'), onPress: resetToLatest }}
      />
    );
  }
  if (timeline.isLoading) return <Skeleton />;
  if (rows.length === 0 && !hasOlder) return <EmptyTimeline isThread={isThread} />;
  return (
    <MessageList
      // None of the rows survive a reset, so a new list opens at the end.
      key={String(isReset)}
      rows={rows}
      timeline={timeline}
      initialIndex={isReset ? undefined : findInitialIndex(rows, target?.id)}
      highlightedId={highlightedId}
      readTarget={readTarget}
      lastSequence={getLastSequence(isThread ? scopedMessages : scope.messages)}
      lastUnsentId={scopedMessages.findLast(isUnsent)?.id}
      onResetToLatest={resetToLatest}
    />
  );
}
