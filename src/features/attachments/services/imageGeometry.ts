import type { Attachment } from '../../../api/generated';

export interface Size {
  width: number;
  height: number;
}

interface Point {
  x: number;
  y: number;
}

/** A scale about the viewport's centre, followed by a translation. */
export interface Zoom extends Point {
  scale: number;
}

export const MIN_SCALE = 1;
const MAX_SCALE = 6;

export function getAspectRatio({ width, height }: Attachment): number {
  return width && height ? width / height : 1;
}

/** Changes the scale to `targetScale`, within its limits, and keeps `focalPoint` stationary. */
export function scaleZoom(
  zoom: Zoom,
  targetScale: number,
  focalPoint: Point,
  viewport: Size,
): Zoom {
  'worklet';
  const scale = Math.min(Math.max(targetScale, MIN_SCALE), MAX_SCALE);
  const factor = scale / zoom.scale;
  const focalX = focalPoint.x - viewport.width / 2;
  const focalY = focalPoint.y - viewport.height / 2;
  return {
    scale,
    x: focalX + (zoom.x - focalX) * factor,
    y: focalY + (zoom.y - focalY) * factor,
  };
}

/** Limits the translation, so that an image fitted to `viewport` leaves no gap at its edges. */
export function clampZoom(zoom: Zoom, aspectRatio: number, viewport: Size): Zoom {
  'worklet';
  const imageWidth = Math.min(viewport.width, viewport.height * aspectRatio) * zoom.scale;
  const maxX = Math.max(0, (imageWidth - viewport.width) / 2);
  const maxY = Math.max(0, (imageWidth / aspectRatio - viewport.height) / 2);
  return {
    scale: zoom.scale,
    x: Math.min(Math.max(zoom.x, -maxX), maxX),
    y: Math.min(Math.max(zoom.y, -maxY), maxY),
  };
}
