import type { BrowserContext } from '@playwright/test';

import { getTestEnvironment } from '../support/environment';
import { captureScreenshots, expect, test } from '../support/screenshots';

function stubProjectList(response) {
  const { serverUrl } = getTestEnvironment();
  return (context: BrowserContext) =>
    context.route(`${serverUrl}/projects?*`, (route) => route.fulfill(response));
}

test('expired session', async ({ jonas, openDevice }) => {
  const json = { code: 'unauthorized', message: 'The token has expired.' };
  const page = await openDevice(jonas, { addRoutes: stubProjectList({ status: 401, json }) });
  await expect(page.getByText('Your session has ended.')).toBeVisible();
  await captureScreenshots(page, 'session-expired');
});

test('crash', async ({ jonas, openDevice }) => {
  // A project without its other fields makes Home throw.
  const json = { items: [{ id: 'incomplete' }] };
  const page = await openDevice(jonas, { addRoutes: stubProjectList({ json }) });
  await expect(page.getByRole('button', { name: 'Retry' })).toBeVisible();
  await captureScreenshots(page, 'crash');
});
