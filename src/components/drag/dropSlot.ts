/** The gap that a list opens for the dragged item. */
export interface DropSlot {
  /** The insertion index, among the items other than the dragged one. */
  index: number;
  /** The gap's offset in the list's content. */
  top: number;
  height: number;
  /** The dragged item's index, or -1 when it is not in this list. */
  sourceIndex: number;
  sourceHeight: number;
}

interface ListMetrics {
  itemCount: number;
  /** The dragged item's index, or -1 when it is not in this list. */
  sourceIndex: number;
  getLayout: (index: number) => { y: number; height: number } | undefined;
}

/** Returns the insertion index whose slot would be nearest to `previewTop`, a content offset. */
export function findInsertionIndex(metrics: ListMetrics, previewTop: number): number {
  let low = 0;
  let high = metrics.sourceIndex === -1 ? metrics.itemCount : metrics.itemCount - 1;
  while (low < high) {
    const middle = Math.floor((low + high) / 2);
    const itemCenter = (getSlotTop(metrics, middle) + getSlotTop(metrics, middle + 1)) / 2;
    if (previewTop > itemCenter) low = middle + 1;
    else high = middle;
  }
  return low;
}

export function createDropSlot(metrics: ListMetrics, index: number, height: number): DropSlot {
  return {
    index,
    top: getSlotTop(metrics, index),
    height,
    sourceIndex: metrics.sourceIndex,
    sourceHeight: getSourceHeight(metrics),
  };
}

/** Returns the translation of the item at `itemIndex` that closes the source and opens `slot`. */
export function getItemTranslation(slot: DropSlot, itemIndex: number): number {
  const isAfterSource = slot.sourceIndex !== -1 && itemIndex > slot.sourceIndex;
  const isAfterSlot = (isAfterSource ? itemIndex - 1 : itemIndex) >= slot.index;
  return (isAfterSlot ? slot.height : 0) - (isAfterSource ? slot.sourceHeight : 0);
}

function getSlotTop(metrics: ListMetrics, insertionIndex: number): number {
  if (insertionIndex === 0) return 0;
  const isAfterSource = metrics.sourceIndex !== -1 && insertionIndex > metrics.sourceIndex;
  const previousLayout = metrics.getLayout(isAfterSource ? insertionIndex : insertionIndex - 1);
  const previousBottom = previousLayout ? previousLayout.y + previousLayout.height : 0;
  return isAfterSource ? previousBottom - getSourceHeight(metrics) : previousBottom;
}

function getSourceHeight({ sourceIndex, getLayout }: ListMetrics): number {
  return sourceIndex === -1 ? 0 : (getLayout(sourceIndex)?.height ?? 0);
}
