import { createContext } from 'react';

import { useRequiredContext } from '../../../../utils/useRequiredContext';
import type { NodePath } from '../../services/pageDocument';

export interface PageContentOptions {
  spaceId: string;
  /** Without it, checklists are read-only. */
  onCheckItem?: (path: NodePath, isChecked: boolean) => void;
}

export const PageContentContext = createContext<PageContentOptions | null>(null);

export function usePageContentOptions(): PageContentOptions {
  return useRequiredContext(PageContentContext, 'PageContent');
}
