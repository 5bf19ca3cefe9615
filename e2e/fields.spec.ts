import { expect, test } from './support';
import { getTableRow } from './support/board';
import { createProject, selectRowMenuItem } from './support/projects';

test('a new select field becomes a table column', async ({ team, openDevice }) => {
  const project = await createProject(team, { defaultView: 'table' });
  await team.owner.api.post('/tasks', { projectId: project.id, title: 'Menu' });
  const page = await openDevice(team.owner, { path: `projects/${project.id}` });
  await page.getByRole('button', { name: 'Fields' }).click();

  await page.getByRole('button', { name: 'New field' }).click();
  await page.getByRole('textbox', { name: 'Name' }).fill('Format');
  await page.getByRole('radio', { name: 'Select' }).click();
  await page.getByRole('textbox', { name: 'Option 1' }).fill('Print');
  await page.keyboard.press('Enter');
  await expect(page.getByRole('textbox', { name: 'Option 2' })).toBeFocused();
  await page.keyboard.type('Web');
  await page.getByRole('button', { name: 'Create field' }).click();
  await page.getByRole('button', { name: 'Back' }).click();

  await getTableRow(page, 'Menu')
    .getByRole('button', { name: /^Format/ })
    .click();
  await expect(page.getByRole('radio')).toHaveText(['Print', 'Web']);
});

test('a renamed option keeps its tasks', async ({ team, openDevice }) => {
  const { api } = team.owner;
  const projectId = (await createProject(team, { defaultView: 'table' })).id;
  await api.post('/fields', { projectId, name: 'Format', type: 'select', options: ['Print'] });
  const [field] = (await api.get('/fields', { projectId })).items;
  await api.post('/tasks', { projectId, title: 'Menu', customValues: { [field.id]: 'Print' } });
  const page = await openDevice(team.owner, { path: `projects/${projectId}` });
  await page.getByRole('button', { name: 'Fields' }).click();

  await selectRowMenuItem(page, 'Format', 'Edit');
  await page.getByRole('textbox', { name: 'Option 1' }).fill('Paper');
  await page.getByRole('button', { name: 'Save' }).click();
  await page.getByRole('button', { name: 'Back' }).click();

  await expect(page.getByRole('button', { name: 'Format: Paper' })).toBeAttached();
});

test('a moved option keeps its new position', async ({ team, openDevice }) => {
  const { api } = team.owner;
  const projectId = (await createProject(team)).id;
  await api.post('/fields', { projectId, name: 'Size', type: 'select', options: ['M', 'S'] });
  const page = await openDevice(team.owner, { path: `projects/${projectId}` });

  await page.getByRole('button', { name: 'Fields' }).click();
  await selectRowMenuItem(page, 'Size', 'Edit');
  await page.getByRole('button', { name: 'Move or remove option 2' }).click();
  await page.getByRole('menuitem', { name: 'Move up' }).click();
  await page.getByRole('button', { name: 'Save' }).click();

  await expect
    .poll(() => api.get('/fields', { projectId }))
    .toMatchObject({ items: [{ options: ['S', 'M'] }] });
});
