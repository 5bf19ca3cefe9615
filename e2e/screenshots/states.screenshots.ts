import { randomUUID } from 'node:crypto';

import { setOffline } from '../support';
import { createRequestInterceptor } from '../support/requestInterceptor';
import {
  getSeededLinkPaths,
  listSceneVariants,
  performSteps,
  SCREEN_SCENES,
} from '../support/scenes';
import {
  captureScreenshots,
  expect,
  captureCurrentState,
  SIZE_GROUPS,
  test,
  waitForContent,
  waitForSkeleton,
} from '../support/screenshots';

const LOADING_SCENES = SCREEN_SCENES.filter(({ requestPath }) => requestPath);

const UNKNOWN_LINK_PATHS = {
  task: `projects/${randomUUID()}/tasks/${randomUUID()}`,
  channel: `conversations/${randomUUID()}`,
  page: `spaces/${randomUUID()}/pages/${randomUUID()}`,
};

async function captureLoadingAndError(page, name, failRequests, sizes?) {
  await waitForSkeleton(page);
  await captureCurrentState(page, `loading-${name}`, sizes);

  failRequests();
  await expect(page.getByRole('button', { name: 'Retry' }).first()).toBeVisible();
  await captureScreenshots(page, `error-${name}`, sizes);
}

for (const { scene, size, sizes } of listSceneVariants(LOADING_SCENES)) {
  test(`${scene.name} without its data, ${size}`, async ({ jonas, openDevice }) => {
    const { addRoutes, failRequests } = createRequestInterceptor(scene.requestPath);
    const path = (await getSeededLinkPaths(jonas))[scene.link];
    const page = await openDevice(jonas, { size, path, addRoutes });
    await performSteps(page, scene);
    await captureLoadingAndError(page, scene.name, failRequests, sizes);

    await setOffline(page, true);
    await captureScreenshots(page, `uncached-${scene.name}`, sizes);
  });
}

for (const { scene, size, sizes } of listSceneVariants(SCREEN_SCENES)) {
  test(`${scene.name} offline, ${size}`, async ({ jonas, openDevice }) => {
    const path = (await getSeededLinkPaths(jonas))[scene.link];
    const page = await openDevice(jonas, { size, path });
    await performSteps(page, scene);
    await waitForContent(page);
    await setOffline(page, true);
    await captureScreenshots(page, `offline-${scene.name}`, sizes);
  });
}

for (const sizes of SIZE_GROUPS) {
  const [size] = sizes;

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

test('start-up without the workspace list', async ({ jonas, openDevice }) => {
  const { addRoutes, failRequests } = createRequestInterceptor(/^\/workspaces$/);
  const page = await openDevice(jonas, { addRoutes });
  await expect(page.getByText('Crewfox')).toBeVisible();
  await captureCurrentState(page, 'loading-startup');

  failRequests();
  await expect(page.getByRole('button', { name: 'Retry' })).toBeVisible();
  await captureScreenshots(page, 'error-startup');
});
