import { randomUUID } from 'node:crypto';

import { range } from 'es-toolkit';

import { dragAndDrop, expect, longPress, setOffline, startDrag, test } from './support';
import {
  expectColumnTitles,
  expectTitleOrder,
  getCard,
  getColumn,
  getTableRow,
  selectView,
} from './support/board';
import { createProject } from './support/projects';

/** Creates the project "Launch". `titlesByStatus` holds the titles of To do, Doing and Done. */
async function createBoard(team, ...titlesByStatus: string[][]) {
  const { owner } = team;
  const project = await createProject(team);
  const projectId = project.id;
  for (const [index, titles] of titlesByStatus.entries()) {
    const statusId = project.statuses[index].id;
    for (const title of titles) {
      await owner.api.post('/tasks', { id: randomUUID(), projectId, statusId, title });
    }
  }

  const fetchTask = async (title: string) => {
    const { items } = await owner.api.get('/tasks', { projectId });
    return items.find((task) => task.title === title);
  };
  const updateTask = async (title: string, patch: object) =>
    owner.api.patch(`/tasks/${(await fetchTask(title)).id}`, patch);
  return { project, path: `projects/${projectId}`, fetchTask, updateTask };
}

test('a card dragged to Done is completed and ticked in the List', async ({ team, openDevice }) => {
  const { path, fetchTask } = await createBoard(team, ['Write copy']);
  const page = await openDevice(team.owner, { path });

  await dragAndDrop(getCard(page, 'Write copy'), getColumn(page, 'Done'));
  await selectView(page, 'List');

  await expect(page.getByRole('checkbox', { name: 'Done: Write copy' })).toBeChecked();
  await expect.poll(async () => (await fetchTask('Write copy')).completedAt).not.toBeNull();
});

test('a second member sees moves within and between columns', async ({ team, openDevice }) => {
  const { path } = await createBoard(team, ['Alpha', 'Bravo', 'Charlie'], ['Delta']);
  const [ownerPage, memberPage] = await Promise.all([
    openDevice(team.owner, { path }),
    openDevice(team.member, { path }),
  ]);
  await expectColumnTitles(memberPage, 'To do', ['Alpha', 'Bravo', 'Charlie']);

  await dragAndDrop(getCard(ownerPage, 'Alpha'), getCard(ownerPage, 'Bravo'));
  await expectColumnTitles(memberPage, 'To do', ['Bravo', 'Alpha', 'Charlie']);

  await dragAndDrop(getCard(ownerPage, 'Charlie'), getCard(ownerPage, 'Delta'));
  await expectColumnTitles(memberPage, 'Doing', ['Charlie', 'Delta']);
});

test('a card dropped under a filter lands where it was dropped', async ({ team, openDevice }) => {
  const { path } = await createBoard(team, ['Web A', 'Print A', 'Web B', 'Print B', 'Web C']);
  const page = await openDevice(team.owner, { path });
  await page.getByRole('button', { name: 'Filter', exact: true }).click();
  await page.getByLabel('Search this project').fill('web');
  await page.getByRole('button', { name: 'Done', exact: true }).click();

  await dragAndDrop(getCard(page, 'Web C'), getCard(page, 'Web B'));

  await expect(page.getByLabel('Sending')).toBeHidden();
  await expectColumnTitles(page, 'To do', ['Web A', 'Web C', 'Web B']);
  await page.getByRole('button', { name: 'Remove filter web' }).click();
  await expectColumnTitles(page, 'To do', ['Web A', 'Web C', 'Print A', 'Web B', 'Print B']);
});

test('a drag survives the recycling of its cell while a column auto-scrolls', async ({
  team,
  openDevice,
}) => {
  const titles = ['First', ...range(28).map((index) => `Task ${index}`), 'Last'];
  const { path, fetchTask } = await createBoard(team, titles);
  const page = await openDevice(team.owner, { path });

  await startDrag(getCard(page, 'First'), { x: 200, y: 815 });
  await expect(getCard(page, 'Last')).toBeInViewport();
  await expect.poll(async () => (await getCard(page, 'Last').boundingBox()).y).toBeLessThan(700);
  await page.mouse.up();

  const { order: lastOrder } = await fetchTask('Last');
  await expect.poll(async () => (await fetchTask('First')).order).toBeGreaterThan(lastOrder);
});

test('the board auto-scrolls to an off-screen column on a phone', async ({ team, openDevice }) => {
  const { path } = await createBoard(team, ['Write copy']);
  const page = await openDevice(team.owner, { path, size: 'phone' });

  await startDrag(getCard(page, 'Write copy'), { x: 375, y: 400 });
  await expect(getColumn(page, 'Done')).toBeInViewport({ ratio: 0.9 });
  await page.mouse.up();

  await expectColumnTitles(page, 'Done', ['Write copy']);
});

test('a long press moves a card through its menu on a phone', async ({ team, openDevice }) => {
  const { path } = await createBoard(team, ['Write copy']);
  const page = await openDevice(team.owner, { path, size: 'phone' });

  await longPress(getCard(page, 'Write copy'));
  await page.getByRole('menuitem', { name: 'Move to…' }).click();
  await page.getByRole('radio', { name: 'Doing' }).click();

  await expectColumnTitles(page, 'Doing', ['Write copy']);
});

test('a drag between People lanes reassigns the task', async ({ team, openDevice }) => {
  const { path, fetchTask, updateTask } = await createBoard(team, ['Write copy']);
  await updateTask('Write copy', { assigneeIds: [team.owner.id] });
  const page = await openDevice(team.owner, { path });
  await selectView(page, 'People');

  await dragAndDrop(getCard(page, 'Write copy'), getColumn(page, 'Jonas Lind'));

  await expect
    .poll(async () => (await fetchTask('Write copy')).assigneeIds)
    .toEqual([team.member.id]);
});

test('text in a number cell shows an inline error and is not saved', async ({
  team,
  openDevice,
}) => {
  const { project, path, fetchTask } = await createBoard(team, ['Write copy']);
  await team.owner.api.post('/fields', { projectId: project.id, name: 'Estimate', type: 'number' });
  const page = await openDevice(team.owner, { path });
  await selectView(page, 'Table');

  await getTableRow(page, 'Write copy').getByRole('button', { name: 'Estimate: Empty' }).click();
  await page.getByRole('textbox', { name: 'Estimate' }).fill('abc');
  await page.keyboard.press('Enter');

  await expect(page.getByRole('alert')).toHaveText('Enter a number');
  await expect(page.getByRole('textbox', { name: 'Estimate' })).toHaveValue('abc');
  expect((await fetchTask('Write copy')).customValues).toEqual({});
});

test('the view and its sort are restored after a restart', async ({ team, openDevice }) => {
  const { path } = await createBoard(team, ['Step 2', 'Step 10', 'Step 1']);
  const page = await openDevice(team.owner, { path });
  await selectView(page, 'Table');
  await page.getByRole('button', { name: 'Sort or filter by Title' }).click();
  await page.getByLabel('Sort descending').click();

  await page.reload();

  await expectTitleOrder(page.getByTestId('table-row'), ['Step 10', 'Step 2', 'Step 1']);
});

test('an offline edit and message survive a restart and then sync', async ({
  team,
  openDevice,
}) => {
  const { path } = await createBoard(team, ['Write copy']);
  const [page, memberPage] = await Promise.all([
    openDevice(team.owner, { path }),
    openDevice(team.member, { path }),
  ]);
  const composer = page.getByRole('textbox', { name: /^Message/ });
  const banner = page.getByRole('status').getByText('Offline – changes will sync');
  await expect(composer).toBeVisible();
  await page.waitForFunction(() => Object.values(localStorage).join().includes('Write copy'));

  await setOffline(page, true);
  await composer.fill('Renamed it on the train');
  await page.getByRole('button', { name: 'Send', exact: true }).click();
  await getCard(page, 'Write copy').click();
  await page.getByRole('textbox', { name: 'Title' }).fill('Write final copy');
  await page.getByRole('button', { name: 'Close task' }).click();
  await page.reload();

  await expect(banner).toBeVisible();
  await expect(getCard(page, 'Write final copy').getByLabel('Sending')).toBeVisible();
  await expect(page.getByRole('complementary').getByRole('img', { name: 'Sending' })).toBeVisible();

  await setOffline(page, false);

  await expect(banner).toBeHidden();
  await expect(page.getByLabel('Sending')).toHaveCount(0);
  await expect(getCard(memberPage, 'Write final copy')).toBeVisible();
  await expect(memberPage.getByTestId('message-list')).toContainText('Renamed it on the train');
});

test('a message dropped on a column becomes a task there', async ({ team, openDevice }) => {
  const { project, path } = await createBoard(team, [], ['Write copy']);
  await team.member.api.sendMessage(project.conversationId, 'We need screenshots');
  const [ownerPage, memberPage] = await Promise.all([
    openDevice(team.owner, { path }),
    openDevice(team.member, { path }),
  ]);

  const message = ownerPage.getByRole('complementary').getByText('We need screenshots');
  await startDrag(message, getCard(ownerPage, 'Write copy'));
  await expect(getColumn(ownerPage, 'Doing').getByText('Drop to create a task')).toBeVisible();
  await ownerPage.mouse.up();

  await expectColumnTitles(memberPage, 'Doing', ['We need screenshots', 'Write copy']);
  await expect(memberPage.getByRole('complementary').getByText('Doing')).toBeVisible();
});

test('a card dropped on the chat is shared and stays current', async ({ team, openDevice }) => {
  const { project, path, updateTask } = await createBoard(team, ['Write copy']);
  const [ownerPage, memberPage] = await Promise.all([
    openDevice(team.owner, { path }),
    openDevice(team.member, { path }),
  ]);
  const memberChat = memberPage.getByRole('complementary');

  await dragAndDrop(getCard(ownerPage, 'Write copy'), ownerPage.getByRole('complementary'));
  await expect(memberChat.getByText('Write copy')).toBeVisible();
  await expect(memberChat.getByText('To do')).toBeVisible();

  await updateTask('Write copy', { statusId: project.statuses[1].id });
  await expect(memberChat.getByText('Doing')).toBeVisible();
});

test('the open task’s card stays in view beside the task and the chat', async ({
  team,
  openDevice,
}) => {
  const { path } = await createBoard(team, [], [], ['Write copy']);
  const page = await openDevice(team.owner, { path });
  await getCard(page, 'Write copy').click();

  await page.getByRole('button', { name: 'Chat', expanded: false }).click();

  await expect(page.getByRole('complementary')).toHaveCount(2);
  await expect(getCard(page, 'Write copy')).toBeInViewport({ ratio: 1 });
});
