import { expect, test } from './support';
import { expectColumnTitles } from './support/board';
import {
  createProject,
  selectOption,
  selectProjectMenuItem,
  selectRowMenuItem,
} from './support/projects';

test('a new project has three statuses and no cards', async ({ team, openDevice }) => {
  const page = await openDevice(team.owner);
  await page.getByRole('tab', { name: 'Projects' }).click();

  await page.getByRole('button', { name: 'New project' }).click();
  await page.getByRole('textbox', { name: 'Name' }).fill('Launch');
  await page.getByRole('radio', { name: 'Kanban' }).click();
  await page.getByRole('button', { name: 'Create project' }).click();

  for (const name of ['To do', 'Doing', 'Done']) {
    await expect(page.getByRole('group', { name, exact: true })).toBeVisible();
  }
  await expect(page.getByTestId('board-card')).toHaveCount(0);
});

test('an open project follows changes to its privacy and members', async ({ team, openDevice }) => {
  const path = `projects/${(await createProject(team)).id}`;
  const ownerPage = await openDevice(team.owner, { path });
  const memberPage = await openDevice(team.member, { path });
  await expect(memberPage.getByRole('radio', { name: 'Kanban' })).toBeVisible();

  await selectProjectMenuItem(ownerPage, 'Project settings');
  await ownerPage.getByRole('switch', { name: 'Private' }).click();
  await ownerPage.getByRole('button', { name: 'Make private' }).click();
  await expect(memberPage.getByRole('heading', { name: 'No access' })).toBeVisible();

  await ownerPage.getByRole('button', { name: /^Members/ }).click();
  await ownerPage.getByRole('button', { name: 'Add people' }).click();
  await ownerPage.getByRole('checkbox', { name: 'Jonas Lind' }).click();
  await ownerPage.getByRole('button', { name: 'Add 1 person' }).click();
  await expect(memberPage.getByRole('group', { name: 'To do', exact: true })).toBeVisible();
});

test('edited settings keep a colleague’s change to another value', async ({ team, openDevice }) => {
  const { api } = team.owner;
  const path = `projects/${(await createProject(team)).id}`;
  const page = await openDevice(team.owner, { path });
  await selectProjectMenuItem(page, 'Project settings');
  await page.getByRole('textbox', { name: 'Description' }).fill('Spring release');

  await api.patch(`/${path}`, { name: 'Relaunch' });
  await expect(page.getByRole('textbox', { name: 'Name' })).toHaveValue('Relaunch');
  await page.getByRole('button', { name: 'Save changes' }).click();

  await expect
    .poll(() => api.get(`/${path}`))
    .toMatchObject({ name: 'Relaunch', description: 'Spring release' });
});

test('an archived project is listed under Archived', async ({ team, openDevice }) => {
  const page = await openDevice(team.owner, { path: `projects/${(await createProject(team)).id}` });

  await selectProjectMenuItem(page, 'Archive project');
  await page.getByRole('button', { name: 'Back' }).click();
  await page.getByRole('button', { name: 'Active' }).click();
  await page.getByRole('radio', { name: 'Archived' }).click();

  await expect(page.getByRole('button', { name: /^Launch/ })).toBeVisible();
});

test('deleting a project returns to the project list', async ({ team, openDevice }) => {
  const path = `projects/${(await createProject(team)).id}`;
  const page = await openDevice(team.owner, { path, size: 'phone' });

  await selectProjectMenuItem(page, 'Delete project');
  await page.getByRole('textbox', { name: /name to confirm/ }).fill('launch');
  await page.getByRole('button', { name: 'Delete project' }).click();

  await expect(page.getByRole('heading', { name: 'No projects yet' })).toBeVisible();
});

test('deleting a status moves its tasks to a new status', async ({ team, openDevice }) => {
  const project = await createProject(team);
  await team.owner.api.post('/tasks', { projectId: project.id, title: 'Write the brief' });
  const page = await openDevice(team.owner, { path: `projects/${project.id}` });
  await selectProjectMenuItem(page, 'Statuses');

  await page.getByRole('button', { name: 'New status' }).click();
  await page.getByRole('textbox', { name: 'Name' }).fill('Review');
  await page.getByRole('button', { name: 'Create status' }).click();
  await selectRowMenuItem(page, 'To do', 'Delete');
  await selectOption(page, 'Move tasks to', 'Review');
  await page.getByRole('button', { name: 'Delete status' }).click();
  await page.getByRole('button', { name: 'Back' }).click();

  await expectColumnTitles(page, 'Review', ['Write the brief']);
});

test('dragging a status by its handle reorders it', async ({ team, openDevice }) => {
  const project = await createProject(team);
  const page = await openDevice(team.owner, { path: `projects/${project.id}` });
  await selectProjectMenuItem(page, 'Statuses');
  const handles = page.getByTestId('reorder-handle');
  // Waits for the menu's exit transition, during which the overlay absorbs every press.
  await handles.nth(0).hover();

  await handles.nth(0).dragTo(handles.nth(1), { steps: 10, force: true });

  const fetchStatusNames = async () =>
    (await team.owner.api.get(`/projects/${project.id}`)).statuses.map(({ name }) => name);
  await expect.poll(fetchStatusNames).toEqual(['Doing', 'To do', 'Done']);
});
