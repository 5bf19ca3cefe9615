import { useOutbox } from '../../../sync';
import type { PageValues } from '../services/pageDocument';

/** `version` is the version that was edited. */
type EditedPage = PageValues & { id: string; spaceId: string; version: number };

/** Returns a function that queues a new version of a page. */
export function useSavePage(): (page: EditedPage) => void {
  const { enqueue } = useOutbox();
  return ({ id, spaceId, version, title, contentJson }) => {
    enqueue({ type: 'page.save', scopeId: spaceId, targetId: id, version, title, contentJson });
  };
}
