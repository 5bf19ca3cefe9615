import { ImpactFeedbackStyle, impactAsync } from 'expo-haptics';

import { DragController } from '../DragController';
import { DROP_LAYERS } from '../types';

jest.mock('expo-haptics');

const BOUNDS = { x: 0, y: 0, width: 1000, height: 800 };
const INSIDE_ZONE = { x: 400, y: 100 };
const OUTSIDE_ZONE = { x: 900, y: 100 };

let controller;
let onLongPress;

function registerZone(zoneId, overrides = {}) {
  const zone = {
    layer: DROP_LAYERS.list,
    getRect: () => ({ x: 300, y: 0, width: 300, height: 800 }),
    accepts: () => true,
    onHover: jest.fn(),
    onLeave: jest.fn(),
    onDrop: jest.fn(),
    ...overrides,
  };
  controller.registerZone(zoneId, zone);
  return zone;
}

function movePointer(translation) {
  controller.moveDrag(translation);
  jest.advanceTimersToNextTimer();
}

beforeEach(() => {
  jest.useFakeTimers();
  controller = new DragController();
  onLongPress = jest.fn();
  controller.startDrag({
    bounds: BOUNDS,
    session: {
      payload: { kind: 'task', task: { id: 'task-1' } },
      previewRect: { x: 0, y: 0, width: 200, height: 100 },
      pointerOffset: { x: 0, y: 0 },
      onLongPress,
    },
  });
});

afterEach(() => {
  controller.resetDrag();
  jest.useRealTimers();
});

it('drops on the zone under the pointer', () => {
  const zone = registerZone('column');

  movePointer(INSIDE_ZONE);
  controller.endDrag(true);

  expect(zone.onDrop).toHaveBeenCalledWith(expect.objectContaining({ pointer: INSIDE_ZONE }));
});

it('settles the preview at the drop point of the zone', () => {
  registerZone('column', { getDropPoint: () => ({ x: 306, y: 52 }) });

  movePointer(INSIDE_ZONE);
  controller.endDrag(true);

  expect(controller.store.getState().settlingDrag.targetPoint).toEqual({ x: 306, y: 52 });
});

it('settles the preview at its origin after a drop outside every zone', () => {
  registerZone('column', { getDropPoint: () => ({ x: 306, y: 52 }) });

  movePointer(OUTSIDE_ZONE);
  controller.endDrag(true);

  expect(controller.store.getState().settlingDrag.targetPoint).toMatchObject({ x: 0, y: 0 });
});

it('triggers haptic feedback on a drop', () => {
  registerZone('column');

  movePointer(INSIDE_ZONE);
  controller.endDrag(true);

  expect(impactAsync).toHaveBeenLastCalledWith(ImpactFeedbackStyle.Medium);
});

it('reports a long press when the pointer stays within the threshold', () => {
  movePointer({ x: 3, y: 4 });
  controller.endDrag(true);

  expect(onLongPress).toHaveBeenCalledTimes(1);
});

it('reports no long press when a drag returns to its start', () => {
  movePointer(INSIDE_ZONE);
  movePointer({ x: 0, y: 0 });
  controller.endDrag(true);

  expect(onLongPress).not.toHaveBeenCalled();
});

it('drops nothing when the system cancels the gesture', () => {
  const zone = registerZone('column');

  movePointer(INSIDE_ZONE);
  controller.endDrag(false);

  expect(zone.onDrop).not.toHaveBeenCalled();
});

it('notifies a zone when the pointer leaves it', () => {
  const zone = registerZone('column');

  movePointer(INSIDE_ZONE);
  movePointer(OUTSIDE_ZONE);

  expect(zone.onLeave).toHaveBeenCalledTimes(1);
});

it('does not drop on a list beneath a barrier', () => {
  const zone = registerZone('column');
  registerZone('pane', { layer: DROP_LAYERS.barrier, accepts: () => false });

  movePointer(INSIDE_ZONE);
  controller.endDrag(true);

  expect(zone.onDrop).not.toHaveBeenCalled();
});

it('clamps a pointer that overshoots the provider', () => {
  const zone = registerZone('column');

  movePointer({ x: 400, y: 860 });
  controller.endDrag(true);

  expect(zone.onDrop).toHaveBeenCalledTimes(1);
});

it('stops requesting animation frames after the drag', () => {
  movePointer(INSIDE_ZONE);
  controller.endDrag(true);

  expect(jest.getTimerCount()).toBe(0);
});
