import { setOffline } from '../support';
import { captureScreenshots, expect, test } from '../support/screenshots';

test('search', async ({ maya, openDevice }) => {
  const page = await openDevice(maya);
  await page.getByRole('button', { name: 'Search tasks' }).click();
  await expect(page.getByText('What are you looking for?')).toBeVisible();
  await captureScreenshots(page, 'search-prompt');

  await page.getByRole('searchbox').fill('pric');
  await expect(page.getByRole('heading', { name: 'Tasks', exact: true })).toBeVisible();
  await captureScreenshots(page, 'search-results');

  await page.getByRole('radio', { name: 'Pages' }).click();
  await page.getByRole('searchbox').fill('zeppelin');
  await expect(page.getByText('No results for “zeppelin”')).toBeVisible();
  await captureScreenshots(page, 'search-empty');

  await setOffline(page, true);
  await page.getByRole('searchbox').fill('client');
  await expect(page.getByRole('button', { name: /client/i }).first()).toBeVisible();
  await captureScreenshots(page, 'search-offline');
});
