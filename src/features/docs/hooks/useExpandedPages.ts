import { union, xor } from 'es-toolkit';
import { useEffect, useEffectEvent } from 'react';

import { usePreference } from '../../../sync';

const NO_PAGE_IDS: string[] = [];

interface ExpandedPages {
  expandedIds: ReadonlySet<string>;
  toggleExpanded: (pageId: string) => void;
}

/** Remembers which pages show their children, and expands `ancestorIds` whenever they change. */
export function useExpandedPages(ancestorIds: string[]): ExpandedPages {
  const [expandedIds, setExpandedIds] = usePreference('expandedPageIds', NO_PAGE_IDS);

  const expandAncestors = useEffectEvent(() => setExpandedIds(union(expandedIds, ancestorIds)));
  const ancestorPath = ancestorIds.join('/');
  useEffect(() => {
    if (ancestorPath) expandAncestors();
  }, [ancestorPath]);

  return {
    expandedIds: new Set(expandedIds),
    toggleExpanded: (pageId) => setExpandedIds(xor(expandedIds, [pageId])),
  };
}
