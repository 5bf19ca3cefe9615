import { selectRowMenuItem } from '../support/projects';
import { createRequestInterceptor } from '../support/requestInterceptor';
import { captureScreenshots, expect, findSeededItem, test } from '../support/screenshots';

async function openFields(maya, openDevice, projectName) {
  const project = await findSeededItem(maya, '/projects', projectName);
  const page = await openDevice(maya, { path: `projects/${project.id}` });
  await page.getByRole('button', { name: 'Fields' }).click();
  return page;
}

test('field list', async ({ maya, openDevice }) => {
  const page = await openFields(maya, openDevice, 'Harbour Café');
  await captureScreenshots(page, 'fields-list');
  await selectRowMenuItem(page, 'Budget', 'Delete');
  await captureScreenshots(page, 'fields-delete');
  await page.getByRole('button', { name: 'Cancel' }).click();
  await selectRowMenuItem(page, 'Format', 'Edit');
  await captureScreenshots(page, 'fields-edit-options');
  await page.getByRole('button', { name: 'Move or remove option 1' }).click();
  await page.getByRole('menuitem', { name: 'Remove' }).click();
  await page.getByRole('button', { name: 'Save' }).click();
  await expect(page.getByText('Delete options in use?')).toBeVisible();
  await captureScreenshots(page, 'fields-delete-options');
});

test('failed confirmation', async ({ maya, openDevice }) => {
  const page = await openFields(maya, openDevice, 'Harbour Café');
  const { addRoutes, failRequests } = createRequestInterceptor(/^\/fields\//);
  await addRoutes(page.context());
  failRequests();
  await selectRowMenuItem(page, 'Budget', 'Delete');
  await page.getByRole('button', { name: 'Delete field' }).click();
  await expect(page.getByRole('alert')).toBeVisible();
  await captureScreenshots(page, 'fields-delete-error');
});

test('first field', async ({ maya, openDevice }) => {
  const page = await openFields(maya, openDevice, 'Hiring');
  await captureScreenshots(page, 'fields-empty');
  await page.getByRole('button', { name: 'Add a field' }).click();
  await page.getByRole('radio', { name: 'Select' }).click();
  await captureScreenshots(page, 'fields-new');
});
