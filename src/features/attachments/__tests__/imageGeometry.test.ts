import { clampZoom, scaleZoom } from '../services/imageGeometry';

const VIEWPORT = { width: 400, height: 800 };
const IDENTITY = { scale: 1, x: 0, y: 0 };

it('keeps the focal point stationary while scaling', () => {
  expect(scaleZoom(IDENTITY, 2, { x: 300, y: 400 }, VIEWPORT)).toEqual({ scale: 2, x: -100, y: 0 });
});

it.each([
  [0.5, 1],
  [50, 6],
])('limits the scale %d to %d', (targetScale, expectedScale) => {
  expect(scaleZoom(IDENTITY, targetScale, { x: 0, y: 0 }, VIEWPORT).scale).toBe(expectedScale);
});

it('stops a pan at the edge of the image', () => {
  expect(clampZoom({ scale: 2, x: 999, y: 0 }, 2, VIEWPORT).x).toBe(200);
});

it('centers an axis on which the image fits', () => {
  expect(clampZoom({ scale: 2, x: 0, y: 999 }, 2, VIEWPORT).y).toBe(0);
});
