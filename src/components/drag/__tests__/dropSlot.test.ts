import { createDropSlot, findInsertionIndex, getItemTranslation } from '../dropSlot';

const LAYOUTS = [
  { y: 0, height: 100 },
  { y: 100, height: 60 },
  { y: 160, height: 140 },
  { y: 300, height: 80 },
];

function buildMetrics(sourceIndex = -1, layouts = LAYOUTS) {
  return { itemCount: layouts.length, sourceIndex, getLayout: (index) => layouts[index] };
}

function getTranslations(slot) {
  return LAYOUTS.map((_, index) => getItemTranslation(slot, index));
}

describe('findInsertionIndex', () => {
  it.each([
    [-30, 0],
    [49, 0],
    [51, 1],
    [229, 2],
    [231, 3],
    [900, 4],
  ])('maps previewTop %d to index %d', (previewTop, expectedIndex) => {
    expect(findInsertionIndex(buildMetrics(), previewTop)).toBe(expectedIndex);
  });

  it.each([0, 1, 2, 3])('returns source index %d for an item that has not moved', (sourceIndex) => {
    expect(findInsertionIndex(buildMetrics(sourceIndex), LAYOUTS[sourceIndex].y)).toBe(sourceIndex);
  });

  it('does not count the dragged item', () => {
    expect(findInsertionIndex(buildMetrics(0), 900)).toBe(3);
  });

  it('returns 0 for an empty list', () => {
    expect(findInsertionIndex(buildMetrics(-1, []), 200)).toBe(0);
  });
});

describe('createDropSlot', () => {
  it('subtracts the height of a source above the slot', () => {
    expect(createDropSlot(buildMetrics(0), 2, 100).top).toBe(200);
  });

  it('starts below the last item at the end of the list', () => {
    expect(createDropSlot(buildMetrics(), 4, 100).top).toBe(380);
  });
});

describe('getItemTranslation', () => {
  it('moves the items after the slot down for an item from another list', () => {
    expect(getTranslations(createDropSlot(buildMetrics(), 2, 90))).toEqual([0, 0, 90, 90]);
  });

  it('moves only the passed items up when an item is dragged down', () => {
    expect(getTranslations(createDropSlot(buildMetrics(0), 2, 100))).toEqual([0, -100, -100, 0]);
  });

  it('moves only the passed items down when an item is dragged up', () => {
    const [first, second, , fourth] = getTranslations(createDropSlot(buildMetrics(2), 1, 140));

    expect([first, second, fourth]).toEqual([0, 140, 0]);
  });
});
