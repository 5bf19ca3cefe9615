import { sumBy } from 'es-toolkit';

import type { Task } from '../../../api/generated';
import {
  getPropertyValue,
  type PropertyType,
  type TaskProperty,
} from '../../tasks/services/taskProperties';

const COLUMN_WIDTHS: Record<PropertyType, number> = {
  status: 112,
  assignees: 128,
  priority: 116,
  number: 116,
  checkbox: 116,
  person: 116,
  date: 120,
  select: 140,
  text: 220,
};

export interface TableColumn {
  property: TaskProperty;
  /** The distance from the right edge of the pinned title column. */
  offset: number;
  width: number;
}

/** Lays out the scrolling columns. The last one grows until they span `minTotalWidth`. */
export function buildTableColumns(
  properties: TaskProperty[],
  minTotalWidth: number,
  fontScale: number,
): TableColumn[] {
  const columns: TableColumn[] = [];
  let offset = 0;
  for (const property of properties) {
    const minWidth = property === properties.at(-1) ? minTotalWidth - offset : 0;
    const width = Math.max(minWidth, Math.round(COLUMN_WIDTHS[property.type] * fontScale));
    columns.push({ property, offset, width });
    offset += width;
  }
  return columns;
}

export function getColumnsInRange(
  columns: TableColumn[],
  startOffset: number,
  endOffset: number,
): TableColumn[] {
  return columns.filter(({ offset, width }) => offset + width > startOffset && offset < endOffset);
}

export function sumNumberValues(tasks: Task[], propertyId: string): number {
  return sumBy(tasks, (task) => Number(getPropertyValue(task, propertyId)));
}
