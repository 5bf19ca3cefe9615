import { getPopoverPosition } from '../overlay/getPopoverPosition';

const BOUNDS = { x: 0, y: 0, width: 1000, height: 800 };
const SIZE = { width: 200, height: 300 };

it.each([
  ['below its anchor', { x: 100, y: 100 }, { left: 100, top: 144 }],
  ['above an anchor at the bottom edge', { x: 100, y: 700 }, { left: 100, top: 396 }],
  ['right-aligned with an anchor at the right edge', { x: 900, y: 100 }, { left: 740, top: 144 }],
  [
    'inside the bounds when the keyboard covers its anchor',
    { x: 100, y: 1000 },
    { left: 100, top: 500 },
  ],
])('positions a popover %s', (_, origin, expected) => {
  expect(getPopoverPosition({ ...origin, width: 40, height: 40 }, SIZE, BOUNDS)).toEqual(expected);
});

it('centers a popover that has no anchor', () => {
  expect(getPopoverPosition(null, SIZE, BOUNDS)).toEqual({ left: 400, top: 250 });
});
