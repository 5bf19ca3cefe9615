import { FlashList, type FlashListProps, type FlashListRef } from '@shopify/flash-list';
import { isEqual } from 'es-toolkit';
import { useRef, useState, type ReactElement, type ReactNode, type RefObject } from 'react';
import { StyleSheet, View, type ViewProps } from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';
import { useStore } from 'zustand';

import { useRequiredContext } from '../../utils/useRequiredContext';
import { LIST_OVERRIDES } from '../listOverrides';
import { DragContext } from './DragContext';
import { DropListCell, DropSlotContext, ITEM_GAP } from './DropListCell';
import { DropPlaceholder } from './DropPlaceholder';
import { createDropSlot, findInsertionIndex, type DropSlot } from './dropSlot';
import type { Point } from './geometry';
import { measureView } from './measureView';
import { DROP_LAYERS, type DragFrame, type DragPayload } from './types';
import { useAutoScroll } from './useAutoScroll';
import { useDropZone } from './useDropZone';

/** Room for a slot after the last item. It also clears a floating action button. */
const END_PADDING = 140;

type ListProps<Item> = Pick<FlashListProps<Item>, 'renderItem' | 'refreshControl'>;

interface DropListProps<Item> extends ListProps<Item>, Pick<ViewProps, 'aria-label' | 'style'> {
  listRef: RefObject<FlashListRef<Item> | null>;
  items: Item[];
  /** Pinned above the items, and part of the drop zone. */
  header: ReactNode;
  emptyView: ReactElement | null;
  isDropDisabled: boolean;
  getPlaceholderLabel: (payload: DragPayload) => string | undefined;
  /** For a sorted list: returns the insertion index, which then ignores the pointer. */
  getSortedIndex?: (payload: DragPayload) => number;
  /** `insertionIndex` counts the items other than the dragged one. */
  onDrop: (payload: DragPayload, insertionIndex: number) => void;
}

/** A virtualized vertical list that opens a slot for a dragged item. Needs a `DragProvider`. */
export function DropList<Item extends { id: string }>({
  listRef,
  items,
  header,
  emptyView,
  isDropDisabled,
  getPlaceholderLabel,
  getSortedIndex,
  onDrop,
  renderItem,
  refreshControl,
  ...viewProps
}: DropListProps<Item>): ReactNode {
  const { controller } = useRequiredContext(DragContext, 'DragProvider');
  const payload = useStore(controller.store, ({ drag }) => drag?.session.payload);
  const isMotionReduced = useReducedMotion();
  const zoneRef = useRef<View>(null);
  const viewportRef = useRef<View>(null);
  const autoScrollProps = useAutoScroll('vertical', viewportRef, listRef);
  const [hoveredSlot, setHoveredSlot] = useState<DropSlot | null>(null);
  // The store's update renders synchronously with the dropped item; `hoveredSlot` follows later.
  const slot = payload ? hoveredSlot : null;
  // The cells of a list that the drag has not entered do not render when it starts or ends.
  const [enteredPayload, setEnteredPayload] = useState<DragPayload | null>(null);
  const isAnimated = payload === enteredPayload && !isMotionReduced;

  const measureContentOrigin = (): Point => {
    const { x, y } = measureView(viewportRef) ?? { x: 0, y: 0 };
    return { x, y: y - (listRef.current?.getAbsoluteLastScrollOffset() ?? 0) };
  };

  const computeSlot = ({ session, pointer }: DragFrame): DropSlot => {
    const draggedId = session.payload.kind === 'task' ? session.payload.task.id : null;
    const metrics = {
      itemCount: items.length,
      sourceIndex: items.findIndex((item) => item.id === draggedId),
      getLayout: (index: number) => listRef.current?.getLayout(index),
    };
    const index =
      getSortedIndex?.(session.payload) ??
      findInsertionIndex(metrics, pointer.y - session.pointerOffset.y - measureContentOrigin().y);
    return createDropSlot(metrics, index, session.previewRect.height + ITEM_GAP);
  };

  useDropZone(zoneRef, {
    layer: DROP_LAYERS.list,
    accepts: () => !isDropDisabled,
    onHover: (frame) => {
      const nextSlot = computeSlot(frame);
      if (isEqual(nextSlot, hoveredSlot)) return;
      setHoveredSlot(nextSlot);
      setEnteredPayload(frame.session.payload);
    },
    onLeave: () => setHoveredSlot(null),
    getDropPoint: (frame) => {
      const { x, y } = measureContentOrigin();
      return { x, y: y + computeSlot(frame).top };
    },
    onDrop: (frame) => onDrop(frame.session.payload, computeSlot(frame).index),
  });

  const placeholder = payload && slot && (
    <DropPlaceholder
      label={getPlaceholderLabel(payload)}
      style={[styles.placeholder, { top: slot.top, height: slot.height - ITEM_GAP }]}
    />
  );

  return (
    <View {...viewProps} ref={zoneRef} role="group" collapsable={false}>
      {header}
      <View ref={viewportRef} collapsable={false} style={styles.viewport}>
        <DropSlotContext value={{ slot, isAnimated }}>
          <FlashList
            {...autoScrollProps}
            ref={listRef}
            data={items}
            overrideProps={LIST_OVERRIDES}
            keyExtractor={(item) => item.id}
            renderItem={renderItem}
            refreshControl={refreshControl}
            CellRendererComponent={DropListCell}
            ListHeaderComponent={<View>{placeholder}</View>}
            ListEmptyComponent={slot ? null : emptyView}
            // The default anchors on the first visible item, and would follow it when it is moved.
            maintainVisibleContentPosition={{ disabled: true }}
            contentContainerStyle={styles.content}
            keyboardShouldPersistTaps="handled"
            showsVerticalScrollIndicator={false}
          />
        </DropSlotContext>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  viewport: { flex: 1 },
  content: { paddingBottom: END_PADDING },
  placeholder: { position: 'absolute', left: 0, right: 0 },
});
