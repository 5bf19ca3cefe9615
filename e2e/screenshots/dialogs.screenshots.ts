import {
  buildChannelDetailsSteps,
  buildProjectMenuSteps,
  buildWorkspaceMenuSteps,
  getSeededLinkPaths,
  OPEN_AUTOMATIONS_STEPS,
  listSceneVariants,
  performSteps,
  type Scene,
} from '../support/scenes';
import { captureScreenshots, expect, test } from '../support/screenshots';

/** The dialogs that open on seeded content without any typing. */
const DIALOG_SCENES: Scene[] = [
  {
    name: 'channel-edit',
    link: 'channel',
    steps: buildChannelDetailsSteps(['button', 'Edit channel']),
  },
  {
    name: 'channel-leave',
    link: 'channel',
    steps: buildChannelDetailsSteps(['button', 'Leave channel']),
  },
  {
    name: 'channel-add',
    link: 'channel',
    steps: buildChannelDetailsSteps(['button', 'Add people']),
  },
  {
    name: 'channel-remove',
    link: 'channel',
    steps: buildChannelDetailsSteps(['button', 'Remove Priya']),
  },
  {
    name: 'status-reorder',
    link: 'project',
    steps: [
      ...buildProjectMenuSteps('Statuses'),
      ['button', 'Options for Done'],
      ['menuitem', 'Move up'],
    ],
  },
  {
    name: 'automation-delete',
    link: 'project',
    steps: [
      ...OPEN_AUTOMATIONS_STEPS,
      ['button', /^When status changes/],
      ['button', 'Delete automation'],
    ],
  },
  {
    name: 'page-rename',
    link: 'page',
    steps: [
      ['button', 'Page options'],
      ['menuitem', 'Rename'],
    ],
  },
  {
    name: 'invite-revoke',
    steps: [
      ...buildWorkspaceMenuSteps('Members'),
      ['button', /^Actions for .*@/],
      ['menuitem', 'Revoke invite'],
    ],
  },
  {
    name: 'workspace-rename',
    steps: [...buildWorkspaceMenuSteps('Workspace settings'), ['button', /^Name/]],
  },
  {
    name: 'workspace-leave',
    steps: [...buildWorkspaceMenuSteps('Workspace settings'), ['button', 'Leave workspace']],
  },
  {
    name: 'profile-name',
    steps: [
      ['button', 'Profile'],
      ['button', /^Name/],
    ],
  },
];

for (const { scene, size, sizes } of listSceneVariants(DIALOG_SCENES)) {
  test(`${scene.name}, ${size}`, async ({ jonas, openDevice }) => {
    const path = (await getSeededLinkPaths(jonas))[scene.link];
    const page = await openDevice(jonas, { size, path });
    await performSteps(page, scene);
    await expect(page.getByRole('dialog').last()).toBeVisible();
    await captureScreenshots(page, `dialog-${scene.name}`, sizes);
  });
}
