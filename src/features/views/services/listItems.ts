import type { Status } from '../../../api/generated';
import type { LocalTask } from '../../../sync';
import type { StatusColumn } from './boardColumns';

interface GroupItem {
  id: string;
  itemType: 'header' | 'footer';
  status: Status;
  taskCount: number;
  isCollapsed: boolean;
}

/** A task is its own item, so an unchanged task keeps its identity in the list. */
export type ListItem = LocalTask | GroupItem;

/** Flattens `groups` for one virtualized list. A collapsed group has only its header. */
export function buildListItems(groups: StatusColumn[], collapsedStatusIds: string[]): ListItem[] {
  return groups.flatMap(({ status, tasks }): ListItem[] => {
    const isCollapsed = collapsedStatusIds.includes(status.id);
    const group = { status, taskCount: tasks.length, isCollapsed };
    const header: GroupItem = { ...group, id: `header/${status.id}`, itemType: 'header' };
    const footer: GroupItem = { ...group, id: `footer/${status.id}`, itemType: 'footer' };
    return isCollapsed ? [header] : [header, ...tasks, footer];
  });
}

export function isGroupItem(item: ListItem): item is GroupItem {
  return 'itemType' in item;
}
