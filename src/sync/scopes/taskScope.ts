import { replaceEqualDeep } from '@tanstack/react-query';

import {
  type FieldDef,
  listTasks,
  type Status,
  type Task,
  type TaskChangeSet,
} from '../../api/generated';
import { compareOrder, mergeRows } from './mergeRows';
import type { ScopeDefinition } from './ScopeDefinition';

export interface TaskScopeState {
  revision: number;
  items: Task[];
  statuses: Status[];
  fields: FieldDef[];
}

export const taskScope: ScopeDefinition<TaskScopeState, TaskChangeSet> = {
  async fetchChangeSet(projectId, sinceRevision, signal) {
    const response = await listTasks({ query: { projectId, sinceRevision }, signal });
    return response.data;
  },

  mergeChangeSet(state, { revision, items, deletedIds, statuses, fields }) {
    return {
      revision,
      items: mergeRows(state?.items ?? [], items, deletedIds).sort(compareOrder),
      // Every change set repeats these. Keeping their identity spares every row a re-render.
      statuses: replaceEqualDeep(state?.statuses, statuses),
      fields: replaceEqualDeep(state?.fields, fields),
    };
  },
};
