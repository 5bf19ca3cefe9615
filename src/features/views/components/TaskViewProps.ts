import type { LocalTask } from '../../../sync';

/** The props that the four views share. */
export interface TaskViewProps {
  /** The tasks that pass the filter, sorted by `order`. */
  tasks: LocalTask[];
  isFiltered: boolean;
  selectedTaskId: string | undefined;
  /** The width that the docked panes leave. */
  width: number;
  onRefresh: () => Promise<unknown>;
}
