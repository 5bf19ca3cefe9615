import path from 'node:path';

import type { Page } from '@playwright/test';

import { PROJECT_DIRECTORY } from '../../dev/runner/processes';
import { VIEWPORTS, type DeviceSize } from './device';
import { test as baseTest } from './fixtures';
import { signInSeededUser, type TestUser } from './users';

export { expect } from '@playwright/test';
export { signInSeededUser };

type ColorScheme = 'dark' | 'light';

const OUTPUT_DIRECTORY =
  process.env.SCREENSHOT_DIRECTORY ?? path.join(PROJECT_DIRECTORY, 'screenshots');
export const SELECTED_SIZES = (process.env.SIZES?.split(',') ??
  Object.keys(VIEWPORTS)) as DeviceSize[];
const SELECTED_THEMES = (process.env.THEMES?.split(',') ?? ['dark', 'light']) as ColorScheme[];

/** Longer than the app's animations, which run in JavaScript where Playwright cannot see them. */
const ANIMATION_TIMEOUT_MS = 500;

/** A pane on a tablet is a route on a phone, so each group of sizes navigates separately. */
export const SIZE_GROUPS: DeviceSize[][] = [['tablet', 'portrait'], ['phone']];

/** The seed dates its messages relative to now, within office hours if now is this hour. */
const LOCAL_HOUR = 11;

/** Returns the time zone in which it is now LOCAL_HOUR on UTC's date. */
function getSceneTimeZone(): string {
  const hoursBehindUtc = new Date().getUTCHours() - LOCAL_HOUR;
  return `Etc/GMT${hoursBehindUtc < 0 ? '' : '+'}${hoursBehindUtc}`;
}

/**
 * The end-to-end fixtures, plus the seeded workspace's owner `maya` and its admin `jonas`.
 * A scene that opens #general uses `jonas`, so that Maya's unread badges stay in the other scenes.
 */
export const test = baseTest.extend<object, { maya: TestUser; jonas: TestUser }>({
  maya: [async ({}, use) => use(await signInSeededUser('maya')), { scope: 'worker' }],
  jonas: [async ({}, use) => use(await signInSeededUser('jonas')), { scope: 'worker' }],

  // With the System theme, captureScreenshots switches themes without changing the app's state.
  openDevice: async ({ openDevice }, use) => {
    const timeZone = getSceneTimeZone();
    await use((user, options) => openDevice(user, { theme: 'system', timeZone, ...options }));
  },
});

/**
 * Saves the page's current state as `<name>.<size>.<theme>.png`, in each of `sizes` that the
 * variable SIZES selects and each theme that THEMES selects.
 */
export async function captureScreenshots(
  page: Page,
  name: string,
  sizes: readonly DeviceSize[] = SELECTED_SIZES,
): Promise<void> {
  const initialViewport = page.viewportSize() ?? VIEWPORTS.tablet;
  for (const size of sizes.filter((candidate) => SELECTED_SIZES.includes(candidate))) {
    await page.setViewportSize(VIEWPORTS[size]);
    for (const colorScheme of SELECTED_THEMES) {
      await page.emulateMedia({ colorScheme });
      await page.waitForTimeout(ANIMATION_TIMEOUT_MS);
      const fileName = `${name}.${size}.${colorScheme}.png`;
      await page.screenshot({ path: path.join(OUTPUT_DIRECTORY, fileName) });
    }
  }
  await page.setViewportSize(initialViewport);
}

/** Returns the item called `name` from a workspace list such as `/projects`. */
export async function findSeededItem(user: TestUser, listPath: string, name: string) {
  const { items } = await user.api.get(listPath, { workspaceId: user.workspaceId as string });
  const item = items.find((candidate) => candidate.name === name);
  if (!item) throw new Error(`${listPath} has no item named "${name}"`);
  return item;
}
