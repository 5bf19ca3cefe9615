import { clamp } from 'es-toolkit';

export interface Point {
  x: number;
  y: number;
}

export interface Rect extends Point {
  width: number;
  height: number;
}

export function containsPoint(rect: Rect | null, { x, y }: Point): boolean {
  if (!rect) return false;
  return x >= rect.x && x <= rect.x + rect.width && y >= rect.y && y <= rect.y + rect.height;
}

/** Returns the nearest point strictly inside `rect`, so that rounding cannot put it outside. */
export function clampPoint({ x, y }: Point, rect: Rect): Point {
  return {
    x: clamp(x, rect.x + 1, rect.x + rect.width - 1),
    y: clamp(y, rect.y + 1, rect.y + rect.height - 1),
  };
}
