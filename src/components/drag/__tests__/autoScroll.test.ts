import { getEdgeDepth, getScrollStep } from '../autoScroll';

const VIEWPORT = { x: 100, y: 200, width: 300, height: 600 };

describe('getEdgeDepth', () => {
  it.each([
    ['vertical', { x: 250, y: 500 }, 0],
    ['vertical', { x: 250, y: 228 }, -0.5],
    ['vertical', { x: 250, y: 900 }, 1],
    ['horizontal', { x: 100, y: 500 }, -1],
    ['horizontal', { x: 372, y: 500 }, 0.5],
  ])('on the %s axis maps %j to %d', (axis, pointer, expectedDepth) => {
    expect(getEdgeDepth(axis, VIEWPORT, pointer)).toBe(expectedDepth);
  });

  it('ignores a pointer at the edge of an adjacent list', () => {
    expect(getEdgeDepth('vertical', VIEWPORT, { x: 450, y: 790 })).toBe(0);
  });
});

describe('getScrollStep', () => {
  const input = { axis: 'vertical', edgeDepth: 1, elapsedMs: 1000, frameDurationMs: 16 };

  it('does not scroll while the pointer only crosses the edge', () => {
    expect(getScrollStep({ ...input, elapsedMs: 100 })).toBe(0);
  });

  it('scrolls at the same speed at 60 Hz and 120 Hz', () => {
    expect(getScrollStep(input) / getScrollStep({ ...input, frameDurationMs: 8 })).toBe(2);
  });

  it('limits the step after a dropped frame', () => {
    expect(getScrollStep({ ...input, frameDurationMs: 2000 })).toBeLessThan(60);
  });
});
