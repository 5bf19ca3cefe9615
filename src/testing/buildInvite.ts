import { addDays } from 'date-fns';

import type { Invite } from '../api/generated';
import { WORKSPACE_ID } from './builders';

export function buildInvite(overrides: Partial<Invite> = {}): Invite {
  return {
    id: 'invite-1',
    workspaceId: WORKSPACE_ID,
    workspaceName: 'Acme Design',
    inviterName: 'Jonas Lind',
    email: 'sam@example.org',
    role: 'member',
    projectIds: [],
    status: 'pending',
    createdAt: new Date().toISOString(),
    expiresAt: addDays(new Date(), 5).toISOString(),
    ...overrides,
  };
}
