/** Returns a copy of `items` in which `movedItem` is at `index`. */
export function moveItem<Item>(items: readonly Item[], movedItem: Item, index: number): Item[] {
  'worklet';
  const otherItems = items.filter((item) => item !== movedItem);
  return [...otherItems.slice(0, index), movedItem, ...otherItems.slice(index)];
}
