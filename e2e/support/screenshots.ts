import path from 'node:path';

import { expect, type BrowserContext, type Locator, type Page } from '@playwright/test';

import { PROJECT_DIRECTORY } from '../../dev/runner/processes';
import { VIEWPORTS, type DeviceSize } from './device';
import { test as baseTest } from './fixtures';
import { findSmallTargets } from './touchTargets';
import { signInSeededUser, type TestUser } from './users';

export { expect, signInSeededUser };

type ColorScheme = 'dark' | 'light';

interface SaveOptions {
  viewports?: typeof VIEWPORTS;
  /** Awaited before each screenshot. */
  waitUntilReady?: (page: Page) => Promise<void>;
}

const OUTPUT_DIRECTORY =
  process.env.SCREENSHOT_DIRECTORY ?? path.join(PROJECT_DIRECTORY, 'screenshots');
export const SELECTED_SIZES = (process.env.SIZES?.split(',') ??
  Object.keys(VIEWPORTS)) as DeviceSize[];
const SELECTED_THEMES = (process.env.THEMES?.split(',') ?? ['dark', 'light']) as ColorScheme[];

/** A page is stable after this many frames without a DOM mutation. */
const STABLE_FRAME_COUNT = 8;

/** A pane on a tablet is a route on a phone, so each group of sizes navigates separately. */
export const SIZE_GROUPS: DeviceSize[][] = [['tablet', 'portrait'], ['phone']];

/** The seed dates its messages relative to now, within office hours if now is this hour. */
const LOCAL_HOUR = 11;

/** Returns the time zone in which it is now LOCAL_HOUR on UTC's date. */
function getSceneTimeZone(): string {
  const hoursBehindUtc = new Date().getUTCHours() - LOCAL_HOUR;
  return `Etc/GMT${hoursBehindUtc < 0 ? '' : '+'}${hoursBehindUtc}`;
}

/** On a loaded machine, capturing a pending request takes longer than the app's timeout. */
function disableRequestTimeout(): void {
  Object.defineProperty(XMLHttpRequest.prototype, 'timeout', { set() {} });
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
    await use((user, options) => {
      const prepareContext = async (context: BrowserContext) => {
        await context.addInitScript(disableRequestTimeout);
        await options?.addRoutes?.(context);
      };
      return openDevice(user, { theme: 'system', timeZone, ...options, addRoutes: prepareContext });
    });
  },
});

/** Counts frames, not milliseconds, so that a loaded machine waits longer. */
function waitUntilStable(page: Page): Promise<void> {
  return page.evaluate(async (stableFrameCount) => {
    let frameCount = 0;
    const observer = new MutationObserver(() => (frameCount = 0));
    observer.observe(document, { attributes: true, childList: true, subtree: true });
    while (frameCount < stableFrameCount) {
      await new Promise(requestAnimationFrame);
      frameCount += 1;
    }
    observer.disconnect();
  }, STABLE_FRAME_COUNT);
}

function getSkeletons(page: Page): Locator {
  return page.getByRole('progressbar', { name: 'Loading' });
}

/** The start-up screen has no buttons. */
async function waitForStartup(page: Page): Promise<void> {
  await expect(page.getByRole('button', { includeHidden: true }).first()).toBeAttached();
}

export async function waitForContent(page: Page): Promise<void> {
  await waitForStartup(page);
  await expect(getSkeletons(page)).toHaveCount(0);
}

export async function waitForSkeleton(page: Page): Promise<void> {
  await waitForStartup(page);
  await expect(getSkeletons(page).first()).toBeVisible();
}

/** Calls `captureCurrentState` for a page that is not loading. A resize can start a refetch. */
export async function captureScreenshots(
  page: Page,
  name: string,
  sizes?: readonly DeviceSize[],
): Promise<void> {
  await waitForContent(page);
  await captureCurrentState(page, name, sizes, { waitUntilReady: waitForContent });
}

/**
 * Saves the page's current state as `<name>.<size>.<theme>.png`, in each of `sizes` that the
 * variable SIZES selects and each theme that THEMES selects. Also checks its touch targets.
 */
export async function captureCurrentState(
  page: Page,
  name: string,
  sizes: readonly DeviceSize[] = SELECTED_SIZES,
  { viewports = VIEWPORTS, waitUntilReady }: SaveOptions = {},
): Promise<void> {
  const initialViewport = page.viewportSize() ?? VIEWPORTS.tablet;
  for (const size of sizes.filter((candidate) => SELECTED_SIZES.includes(candidate))) {
    await page.setViewportSize(viewports[size]);
    for (const colorScheme of SELECTED_THEMES) {
      await page.emulateMedia({ colorScheme });
      await waitUntilReady?.(page);
      await waitUntilStable(page);
      const fileName = `${name}.${size}.${colorScheme}.png`;
      await page.screenshot({ path: path.join(OUTPUT_DIRECTORY, fileName) });
    }
    expect.soft(await findSmallTargets(page), `small targets in ${name}.${size}`).toEqual([]);
  }
  await page.setViewportSize(initialViewport);
  await waitUntilStable(page);
}

/** Returns the item called `name` from a workspace list such as `/projects`. */
export async function findSeededItem(user: TestUser, listPath: string, name: string) {
  const { items } = await user.api.get(listPath, { workspaceId: user.workspaceId as string });
  const item = items.find((candidate) => candidate.name === name);
  if (!item) throw new Error(`${listPath} has no item named "${name}"`);
  return item;
}
