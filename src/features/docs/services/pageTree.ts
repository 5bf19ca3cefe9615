import { groupBy, maxBy, sortBy } from 'es-toolkit';

import type { DocPageSummary } from '../../../api/generated';

const MAX_PAGE_LEVEL = 5;

export type PageParams = { spaceId: string; pageId: string };

export type MoveRefusal = 'cycle' | 'tooDeep';

type TreePage = Pick<DocPageSummary, 'id' | 'parentId' | 'order'>;

export interface PageTreeEntry<Page> {
  page: Page;
  /** 1 for a top-level page. */
  level: number;
  hasChildren: boolean;
}

/** The pages of one space, indexed by id and by parent. A null id stands for the top level. */
export class PageTree<Page extends TreePage> {
  private readonly pagesById: Map<string | null, Page>;
  private readonly childrenByParentId: Record<string, Page[]>;

  constructor(pages: Page[]) {
    this.pagesById = new Map(pages.map((page) => [page.id, page]));
    this.childrenByParentId = groupBy(
      sortBy(pages, ['order', 'id']),
      (page) => page.parentId ?? '',
    );
  }

  get size(): number {
    return this.pagesById.size;
  }

  getPage(pageId: string | null): Page | undefined {
    return this.pagesById.get(pageId);
  }

  getChildren(parentId: string | null): Page[] {
    return this.childrenByParentId[parentId ?? ''] ?? [];
  }

  /** Returns the pages from the top level down to `pageId`, inclusive. */
  getPath(pageId: string | null): Page[] {
    const page = this.getPage(pageId);
    return page ? [...this.getPath(page.parentId), page] : [];
  }

  /** Lists the descendants in display order; `level` counts from `parentId`. */
  listDescendants(
    parentId: string | null,
    shouldExpand: (page: Page) => boolean = () => true,
    level = 1,
  ): PageTreeEntry<Page>[] {
    return this.getChildren(parentId).flatMap((page) => [
      { page, level, hasChildren: this.getChildren(page.id).length > 0 },
      ...(shouldExpand(page) ? this.listDescendants(page.id, shouldExpand, level + 1) : []),
    ]);
  }

  canAddChild(parentId: string): boolean {
    return this.getPath(parentId).length < MAX_PAGE_LEVEL;
  }

  /** Lists every page, with the reason, if any, why it cannot become the parent of `pageId`. */
  listMoveTargets(pageId: string): (PageTreeEntry<Page> & { refusal?: MoveRefusal })[] {
    const descendants = this.listDescendants(pageId);
    const subtreeIds = new Set([pageId, ...descendants.map(({ page }) => page.id)]);
    const subtreeHeight = 1 + (maxBy(descendants, ({ level }) => level)?.level ?? 0);
    return this.listDescendants(null).map((entry) => {
      if (subtreeIds.has(entry.page.id)) return { ...entry, refusal: 'cycle' };
      if (entry.level + subtreeHeight > MAX_PAGE_LEVEL) return { ...entry, refusal: 'tooDeep' };
      return entry;
    });
  }
}
