import { FlashList, type FlashListRef, type ViewToken } from '@shopify/flash-list';
import { useEffect, useEffectEvent, useRef, useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { useFollowEnd } from '../../hooks/useFollowEnd';
import { useMarkAsRead, type ReadTarget } from '../../hooks/useMarkAsRead';
import type { Timeline } from '../../hooks/useTimeline';
import { useTimelinePaging } from '../../hooks/useTimelinePaging';
import type { TimelineRow } from '../../services/timelineRows';
import { JumpToLatestButton } from './JumpToLatestButton';
import { ConversationStart, PagingIndicator } from './PagingIndicator';
import { TimelineItem } from './TimelineItem';

/** A new row scrolls into view within this distance of the end, as a fraction of the height. */
const AUTOSCROLL_THRESHOLD = 0.15;
const FAR_ROW_COUNT = 3;
/** The default of 250 ms reports no row during a fling, which would delay paging. */
const VIEWABILITY_CONFIG = { minimumViewTime: 0 };

interface MessageListProps {
  rows: TimelineRow[];
  timeline: Timeline;
  /** The row to open at. Undefined opens at the end. */
  initialIndex: number | undefined;
  highlightedId: string | undefined;
  readTarget: ReadTarget;
  /** What counts as read once the last row is visible; it may belong to an unlisted reply. */
  lastSequence: number;
  /** The list jumps to its end when the user sends a message, which changes this id. */
  lastUnsentId: string | undefined;
  onResetToLatest: () => void;
}

export function MessageList(props: MessageListProps): ReactNode {
  const { rows, timeline, highlightedId, lastSequence, lastUnsentId } = props;
  const { hasOlder, hasNewer, hasError } = timeline;
  const { conversation, parentId } = props.readTarget;
  const isThread = parentId !== null;
  const listRef = useRef<FlashListRef<TimelineRow>>(null);
  const followEndHandlers = useFollowEnd(listRef, {
    startsAtEnd: props.initialIndex === undefined,
    hasNewer,
  });
  // Ids rather than indexes, which a prepended page shifts.
  const [visibleIds, setVisibleIds] = useState(new Set<string>());

  const isRowVisible = (row: TimelineRow) => visibleIds.has(row.message.id);
  const lastVisibleIndex = rows.findLastIndex(isRowVisible);
  const lastVisibleRow = rows[lastVisibleIndex];
  const rowCountAbove = lastVisibleRow ? rows.findIndex(isRowVisible) : rows.length;
  const rowCountBelow = rows.length - 1 - lastVisibleIndex;
  useTimelinePaging(timeline, rowCountAbove, rowCountBelow);

  const isFarFromEnd = lastVisibleRow !== undefined && rowCountBelow >= FAR_ROW_COUNT;
  const isEndVisible = rowCountBelow === 0 && !hasNewer;
  const visibleSequence = Math.min(lastVisibleRow?.message.sequence ?? 0, lastSequence);
  useMarkAsRead(props.readTarget, isEndVisible ? lastSequence : visibleSequence);

  function jumpToLatest() {
    if (hasNewer) props.onResetToLatest();
    else listRef.current?.scrollToEnd({ animated: false });
  }

  const [initialUnsentId] = useState(lastUnsentId);
  const handleOwnMessage = useEffectEvent(jumpToLatest);
  useEffect(() => {
    if (lastUnsentId && lastUnsentId !== initialUnsentId) handleOwnMessage();
  }, [lastUnsentId, initialUnsentId]);

  function handleViewableItemsChange({
    viewableItems,
  }: {
    viewableItems: ViewToken<TimelineRow>[];
  }) {
    setVisibleIds(new Set(viewableItems.map((token) => token.key)));
  }

  const startMarker = timeline.hasHistoryPages && !isThread ? <ConversationStart /> : null;
  return (
    <View style={styles.container}>
      <FlashList
        ref={listRef}
        {...followEndHandlers}
        testID="message-list"
        data={rows}
        keyExtractor={(row) => row.message.id}
        renderItem={({ item }) => (
          <TimelineItem {...item} isHighlighted={item.message.id === highlightedId} />
        )}
        initialScrollIndex={props.initialIndex ?? Math.max(rows.length - 1, 0)}
        maintainVisibleContentPosition={{
          // A short conversation rests on the composer; a thread starts at the top, with its root.
          startRenderingFromBottom: !isThread,
          // Following the end of a detached history would load every newer page in turn.
          autoscrollToBottomThreshold: hasNewer ? undefined : AUTOSCROLL_THRESHOLD,
          animateAutoScrollToBottom: false,
        }}
        ListHeaderComponent={
          hasOlder ? (
            <PagingIndicator hasError={hasError} onRetry={timeline.loadOlder} />
          ) : (
            startMarker
          )
        }
        ListFooterComponent={
          hasNewer ? <PagingIndicator hasError={hasError} onRetry={timeline.loadNewer} /> : null
        }
        viewabilityConfig={VIEWABILITY_CONFIG}
        onViewableItemsChanged={handleViewableItemsChange}
        keyboardShouldPersistTaps="handled"
        keyboardDismissMode="interactive"
      />
      {(isFarFromEnd || hasNewer) && (
        <JumpToLatestButton
          unreadCount={isThread ? 0 : conversation.unreadCount}
          onPress={jumpToLatest}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  container: { flex: 1 },
});
