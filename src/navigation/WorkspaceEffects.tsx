import type { ReactNode } from 'react';

import { useUnknownSenderRefresh } from '../features/members/hooks/useUnknownSenderRefresh';
import { useNotificationEffects } from '../features/notifications/hooks/useNotificationEffects';

/** A component of its own, so that the queries of these hooks do not render the navigator again. */
export function WorkspaceEffects(): ReactNode {
  useUnknownSenderRefresh();
  useNotificationEffects();
  return null;
}
