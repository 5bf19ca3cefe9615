import { selectView } from '../support/board';
import { createOverflowWorkspace } from '../support/overflowWorkspace';
import {
  buildChannelDetailsSteps,
  buildProjectMenuSteps,
  listSceneVariants,
  performSteps,
  SCREEN_SCENES,
  type Scene,
} from '../support/scenes';
import { captureScreenshots, expect, test as baseTest } from '../support/screenshots';

const test = baseTest.extend({
  workspace: [async ({}, use) => use(await createOverflowWorkspace()), { scope: 'worker' }],
});

/** The dialogs whose titles quote a name. */
const DIALOG_SCENES: Scene[] = [
  {
    name: 'project-delete',
    link: 'project',
    steps: [...buildProjectMenuSteps('Project settings'), ['button', /^Delete project/]],
  },
  {
    name: 'channel-remove',
    link: 'channel',
    steps: buildChannelDetailsSteps(['button', 'Remove Maximiliane']),
  },
  {
    name: 'page-move',
    link: 'page',
    steps: [
      ['button', 'Page options'],
      ['menuitem', 'Move to…'],
    ],
  },
];

for (const { scene, size, sizes } of listSceneVariants([...SCREEN_SCENES, ...DIALOG_SCENES])) {
  test(`${scene.name}, ${size}`, async ({ workspace: { user, linkPaths }, openDevice }) => {
    const page = await openDevice(user, { size, path: linkPaths[scene.link] });
    await performSteps(page, scene);
    await captureScreenshots(page, `overflow-${scene.name}`, sizes);
  });
}

test('project views', async ({ workspace: { user, linkPaths }, openDevice }) => {
  const page = await openDevice(user, { size: 'phone', path: linkPaths.project });
  for (const view of ['Table', 'List', 'People']) {
    await selectView(page, view);
    await captureScreenshots(page, `overflow-${view.toLowerCase()}`);
  }
});

test('search results', async ({ workspace: { user }, openDevice }) => {
  const page = await openDevice(user);
  await page.getByRole('button', { name: 'Search tasks' }).click();
  await page.getByRole('searchbox').fill('campaign');
  await expect(page.getByRole('heading', { name: 'Tasks', exact: true })).toBeVisible();
  await captureScreenshots(page, 'overflow-search');
});
