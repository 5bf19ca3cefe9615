import { type DocPage, getPage, listPageContents } from '../../api/generated';
import { PageContentListQuerySchema } from '../../api/generated/schemas.gen';
import type { ChangeSet, ScopeDefinition } from './ScopeDefinition';

export interface PageContentState {
  revision: number;
  items: [DocPage];
}

export interface PageContentChangeSet extends ChangeSet {
  page: DocPage;
}

function toChangeSet(page: DocPage): PageContentChangeSet {
  return { scopeId: page.id, sinceRevision: 0, revision: page.version, page };
}

/** A page's content syncs as a scope of one row, whose revision is the page's `version`. */
export function createPageContentScope(
  spaceId: string,
): ScopeDefinition<PageContentState, PageContentChangeSet> {
  return {
    isLoadedOnDemand: true,

    async fetchChangeSet(pageId, _sinceRevision, signal) {
      const response = await getPage({ path: { pageId }, signal });
      return toChangeSet(response.data);
    },

    batch: {
      maxSize: PageContentListQuerySchema.properties.ids.maxItems,
      async fetchChangeSets(pageIds, signal) {
        const response = await listPageContents({ query: { spaceId, ids: pageIds }, signal });
        return response.data.items.map(toChangeSet);
      },
    },

    mergeChangeSet(_state, { revision, page }) {
      return { revision, items: [page] };
    },
  };
}
