import { SERVER_URL_STORAGE_KEY } from '../../dev/storageKeys';
import { getTestEnvironment } from './environment';
import type { TestUser } from './users';

export interface StorageOptions {
  theme?: 'dark' | 'light' | 'system';
  /** Shows the first-run slides. */
  isFirstRun?: boolean;
  /** More localStorage entries, such as a stand-in's `permission:camera`. */
  storage?: Record<string, string>;
}

/** Returns the localStorage of a device on which `user` has signed in and chosen a workspace. */
export function buildDeviceStorage(
  user: TestUser | null,
  { theme, isFirstRun, storage }: StorageOptions,
): Record<string, string> {
  const entries: Record<string, string> = {
    [SERVER_URL_STORAGE_KEY]: getTestEnvironment().serverUrl,
    ...storage,
  };
  if (!isFirstRun) entries['device:hasSeenOnboarding'] = 'true';
  if (theme) entries['device:theme'] = JSON.stringify({ state: { preference: theme }, version: 0 });
  if (user) {
    entries.sessionToken = user.authResult.token;
    entries['crewfox/v1/account'] = JSON.stringify(user.authResult.user);
  }
  if (user?.workspaceId) {
    const key = `crewfox/v1/users/${user.id}/preferences/workspaceId`;
    entries[key] = JSON.stringify(user.workspaceId);
  }
  return entries;
}
