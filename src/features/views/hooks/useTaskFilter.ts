import { usePreference } from '../../../sync';
import {
  EMPTY_FILTER,
  replaceCondition,
  type PropertyCondition,
  type TaskFilter,
} from '../services/taskFilter';

interface TaskFilterState {
  filter: TaskFilter;
  setText: (text: string) => void;
  setCondition: (propertyId: string, condition: PropertyCondition | null) => void;
  clearFilter: () => void;
}

/** The filter that a project's four views share. It is stored per user and project. */
export function useTaskFilter(projectId: string): TaskFilterState {
  const [filter, setFilter] = usePreference(`projects/${projectId}/filter`, EMPTY_FILTER);
  return {
    filter,
    setText: (text) => setFilter({ ...filter, text }),
    setCondition: (propertyId, condition) =>
      setFilter(replaceCondition(filter, propertyId, condition)),
    clearFilter: () => setFilter(EMPTY_FILTER),
  };
}
