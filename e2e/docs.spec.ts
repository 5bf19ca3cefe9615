import type { Locator, Page } from '@playwright/test';

import { expect, setOffline, test } from './support';
import { buildNode, buildTaskItem, createSpace, SAMPLE_BLOCKS } from './support/pages';

const getButton = (page: Page, name: string) => page.getByRole('button', { name, exact: true });
const getEditor = (page: Page) => page.getByRole('textbox', { name: 'Page content' });
const getConflictDialog = (page: Page) =>
  page.getByRole('dialog').filter({ hasText: 'Page changed by someone else' });

async function editPage(page: Page, text: string) {
  await getButton(page, 'Edit').click();
  await getEditor(page).fill(text);
}

async function savePage(page: Page, text: string) {
  await editPage(page, text);
  await getButton(page, 'Save').click();
}

function pasteHtml(page: Page, html: string): Promise<void> {
  return getEditor(page).evaluate((editor, pastedHtml) => {
    const clipboardData = new DataTransfer();
    clipboardData.setData('text/html', pastedHtml);
    editor.dispatchEvent(new ClipboardEvent('paste', { clipboardData }));
  }, html);
}

test('the second of two devices to save gets the conflict dialog', async ({ team, openDevice }) => {
  const createPage = await createSpace(team);
  const { path } = await createPage('Welcome');
  const maya = await openDevice(team.owner, { path });
  const jonas = await openDevice(team.member, { path });
  await editPage(jonas, 'Written by Jonas');
  await savePage(maya, 'Written by Maya');
  await expect(maya.getByText('Written by Maya')).toBeVisible();
  await expect(maya.getByRole('img', { name: 'Sending' })).toHaveCount(0);

  await getButton(jonas, 'Save').click();
  await getConflictDialog(jonas).getByRole('button', { name: 'Keep mine' }).click();

  await expect(maya.getByText('Written by Jonas')).toBeVisible();
});

test('two offline saves of one page do not conflict with each other', async ({
  team,
  openDevice,
}) => {
  const createPage = await createSpace(team);
  const { path, apiPath } = await createPage('Welcome', [
    buildNode('taskList', [buildTaskItem('Freeze the copy')]),
  ]);
  const page = await openDevice(team.owner, { path });
  await expect(page.getByRole('checkbox')).toBeVisible();

  await setOffline(page, true);
  await page.getByRole('checkbox').click();
  await savePage(page, 'Second save');
  await setOffline(page, false);

  await expect
    .poll(() => team.owner.api.get(apiPath))
    .toMatchObject({ version: 3, contentJson: expect.stringContaining('Second save') });
});

test('a new page keeps its formatting, link and image', async ({ team, openDevice }) => {
  const createPage = await createSpace(team);
  const { path } = await createPage('Tone of voice');
  const page = await openDevice(team.owner, { path });

  await getButton(page, 'New page in Handbook').click();
  await page.getByRole('textbox', { name: 'Page title' }).fill('Launch');
  await getButton(page, 'Link').click();
  await page.getByRole('menuitem', { name: 'Tone of voice' }).click();
  await getButton(page, 'Image').click();
  const fileChooser = page.waitForEvent('filechooser');
  await page.getByText('Photo library').click();
  await (await fileChooser).setFiles('assets/icon.png');
  await expect(getEditor(page).getByRole('img', { name: 'icon.png' })).toBeVisible();
  await getButton(page, 'Checklist').click();
  await getEditor(page).pressSequentially('Send the press kit');
  await getButton(page, 'Save').click();

  const colleaguePage = await openDevice(team.member, { path });
  await getButton(colleaguePage, 'Launch').click();
  await expect(colleaguePage.getByRole('checkbox', { name: 'Send the press kit' })).toBeVisible();
  await expect(colleaguePage.getByRole('link', { name: 'Tone of voice' })).toBeVisible();
  await expect(getButton(colleaguePage, 'icon.png').locator('img')).toBeVisible();
});

test('a draft survives a restart of the app', async ({ team, openDevice }) => {
  const createPage = await createSpace(team);
  const { path } = await createPage('Welcome');
  const page = await openDevice(team.owner, { path, size: 'phone' });
  await editPage(page, 'Unsaved words');

  await page.reload();
  await getButton(page, 'Continue editing').click();

  await expect(getEditor(page)).toHaveText('Unsaved words');
});

test('pasted HTML is saved with all of its text', async ({ team, openDevice }) => {
  const createPage = await createSpace(team);
  const { path, apiPath } = await createPage('Welcome');
  const page = await openDevice(team.owner, { path });
  const html = `<h5>Prices</h5><table><tr><td>Team</td><td><b>12</b></td></tr></table>
    <p><a href="/relative">Terms</a> <a href="ftp://example.com">Archive</a></p>
    <p><img src="chart.png" alt="Growth chart"></p><ol start="x"><li>Step</li></ol>`;

  await editPage(page, '');
  await pasteHtml(page, html);
  await getButton(page, 'Save').click();

  await expect
    .poll(async () => (await team.owner.api.get(apiPath)).contentJson)
    .toMatch(/heading.*Prices.*Team \| .*bold.*12.*Terms Archive.*Growth chart.*Step/);
});

test('a pasted table becomes one line for each row', async ({ team, openDevice }) => {
  const createPage = await createSpace(team);
  const { path } = await createPage('Prices');
  const page = await openDevice(team.owner, { path });
  await editPage(page, '');
  await getEditor(page).clear();

  await pasteHtml(
    page,
    `<table><thead><tr><th>Plan</th><th>Price</th></tr></thead>
    <tr><td>Team</td><td>12</td></tr>
    <tr><td><p>Pro</p></td><td><p>20</p><p>a month</p></td></tr></table>`,
  );

  await expect(getEditor(page).locator('p')).toHaveText([
    'Plan | Price',
    'Team | 12',
    'Pro | 20 a month',
  ]);
});

test('every block has the same position in the view and the editor', async ({
  team,
  openDevice,
}) => {
  const createPage = await createSpace(team);
  const { path } = await createPage('Blocks', SAMPLE_BLOCKS);
  const page = await openDevice(team.owner, { path });
  const texts = ['Level 1', 'Level 2', 'Level 3', 'Nested', 'Open', 'Quoted', 'Last paragraph'];

  async function measureOffsets(root: Page | Locator) {
    const measureText = (text: string) =>
      root.getByText(text, { exact: true }).last().boundingBox();
    const [origin, ...boxes] = await Promise.all(['First paragraph', ...texts].map(measureText));
    return boxes.map(({ x, y }) => [Math.round(x - origin.x), Math.round(y - origin.y)]);
  }

  const viewOffsets = await measureOffsets(page);
  await getButton(page, 'Edit').click();

  await expect.poll(() => measureOffsets(getEditor(page))).toEqual(viewOffsets);
});

test('Undo restores a deleted page with the page moved inside it', async ({ team, openDevice }) => {
  const createPage = await createSpace(team);
  await createPage('Time off');
  const { path } = await createPage('Holidays');
  const page = await openDevice(team.owner, { path });
  await getButton(page, 'Page options').click();
  await page.getByRole('menuitem', { name: 'Move to…' }).click();
  await page.getByRole('radio', { name: 'Time off' }).click();
  await page.getByRole('link', { name: 'Time off' }).click();

  await getButton(page, 'Page options').click();
  await page.getByRole('menuitem', { name: 'Delete' }).click();
  await expect(page.getByText('A blank page awaits')).toBeVisible();
  await getButton(page, 'Undo').click();

  await expect(getButton(page, 'Holidays')).toBeVisible();
});
