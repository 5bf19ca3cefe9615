import type { ReactNode } from 'react';

import type { LocalMessage, LocalTask } from '../../sync';
import type { Point, Rect } from './geometry';

export type DragPayload =
  | {
      kind: 'task';
      task: LocalTask;
      /** The column that the drag started in. A task with several assignees is in several. */
      sourceColumnId?: string;
    }
  | { kind: 'message'; message: LocalMessage };

export interface DragSession {
  payload: DragPayload;
  /** The preview's frame when the drag starts, in window coordinates. */
  previewRect: Rect;
  /** The pointer's position inside `previewRect`. */
  pointerOffset: Point;
  renderPreview: () => ReactNode;
  /** Called instead of a drop when the pointer is released without having moved. */
  onLongPress?: () => void;
}

export interface DragFrame {
  session: DragSession;
  /** In window coordinates. */
  pointer: Point;
}

/** Where drop zones overlap, the one on the highest layer receives the pointer. */
export const DROP_LAYERS = { list: 0, barrier: 1, target: 2 } as const;

export interface DropZone {
  layer: number;
  getRect: () => Rect | null;
  accepts: (payload: DragPayload) => boolean;
  /** Called on every animation frame, since content can scroll under a stationary pointer. */
  onHover?: (frame: DragFrame) => void;
  onLeave?: () => void;
  /** Where the dropped item's top left corner will be, in window coordinates. */
  getDropPoint?: (frame: DragFrame) => Point;
  onDrop?: (frame: DragFrame) => void;
}
