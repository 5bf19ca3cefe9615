import { randomUUID } from 'node:crypto';

import { setOffline } from '../support';
import { getTestEnvironment } from '../support/environment';
import {
  getSeededLinkPaths,
  getSkeletons,
  performSteps,
  SCREEN_SCENES,
  waitForContent,
  waitForStartup,
} from '../support/scenes';
import { captureScreenshots, expect, SIZE_GROUPS, test } from '../support/screenshots';

const UNKNOWN_LINK_PATHS = {
  task: `projects/${randomUUID()}/tasks/${randomUUID()}`,
  channel: `conversations/${randomUUID()}`,
  page: `spaces/${randomUUID()}/pages/${randomUUID()}`,
};

/** Keeps the requests for `requestPath` pending until `failRequests` answers them with a 500. */
function createRequestInterceptor(requestPath: RegExp) {
  const { serverUrl } = getTestEnvironment();
  let failRequests;
  const failure = new Promise((resolve) => (failRequests = resolve));
  const addRoutes = (context) =>
    context.route(
      (url) => url.origin === serverUrl && requestPath.test(url.pathname),
      (route) => failure.then(() => route.fulfill({ status: 500 })),
    );
  return { addRoutes, failRequests };
}

async function captureLoadingAndError(page, name, failRequests, sizes?) {
  await expect(getSkeletons(page).first()).toBeVisible();
  await captureScreenshots(page, `loading-${name}`, sizes);

  failRequests();
  await expect(page.getByRole('button', { name: 'Retry' }).first()).toBeVisible();
  await captureScreenshots(page, `error-${name}`, sizes);
}

for (const sizes of SIZE_GROUPS) {
  const [size] = sizes;

  for (const scene of SCREEN_SCENES.filter(({ requestPath }) => requestPath)) {
    test(`${scene.name} without its data, ${size}`, async ({ jonas, openDevice }) => {
      const { addRoutes, failRequests } = createRequestInterceptor(scene.requestPath);
      const path = (await getSeededLinkPaths(jonas))[scene.link];
      const page = await openDevice(jonas, { size, path, addRoutes });
      await performSteps(page, scene);
      await waitForStartup(page);
      await captureLoadingAndError(page, scene.name, failRequests, sizes);

      await setOffline(page, true);
      await captureScreenshots(page, `uncached-${scene.name}`, sizes);
    });
  }

  for (const scene of SCREEN_SCENES) {
    test(`${scene.name} offline, ${size}`, async ({ jonas, openDevice }) => {
      const path = (await getSeededLinkPaths(jonas))[scene.link];
      const page = await openDevice(jonas, { size, path });
      await performSteps(page, scene);
      await waitForContent(page);
      await setOffline(page, true);
      await captureScreenshots(page, `offline-${scene.name}`, sizes);
    });
  }

  for (const [name, path] of Object.entries(UNKNOWN_LINK_PATHS)) {
    test(`${name} without access, ${size}`, async ({ jonas, openDevice }) => {
      const page = await openDevice(jonas, { size, path });
      await expect(page.getByRole('heading', { name: 'No access' })).toBeVisible();
      await captureScreenshots(page, `no-access-${name}`, sizes);
    });
  }
}

test('search without its data', async ({ jonas, openDevice }) => {
  const { addRoutes, failRequests } = createRequestInterceptor(/^\/search$/);
  const page = await openDevice(jonas, { addRoutes });
  await page.getByRole('button', { name: 'Search tasks' }).click();
  await page.getByRole('searchbox').fill('launch');
  await captureLoadingAndError(page, 'search', failRequests);
});
