import { type DocPageSummary, listPages, type PageChangeSet } from '../../api/generated';
import { compareOrder, mergeRows } from './mergeRows';
import type { ScopeDefinition } from './ScopeDefinition';

export interface PageScopeState {
  revision: number;
  items: DocPageSummary[];
}

export const pageScope: ScopeDefinition<PageScopeState, PageChangeSet> = {
  async fetchChangeSet(spaceId, sinceRevision, signal) {
    const response = await listPages({ query: { spaceId, sinceRevision }, signal });
    return response.data;
  },

  mergeChangeSet(state, { revision, items, deletedIds }) {
    return { revision, items: mergeRows(state?.items ?? [], items, deletedIds).sort(compareOrder) };
  },
};
