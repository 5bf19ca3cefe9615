import { movePage, type DocPageSummary, type PageMove } from '../../../api/generated';
import { useToast } from '../../../contexts/ToastContext';

/** The result arrives as a change set; a refusal shows as a toast with its reason. */
export function useMovePage(page: DocPageSummary): (move: PageMove) => void {
  const { showErrorToast } = useToast();
  return (move) => void movePage({ path: { pageId: page.id }, body: move }).catch(showErrorToast);
}
