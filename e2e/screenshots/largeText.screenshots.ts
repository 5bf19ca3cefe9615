import { selectView } from '../support/board';
import {
  buildWorkspaceMenuSteps,
  getSeededLinkPaths,
  OPEN_AUTOMATIONS_STEPS,
  performSteps,
  SCREEN_SCENES,
  type Scene,
} from '../support/scenes';
import { captureScreenshots, SIZE_GROUPS, test } from '../support/screenshots';

const FONT_SCALE = 2;

/** The main forms and pickers. The variable FONT_SCALE enlarges the text of every other scene. */
const OVERLAY_SCENES: Scene[] = [
  {
    name: 'new-project',
    steps: [
      ['tab', 'Projects'],
      ['button', 'New project'],
    ],
  },
  { name: 'new-task', link: 'project', steps: [['button', 'New task']] },
  { name: 'filter', link: 'project', steps: [['button', /^Filter$/]] },
  {
    name: 'automation-builder',
    link: 'project',
    steps: [...OPEN_AUTOMATIONS_STEPS, ['button', /^When status changes/]],
  },
  { name: 'emoji', link: 'channel', steps: [['button', 'Add emoji']] },
  { name: 'invite', steps: [...buildWorkspaceMenuSteps('Members'), ['button', 'Invite people']] },
];

for (const sizes of SIZE_GROUPS) {
  const [size] = sizes;

  for (const scene of [...SCREEN_SCENES, ...OVERLAY_SCENES]) {
    test(`${scene.name}, ${size}`, async ({ jonas, openDevice }) => {
      const path = (await getSeededLinkPaths(jonas))[scene.link];
      const page = await openDevice(jonas, { size, path, fontScale: FONT_SCALE });
      await performSteps(page, scene);
      await captureScreenshots(page, `large-text-${scene.name}`, sizes);
    });
  }
}

test('project views', async ({ jonas, openDevice }) => {
  const path = (await getSeededLinkPaths(jonas)).project;
  const page = await openDevice(jonas, { size: 'phone', path, fontScale: FONT_SCALE });
  for (const view of ['Table', 'List', 'People']) {
    await selectView(page, view);
    await captureScreenshots(page, `large-text-${view.toLowerCase()}`);
  }
});
