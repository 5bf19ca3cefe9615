import { getSeededLinkPaths, performSteps, type Scene } from '../support/scenes';
import { captureScreenshots, SELECTED_SIZES, test } from '../support/screenshots';

/** The menus and pickers that open on seeded content. */
const MENU_SCENES: Scene[] = [
  { name: 'workspace', steps: [['button', /^Workspace: /]] },
  { name: 'project', link: 'project', steps: [['button', 'Project options']] },
  { name: 'task', link: 'task', steps: [['button', 'Task actions']] },
  { name: 'task-priority', link: 'task', steps: [['button', 'Priority:']] },
  { name: 'task-assignees', link: 'task', steps: [['button', 'Assignees:']] },
  { name: 'task-due-date', link: 'task', steps: [['button', 'Due date:']] },
  {
    name: 'filter-condition',
    link: 'project',
    steps: [
      ['button', /^Filter$/],
      ['button', /^Assignees/],
    ],
  },
  {
    name: 'space',
    steps: [
      ['tab', 'Docs'],
      ['button', 'Options for Handbook'],
    ],
  },
  { name: 'page', link: 'page', steps: [['button', 'Page options']] },
];

// A menu is positioned when it opens, so each size opens its own.
for (const size of SELECTED_SIZES) {
  for (const scene of MENU_SCENES) {
    test(`${scene.name}, ${size}`, async ({ jonas, openDevice }) => {
      const path = (await getSeededLinkPaths(jonas))[scene.link];
      const page = await openDevice(jonas, { size, path });
      await performSteps(page, scene);
      await captureScreenshots(page, `menu-${scene.name}`, [size]);
    });
  }
}
