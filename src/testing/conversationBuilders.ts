import { buildConversation } from './builders';

/** The channel's id is its name. */
export function buildChannel(name, overrides = {}) {
  return buildConversation({
    id: name,
    kind: 'channel',
    name,
    projectId: null,
    permissions: { canPost: true, canManage: true, canLeave: true },
    ...overrides,
  });
}

export function buildDirectConversation(overrides = {}) {
  return buildConversation({
    id: 'direct',
    kind: 'direct',
    name: null,
    projectId: null,
    isPrivate: true,
    ...overrides,
  });
}
