import { FONT_SCALE_STORAGE_KEY, SERVER_URL_STORAGE_KEY } from '../../dev/storageKeys';
import { getTestEnvironment } from './environment';
import type { TestUser } from './users';

export interface StorageOptions {
  theme?: 'dark' | 'light' | 'system';
  /** The system's text size, where 2 is 200%. It defaults to the variable FONT_SCALE. */
  fontScale?: number;
  /** Shows the first-run slides. */
  isFirstRun?: boolean;
  /** More localStorage entries, such as a stand-in's `permission:camera`. */
  storage?: Record<string, string>;
}

/** Returns the localStorage of a device on which `user` has signed in and chosen a workspace. */
export function buildDeviceStorage(
  user: TestUser | null,
  { theme, fontScale = Number(process.env.FONT_SCALE), isFirstRun, storage }: StorageOptions,
): Record<string, string> {
  const entries: Record<string, string> = {
    [SERVER_URL_STORAGE_KEY]: getTestEnvironment().serverUrl,
    ...storage,
  };
  if (!isFirstRun) entries['device:hasSeenOnboarding'] = 'true';
  if (fontScale) entries[FONT_SCALE_STORAGE_KEY] = String(fontScale);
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
