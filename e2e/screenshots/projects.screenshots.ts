import { setOffline } from '../support';
import { selectProjectMenuItem, selectRowMenuItem } from '../support/projects';
import { captureScreenshots, expect, findSeededItem, test } from '../support/screenshots';

async function openProjectScreen(maya, openDevice, menuItemName, projectName = 'Harbour Café') {
  const project = await findSeededItem(maya, '/projects', projectName);
  const page = await openDevice(maya, { path: `projects/${project.id}` });
  await selectProjectMenuItem(page, menuItemName);
  return page;
}

test('project list and new project', async ({ maya, openDevice }) => {
  const page = await openDevice(maya);
  await page.getByRole('tab', { name: 'Projects' }).click();
  await expect(page.getByRole('button', { name: /^Studio move/ })).toBeVisible();
  await captureScreenshots(page, 'projects-list');
  await page.getByRole('searchbox').fill('zeppelin');
  await captureScreenshots(page, 'projects-no-matches');
  await page.getByRole('button', { name: 'Clear search' }).first().click();
  await page.getByRole('button', { name: 'New project' }).click();
  await page.getByRole('textbox', { name: 'Name' }).fill('Summer campaign');
  await page.getByRole('switch', { name: 'Private' }).click();
  await captureScreenshots(page, 'projects-new');
});

test('empty project list', async ({ team, openDevice }) => {
  const page = await openDevice(team.owner);
  await page.getByRole('tab', { name: 'Projects' }).click();
  await expect(page.getByRole('heading', { name: 'No projects yet' })).toBeVisible();
  await captureScreenshots(page, 'projects-empty');
});

test('project settings', async ({ maya, openDevice }) => {
  const page = await openProjectScreen(maya, openDevice, 'Project settings');
  await captureScreenshots(page, 'projects-settings');
  await page.getByRole('switch', { name: 'Private' }).click();
  await captureScreenshots(page, 'projects-make-private');
  await page.getByRole('button', { name: 'Cancel' }).click();
  await page.getByRole('button', { name: /^Delete project/ }).click();
  await captureScreenshots(page, 'projects-delete');
});

test('archived project with a long name', async ({ team, openDevice }) => {
  const name = 'International spring campaign for every region, channel and partner we work with';
  const project = await team.owner.api.post('/projects', {
    workspaceId: team.workspaceId,
    name,
    description: name,
    isPrivate: true,
  });
  await team.owner.api.patch(`/projects/${project.id}`, { archived: true });
  const page = await openDevice(team.owner);
  await page.getByRole('tab', { name: 'Projects' }).click();
  await page.getByRole('button', { name: 'Active' }).click();
  await page.getByRole('radio', { name: 'Archived' }).click();
  await captureScreenshots(page, 'projects-archived');
  await page.getByRole('button', { name }).click();
  await selectProjectMenuItem(page, 'Project settings');
  await captureScreenshots(page, 'projects-settings-archived');
});

test('project members', async ({ maya, openDevice }) => {
  const page = await openProjectScreen(maya, openDevice, 'Members');
  await captureScreenshots(page, 'projects-members');
  await page.getByRole('button', { name: 'Remove Elena Marsh' }).click();
  await captureScreenshots(page, 'projects-members-remove');
  await page.getByRole('button', { name: 'Cancel' }).click();
  await page.getByRole('button', { name: 'Add people' }).click();
  await captureScreenshots(page, 'projects-members-add-empty');
});

test('adding project members', async ({ maya, openDevice }) => {
  const page = await openProjectScreen(maya, openDevice, 'Members', 'Hiring');
  await page.getByRole('button', { name: 'Add people' }).click();
  await page.getByRole('checkbox', { name: 'Jonas Lind' }).click();
  await captureScreenshots(page, 'projects-members-add');
});

test('statuses', async ({ maya, openDevice }) => {
  const page = await openProjectScreen(maya, openDevice, 'Statuses');
  await captureScreenshots(page, 'projects-statuses');
  await selectRowMenuItem(page, 'Done', 'Delete');
  await captureScreenshots(page, 'projects-statuses-delete');
  await page.getByRole('button', { name: 'Cancel' }).click();
  await selectRowMenuItem(page, 'Doing', 'Edit');
  await captureScreenshots(page, 'projects-statuses-edit');
  await page.getByRole('button', { name: 'Close' }).click();
  await setOffline(page, true);
  await captureScreenshots(page, 'projects-statuses-offline');
});
