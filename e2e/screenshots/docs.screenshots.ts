import { setOffline } from '../support';
import { pressButton } from '../support/accountSteps';
import { createSpace, SAMPLE_BLOCKS } from '../support/pages';
import { captureScreenshots, expect, SIZE_GROUPS, test } from '../support/screenshots';

for (const sizes of SIZE_GROUPS) {
  const [size] = sizes;

  test(`reading docs, ${size}`, async ({ maya, openDevice }) => {
    const page = await openDevice(maya, { size });
    await page.getByRole('tab', { name: 'Docs' }).click();
    await pressButton(page, 'Show pages in How we work');
    await captureScreenshots(page, 'docs-tree', sizes);

    await page.getByRole('searchbox', { name: 'Search docs' }).fill('review');
    await expect(page.getByText('Thursdays')).toBeVisible();
    await captureScreenshots(page, 'docs-search', sizes);
    await pressButton(page, 'Clear search');

    await pressButton(page, 'How we work');
    await captureScreenshots(page, 'docs-page-children', sizes);

    await page.getByRole('button', { name: /Launch checklist Updated/ }).click();
    await expect(page.getByText('One week before')).toBeVisible();
    await captureScreenshots(page, 'docs-page', sizes);

    await pressButton(page, 'Page options');
    await page.getByRole('menuitem', { name: 'Move to…' }).click();
    await captureScreenshots(page, 'docs-move', sizes);
    await page.getByRole('radio', { name: 'How we work' }).click();

    await pressButton(page, 'Page history');
    await page.getByRole('button', { name: /Jonas Lind/ }).waitFor();
    await captureScreenshots(page, 'docs-history', sizes);
    await page.getByRole('button', { name: /Jonas Lind/ }).click();
    await expect(page.getByText('Restore this version')).toBeVisible();
    await captureScreenshots(page, 'docs-history-version', sizes);
  });

  test(`a conflicting edit, ${size}`, async ({ team, openDevice }) => {
    const createPage = await createSpace(team);
    const { path, apiPath } = await createPage('Every kind of block', SAMPLE_BLOCKS);
    const page = await openDevice(team.owner, { size, path });
    await expect(page.getByText('First paragraph')).toBeVisible();
    await captureScreenshots(page, 'docs-blocks-view', sizes);

    await setOffline(page, true);
    await pressButton(page, 'Edit');
    await page.getByRole('textbox', { name: 'Page title' }).fill('Every block');
    await captureScreenshots(page, 'docs-blocks-editor', sizes);
    await pressButton(page, 'Save');
    await captureScreenshots(page, 'docs-offline', sizes);

    await team.member.api.patch(apiPath, { version: 1, title: 'All the blocks' });
    await setOffline(page, false);
    await expect(page.getByRole('dialog')).toBeVisible();
    await captureScreenshots(page, 'docs-conflict', sizes);
    await pressButton(page, 'Reload');
    await captureScreenshots(page, 'docs-draft', sizes);
    await pressButton(page, 'Discard');
    await captureScreenshots(page, 'docs-discard-draft', sizes);
  });
}

test('the editor', async ({ maya, openDevice }) => {
  const page = await openDevice(maya);
  await page.getByRole('tab', { name: 'Docs' }).click();
  await pressButton(page, 'Logo and colours');
  await captureScreenshots(page, 'docs-page-image', ['tablet', 'portrait']);
  await pressButton(page, 'Edit');
  await page.getByRole('textbox', { name: 'Page content' }).getByText('Palette').click();
  await captureScreenshots(page, 'docs-editor');
  await pressButton(page, 'Link');
  await captureScreenshots(page, 'docs-link');
});

test('the first space', async ({ team, openDevice }) => {
  const page = await openDevice(team.owner);
  await page.getByRole('tab', { name: 'Docs' }).click();
  await expect(page.getByText('Start your team’s wiki')).toBeVisible();
  await captureScreenshots(page, 'docs-no-spaces');

  await pressButton(page, 'Create space');
  await page.getByRole('textbox', { name: 'Name' }).fill('Handbook');
  await captureScreenshots(page, 'docs-new-space');

  await pressButton(page, 'Create space');
  await expect(page.getByText('A blank page awaits')).toBeVisible();
  await captureScreenshots(page, 'docs-no-pages');

  await pressButton(page, 'Options for Handbook');
  await page.getByRole('menuitem', { name: 'Delete space' }).click();
  await captureScreenshots(page, 'docs-delete-space');
});
