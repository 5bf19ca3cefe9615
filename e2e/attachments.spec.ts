import { randomBytes, randomUUID } from 'node:crypto';
import { readFile, truncate, writeFile } from 'node:fs/promises';

import { expect, setOffline, test } from './support';
import { createImageFile, openAttachSheet, pickFiles } from './support/attachments';
import { createProject } from './support/projects';

const MEBIBYTE = 1024 * 1024;
const PDF_FILE = {
  name: '中文 plan.pdf',
  mimeType: 'application/pdf',
  buffer: randomBytes(5 * MEBIBYTE),
};

let path: string;

test.beforeEach(async ({ team }) => {
  const { items } = await team.owner.api.get('/conversations', { workspaceId: team.workspaceId });
  path = `conversations/${items[0].id}`;
});

async function sendFiles(page, files, text = '') {
  await openAttachSheet(page);
  await pickFiles(page, files);
  await page.getByRole('textbox', { name: 'Message #general' }).fill(text);
  await page.getByRole('button', { name: 'Send', exact: true }).click();
}

const getDownloadButton = (page) => page.getByRole('button', { name: `Download ${PDF_FILE.name}` });

test('a second member downloads a 5 MB PDF sent with an emoji', async ({ team, openDevice }) => {
  const senderPage = await openDevice(team.owner, { path });
  const recipientPage = await openDevice(team.member, { path });

  await sendFiles(senderPage, PDF_FILE, 'It is ready 🎉');

  await expect(recipientPage.getByRole('article')).toContainText('It is ready 🎉');
  const downloadPromise = recipientPage.waitForEvent('download');
  await getDownloadButton(recipientPage).click();
  const content = await readFile(await (await downloadPromise).path());
  expect(content.equals(PDF_FILE.buffer)).toBe(true);
});

test('a 150 MB file is rejected with the 100 MB limit', async ({ team, openDevice }) => {
  const filePath = test.info().outputPath('Film.mov');
  await writeFile(filePath, '');
  await truncate(filePath, 150 * MEBIBYTE);
  const page = await openDevice(team.owner, { path });

  await openAttachSheet(page);
  await pickFiles(page, filePath);

  await expect(page.getByText('“Film.mov” is larger than the 100 MB limit.')).toBeVisible();
});

test('denied photo access shows the Settings hint, and the file picker opens', async ({
  team,
  openDevice,
}) => {
  const storage = { 'permission:photoLibrary': 'denied' };
  const page = await openDevice(team.owner, { path, storage, size: 'phone' });

  await openAttachSheet(page);

  await expect(page.getByRole('button', { name: 'Allow access in Settings' })).toBeVisible();
  await pickFiles(page, PDF_FILE);
  await expect(page.getByRole('button', { name: `Remove ${PDF_FILE.name}` })).toBeVisible();
});

test('a file sent offline survives a restart and uploads on reconnect', async ({
  team,
  openDevice,
}) => {
  const page = await openDevice(team.owner, { path });
  await expect(page.getByRole('textbox', { name: 'Message #general' })).toBeVisible();
  await setOffline(page, true);
  await sendFiles(page, PDF_FILE);
  await expect(page.getByText('Waiting to upload')).toBeVisible();

  await page.reload();
  await setOffline(page, false);

  await expect(getDownloadButton(page)).toBeVisible();
});

test('a double tap zooms a sent image in the viewer', async ({ team, openDevice }) => {
  const page = await openDevice(team.owner, { path });
  await sendFiles(page, await createImageFile(page, 'Sunset.png'));
  await page.getByRole('button', { name: 'View Sunset.png' }).click();
  const image = page.getByRole('dialog').getByRole('img', { name: 'Sunset.png' }).last();

  await page.getByRole('dialog').dblclick({ delay: 50 });

  await expect
    .poll(async () => (await image.boundingBox()).width)
    .toBeGreaterThan(2 * page.viewportSize().width);
});

test('Retry sends a message whose upload failed', async ({ team, openDevice }) => {
  const page = await openDevice(team.owner, { path });
  await page.context().route('**/uploads', (route) => route.fulfill({ status: 413 }), { times: 1 });
  await sendFiles(page, PDF_FILE);

  await page.getByRole('article').getByRole('button', { name: 'Retry' }).click();

  await expect(getDownloadButton(page)).toBeVisible();
});

test('a file is attached to a task and removed', async ({ team, openDevice }) => {
  const { api } = team.owner;
  const project = await createProject(team);
  const taskId = randomUUID();
  await api.post('/tasks', { id: taskId, projectId: project.id, title: 'Press kit' });
  const page = await openDevice(team.owner, { path: `projects/${project.id}/tasks/${taskId}` });
  await page.getByRole('button', { name: 'Add attachment' }).click();
  await pickFiles(page, PDF_FILE);
  await expect(getDownloadButton(page)).toBeVisible();

  await page.getByRole('button', { name: `Remove ${PDF_FILE.name}` }).click();
  await page.getByRole('button', { name: 'Remove', exact: true }).click();

  await expect
    .poll(() => api.get('/tasks', { projectId: project.id }))
    .toMatchObject({ items: [{ attachments: [] }] });
});
