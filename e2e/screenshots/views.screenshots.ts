import { longPress, setOffline, startDrag } from '../support';
import { getCard, getColumn, getTableRow, selectView } from '../support/board';
import { dismissOverlay } from '../support/scenes';
import {
  captureScreenshots,
  expect,
  findSeededItem,
  SELECTED_SIZES,
  test,
} from '../support/screenshots';

async function openLaunch(user, openDevice, size = 'tablet') {
  const project = await findSeededItem(user, '/projects', 'Launch');
  const page = await openDevice(user, { path: `projects/${project.id}`, size });
  await expect(getCard(page, 'Write the press release')).toBeVisible();
  return page;
}

test('the four views', async ({ maya, openDevice }) => {
  const page = await openLaunch(maya, openDevice);
  await captureScreenshots(page, 'views-kanban');
  await page.getByRole('button', { name: /^Chat/, expanded: true }).click();
  for (const view of ['Table', 'List', 'People']) {
    await selectView(page, view);
    await captureScreenshots(page, `views-${view.toLowerCase()}`);
  }
});

test.describe('with motion', () => {
  // Under Reduce Motion a dragged card does not tilt.
  test.use({ contextOptions: { reducedMotion: 'no-preference' } });

  test('drags', async ({ maya, openDevice }) => {
    const page = await openLaunch(maya, openDevice);
    const cancelDrag = async () => {
      await page.mouse.move(400, 90);
      await page.mouse.up();
    };

    await startDrag(getCard(page, 'Write the press release'), { x: 500, y: 430 });
    await captureScreenshots(page, 'views-drag-card', ['tablet']);
    await page.mouse.move(980, 300);
    await captureScreenshots(page, 'views-drag-card-to-chat', ['tablet']);
    await cancelDrag();

    await startDrag(
      page.getByRole('complementary').getByText(/tablet screenshots/),
      getColumn(page, 'Doing'),
    );
    await page.mouse.move(550, 580);
    await captureScreenshots(page, 'views-drag-message', ['tablet']);
    await cancelDrag();
  });
});

test('table with a task, an inline error and the chat', async ({ maya, openDevice }) => {
  const page = await openLaunch(maya, openDevice);
  await selectView(page, 'Table');
  await getTableRow(page, 'Pricing page').getByRole('rowheader').click();
  await getTableRow(page, 'Translate')
    .getByRole('button', { name: /^Estimate/ })
    .click();
  await page.getByRole('textbox', { name: 'Estimate' }).fill('abc');
  await captureScreenshots(page, 'views-table-with-task', ['tablet', 'portrait']);

  await selectView(page, 'Kanban');
  await page.getByRole('button', { name: /^Chat/, expanded: false }).click();
  await captureScreenshots(page, 'views-task-with-chat', ['tablet']);
});

for (const size of SELECTED_SIZES) {
  test(`menus, forms and the filter, ${size}`, async ({ maya, openDevice }) => {
    const page = await openLaunch(maya, openDevice, size);
    const captureScene = (name: string) => captureScreenshots(page, `views-${name}`, [size]);

    await longPress(getCard(page, 'Translate'));
    await captureScene('card-menu');
    await dismissOverlay(page);

    await page.getByRole('button', { name: 'Add task to To do' }).click();
    await page.getByLabel('New task title').fill('Book the photographer');
    await captureScene('quick-add');

    await page.getByRole('button', { name: 'New task' }).click();
    await captureScene('new-task');
    await dismissOverlay(page);

    await selectView(page, 'Table');
    await page.getByRole('button', { name: 'Sort or filter by Status' }).click();
    await captureScene('column-menu');
    await page.getByLabel('Sort descending').click();

    await page.getByRole('button', { name: 'Filter', exact: true }).click();
    await page.getByRole('checkbox', { name: 'My tasks' }).click();
    await captureScene('filter');
    await page.getByLabel('Search this project').fill('invoice');
    await page.getByRole('button', { name: 'Done', exact: true }).click();
    await captureScene('no-matches');
  });
}

for (const size of ['portrait', 'phone'] as const) {
  test(`project chat, ${size}`, async ({ jonas, openDevice }) => {
    const page = await openLaunch(jonas, openDevice, size);
    await page.getByRole('button', { name: /^Chat/ }).click();
    await captureScreenshots(page, 'views-chat', [size]);
  });
}

test('empty, offline, archived and no access', async ({ team, openDevice }) => {
  const { workspaceId, owner, member } = team;
  const project = await owner.api.post('/projects', {
    workspaceId,
    name: 'Spring campaign',
    isPrivate: true,
  });
  const path = `projects/${project.id}`;
  const page = await openDevice(owner, { path });
  await selectView(page, 'Table');
  await captureScreenshots(page, 'views-table-empty');
  await selectView(page, 'Kanban');
  await captureScreenshots(page, 'views-kanban-empty');

  await setOffline(page, true);
  await page.getByRole('button', { name: 'Add task to To do' }).click();
  await page.getByLabel('New task title').fill('Draft the brief');
  await page.keyboard.press('Enter');
  await page.getByRole('button', { name: 'Cancel' }).click();
  await captureScreenshots(page, 'views-offline');
  await setOffline(page, false);
  await expect(page.getByLabel('Sending')).toBeHidden();

  await owner.api.patch(`/projects/${project.id}`, { archived: true });
  await expect(page.getByText('This project is archived and read-only.')).toBeVisible();
  await captureScreenshots(page, 'views-archived');

  const memberPage = await openDevice(member, { path });
  await expect(memberPage.getByText('No access')).toBeVisible();
  await captureScreenshots(memberPage, 'views-no-access');
});
