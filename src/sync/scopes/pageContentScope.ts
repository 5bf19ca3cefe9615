import { type DocPage, getPage } from '../../api/generated';
import type { ChangeSet, ScopeDefinition } from './ScopeDefinition';

export interface PageContentState {
  revision: number;
  items: [DocPage];
}

export interface PageContentChangeSet extends ChangeSet {
  page: DocPage;
}

/** A page's content syncs as a scope of one row, whose revision is the page's `version`. */
export const pageContentScope: ScopeDefinition<PageContentState, PageContentChangeSet> = {
  async fetchChangeSet(pageId, _sinceRevision, signal) {
    const { data: page } = await getPage({ path: { pageId }, signal });
    return { scopeId: pageId, sinceRevision: 0, revision: page.version, page };
  },

  mergeChangeSet(_state, { revision, page }) {
    return { revision, items: [page] };
  },
};
