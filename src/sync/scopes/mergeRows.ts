interface Row {
  id: string;
}

/** Replaces, adds and removes rows by id. Untouched rows keep their identity. */
export function mergeRows<Item extends Row>(
  rows: Item[],
  changedRows: Item[],
  deletedIds: string[] = [],
): Item[] {
  const replacedIds = new Set([...changedRows.map(({ id }) => id), ...deletedIds]);
  return rows.filter(({ id }) => !replacedIds.has(id)).concat(changedRows);
}

export function compareOrder(first: { order: number }, second: { order: number }): number {
  return first.order - second.order;
}
