import { use, useRef, type ReactNode } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import { Gesture, GestureDetector, type LongPressGesture } from 'react-native-gesture-handler';
import { scheduleOnRN } from 'react-native-worklets';
import { useStore } from 'zustand';

import { DragContext, type DragContextValue } from './DragContext';
import type { Point, Rect } from './geometry';
import { measureView } from './measureView';
import type { DragPayload, DragSession } from './types';

const LONG_PRESS_DURATION_MS = 300;
const MESSAGE_PREVIEW_SIZE = { width: 280, height: 96 };

interface DraggableProps {
  payload: DragPayload;
  /**
   * Renders the preview's content. The provider draws it with a background, border and shadow, so
   * it receives only the contexts above the provider.
   */
  renderPreview: () => ReactNode;
  /** Called for a long press that does not become a drag. */
  onLongPress?: () => void;
  isDragDisabled?: boolean;
  /** Identifies the long-press gesture for `getByGestureTestId`. */
  testID?: string;
  style?: StyleProp<ViewStyle>;
  children: ReactNode;
}

/** Starts a drag on a long press. Outside a `DragProvider` it only reports the long press. */
export function Draggable(props: DraggableProps): ReactNode {
  const context = use(DragContext);
  if (!context) return <LongPressView {...props} />;
  return <DragSource {...props} context={context} />;
}

function LongPressView({ onLongPress, testID, style, children }: DraggableProps) {
  const gesture = createLongPressGesture(testID)
    .runOnJS(true)
    .onStart(() => onLongPress?.());

  return (
    <GestureDetector gesture={gesture} touchAction="manipulation">
      <View collapsable={false} style={style}>
        {children}
      </View>
    </GestureDetector>
  );
}

function DragSource({
  context,
  payload,
  renderPreview,
  onLongPress,
  isDragDisabled,
  testID,
  style,
  children,
}: DraggableProps & { context: DragContextValue }) {
  const { controller, containerRef } = context;
  const viewRef = useRef<View>(null);
  // Compared by key and not kept as state, because a list can recycle this view mid-drag.
  const isDragged = useStore(
    controller.store,
    ({ drag }) => drag !== null && getPayloadKey(drag.session.payload) === getPayloadKey(payload),
  );

  const startDrag = (touchPoint: Point) => {
    const sourceRect = measureView(viewRef);
    const bounds = measureView(containerRef);
    if (!sourceRect || !bounds) return;
    const geometry = getPreviewGeometry(payload, sourceRect, touchPoint);
    controller.startDrag({ bounds, session: { payload, renderPreview, onLongPress, ...geometry } });
  };

  const gesture = useDragStartGesture(context, isDragDisabled ? () => onLongPress?.() : startDrag, {
    isDragDisabled,
    testID,
  });

  return (
    <GestureDetector gesture={gesture} touchAction="manipulation">
      <View ref={viewRef} collapsable={false} style={[style, isDragged && styles.dragged]}>
        {children}
      </View>
    </GestureDetector>
  );
}

/** Its activation cancels the enclosing scroll views and any pressable under the pointer. */
function useDragStartGesture(
  { panGesture, startPoint, translation }: DragContextValue,
  onStart: (touchPoint: Point) => void,
  { isDragDisabled, testID }: Pick<DraggableProps, 'isDragDisabled' | 'testID'>,
): LongPressGesture {
  return createLongPressGesture(testID)
    .simultaneousWithExternalGesture(panGesture)
    .onStart(({ x, y, absoluteX, absoluteY }) => {
      'worklet';
      if (startPoint.get()) return;
      translation.set({ x: 0, y: 0 });
      if (!isDragDisabled) startPoint.set({ x: absoluteX, y: absoluteY });
      scheduleOnRN(onStart, { x, y });
    });
}

function createLongPressGesture(testID = 'draggable'): LongPressGesture {
  return Gesture.LongPress().minDuration(LONG_PRESS_DURATION_MS).withTestId(testID);
}

function getPayloadKey(payload: DragPayload): string {
  return payload.kind === 'task'
    ? `${payload.sourceColumnId}/${payload.task.id}`
    : payload.message.id;
}

/** A task's preview covers its source. A message's is scaled to card size around `touchPoint`. */
function getPreviewGeometry(
  payload: DragPayload,
  sourceRect: Rect,
  touchPoint: Point,
): Pick<DragSession, 'previewRect' | 'pointerOffset'> {
  const { width, height } = payload.kind === 'task' ? sourceRect : MESSAGE_PREVIEW_SIZE;
  const pointerOffset = {
    x: (touchPoint.x * width) / sourceRect.width,
    y: (touchPoint.y * height) / sourceRect.height,
  };
  const x = sourceRect.x + touchPoint.x - pointerOffset.x;
  const y = sourceRect.y + touchPoint.y - pointerOffset.y;
  return { pointerOffset, previewRect: { x, y, width, height } };
}

const styles = StyleSheet.create({
  dragged: { opacity: 0.35 },
});
