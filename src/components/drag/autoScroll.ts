import { clamp } from 'es-toolkit';

import type { Point, Rect } from './geometry';

export type ScrollAxis = 'horizontal' | 'vertical';

/** The depth, in points, of the area along each edge that triggers scrolling. */
const EDGE_SIZE = 56;
/** In points per millisecond. Columns pass more slowly, so that one can be picked on a phone. */
const MAX_SPEED = { horizontal: 0.7, vertical: 1.1 };
/** A pointer that only crosses an edge, on its way to or from a pane, scrolls nothing. */
const START_DELAY_MS = 150;
const ACCELERATION_DURATION_MS = 300;
/** Limits the step that follows a dropped frame. */
const MAX_FRAME_DURATION_MS = 50;

/** Returns the pointer's depth in an edge area: -1 at the start edge, 1 at the end, 0 elsewhere. */
export function getEdgeDepth(axis: ScrollAxis, viewport: Rect, pointer: Point): number {
  const x = pointer.x - viewport.x;
  const y = pointer.y - viewport.y;
  const [position, length, crossPosition, crossLength] =
    axis === 'horizontal'
      ? [x, viewport.width, y, viewport.height]
      : [y, viewport.height, x, viewport.width];
  if (crossPosition < 0 || crossPosition > crossLength) return 0;

  const startDepth = clamp(1 - position / EDGE_SIZE, 0, 1);
  const endDepth = clamp(1 - (length - position) / EDGE_SIZE, 0, 1);
  return endDepth - startDepth;
}

interface ScrollStepInput {
  axis: ScrollAxis;
  edgeDepth: number;
  /** The time since the pointer entered the edge area. */
  elapsedMs: number;
  frameDurationMs: number;
}

/** Returns the signed distance to scroll in one animation frame. */
export function getScrollStep({
  axis,
  edgeDepth,
  elapsedMs,
  frameDurationMs,
}: ScrollStepInput): number {
  const acceleration = clamp((elapsedMs - START_DELAY_MS) / ACCELERATION_DURATION_MS, 0, 1);
  const durationMs = Math.min(frameDurationMs, MAX_FRAME_DURATION_MS);
  return edgeDepth * acceleration * MAX_SPEED[axis] * durationMs;
}
