import { test as baseTest, expect, type BrowserContext, type Page } from '@playwright/test';

import { createDeviceContext, resolveAppPath, type DeviceOptions } from './device';
import { createTeam, type Team, type TestUser } from './users';

interface Fixtures {
  /** A workspace that no other test uses. */
  team: Team;
  /** Starts the app with storage of its own, signed in as `user`, or signed out for null. */
  openDevice: (user: TestUser | null, options?: DeviceOptions) => Promise<Page>;
}

export const test = baseTest.extend<Fixtures>({
  team: async ({}, use) => {
    await use(await createTeam());
  },

  openDevice: async ({ browser }, use) => {
    const contexts: BrowserContext[] = [];
    const uncaughtErrors: string[] = [];

    await use(async (user, options = {}) => {
      const context = await createDeviceContext(browser, user, options);
      contexts.push(context);
      const page = await context.newPage();
      page.on('pageerror', (error) => uncaughtErrors.push(error.stack ?? error.message));
      await page.goto(resolveAppPath(user, options.path));
      return page;
    });

    await Promise.all(contexts.map((context) => context.close()));
    expect(uncaughtErrors, 'uncaught errors in the app').toEqual([]);
  },
});
