import type { ReactNode } from 'react';

import { useUnknownSenderRefresh } from '../features/members/hooks/useUnknownSenderRefresh';

/** A component of its own, so that the queries of these hooks do not render the navigator again. */
export function WorkspaceEffects(): ReactNode {
  useUnknownSenderRefresh();
  return null;
}
