import { maxBy } from 'es-toolkit';
import { ImpactFeedbackStyle, impactAsync } from 'expo-haptics';
import { createStore } from 'zustand';

import { clampPoint, containsPoint, type Point, type Rect } from './geometry';
import { DROP_LAYERS, type DragFrame, type DragSession, type DropZone } from './types';

/** A pointer that stays within this distance, in points, is a long press and not a drag. */
const DRAG_THRESHOLD = 8;

export interface ActiveDrag {
  session: DragSession;
  /** The frame of the `DragProvider`, in window coordinates. */
  bounds: Rect;
}

/** A drag that has ended, and whose preview is still moving to `targetPoint`. */
interface SettlingDrag extends ActiveDrag {
  /** In window coordinates. Undefined when the drop zone has no position for the item. */
  targetPoint: Point | undefined;
}

interface DragState {
  drag: ActiveDrag | null;
  settlingDrag: SettlingDrag | null;
}

/** `pointer` is null when the drag has ended or a higher layer covers the lists. */
type FrameListener = (pointer: Point | null) => void;

/** Hit-tests a drag against the registered drop zones, on the JavaScript thread. */
export class DragController {
  readonly store = createStore<DragState>(() => ({ drag: null, settlingDrag: null }));

  private readonly zones = new Map<string, DropZone>();
  private readonly frameListeners = new Set<FrameListener>();
  private hoveredZoneId: string | null = null;
  /** Null until the pointer passes `DRAG_THRESHOLD`. */
  private frame: DragFrame | null = null;
  private animationFrameId = 0;

  registerZone(zoneId: string, zone: DropZone): () => void {
    this.zones.set(zoneId, zone);
    return () => this.zones.delete(zoneId);
  }

  addFrameListener(listener: FrameListener): () => void {
    this.frameListeners.add(listener);
    return () => this.frameListeners.delete(listener);
  }

  startDrag(drag: ActiveDrag): void {
    this.store.setState({ drag, settlingDrag: null });
    void impactAsync(ImpactFeedbackStyle.Light);
  }

  moveDrag(translation: Point): void {
    const { drag } = this.store.getState();
    const isFirstMove = this.frame === null;
    if (!drag || (isFirstMove && Math.hypot(translation.x, translation.y) < DRAG_THRESHOLD)) return;

    const { session, bounds } = drag;
    const pointer = {
      x: session.previewRect.x + session.pointerOffset.x + translation.x,
      y: session.previewRect.y + session.pointerOffset.y + translation.y,
    };
    // Clamping keeps a list scrolling when the pointer overshoots onto the tab bar.
    this.frame = { session, pointer: clampPoint(pointer, bounds) };
    if (isFirstMove) this.runFrameLoop();
  }

  /** `shouldDrop` is false when the system cancelled the gesture or it never activated. */
  endDrag(shouldDrop: boolean): void {
    const { drag } = this.store.getState();
    if (drag && this.frame) {
      const targetPoint = shouldDrop ? this.dropPayload(this.frame) : drag.session.previewRect;
      this.store.setState({ settlingDrag: { ...drag, targetPoint } });
    } else {
      drag?.session.onLongPress?.();
    }
    this.resetDrag();
  }

  readonly finishSettling = (): void => {
    this.store.setState({ settlingDrag: null });
  };

  resetDrag(): void {
    cancelAnimationFrame(this.animationFrameId);
    this.frame = null;
    this.setHoveredZone(null);
    this.frameListeners.forEach((listener) => listener(null));
    this.store.setState({ drag: null });
  }

  /** Returns the point at which the preview settles: its origin when no zone accepts it. */
  private dropPayload(frame: DragFrame): Point | undefined {
    const [, zone] = this.findTopZone(frame.pointer) ?? [];
    if (!zone?.accepts(frame.session.payload)) return frame.session.previewRect;
    const dropPoint = zone.getDropPoint?.(frame);
    zone.onDrop?.(frame);
    void impactAsync(ImpactFeedbackStyle.Medium);
    return dropPoint;
  }

  private runFrameLoop(): void {
    const { frame } = this;
    if (!frame) return;

    const [zoneId = null, zone] = this.findTopZone(frame.pointer) ?? [];
    const isAccepted = zone?.accepts(frame.session.payload) ?? false;
    this.setHoveredZone(isAccepted ? zoneId : null);
    if (isAccepted) zone?.onHover?.(frame);

    const isCovered = zone !== undefined && zone.layer > DROP_LAYERS.list;
    this.frameListeners.forEach((listener) => listener(isCovered ? null : frame.pointer));
    this.animationFrameId = requestAnimationFrame(() => this.runFrameLoop());
  }

  private findTopZone(pointer: Point): [string, DropZone] | undefined {
    const hits = [...this.zones].filter(([, zone]) => containsPoint(zone.getRect(), pointer));
    return maxBy(hits, ([, zone]) => zone.layer);
  }

  private setHoveredZone(zoneId: string | null): void {
    if (this.hoveredZoneId !== null && this.hoveredZoneId !== zoneId) {
      this.zones.get(this.hoveredZoneId)?.onLeave?.();
    }
    this.hoveredZoneId = zoneId;
  }
}
