import { sumBy } from 'es-toolkit';

import { useWorkspaceList } from '../../../contexts/WorkspaceContext';
import { getBadgeCount } from '../services/unread';

export function useUnreadTotal(): number {
  const { data: conversations = [] } = useWorkspaceList('conversations');
  return sumBy(conversations, getBadgeCount);
}
