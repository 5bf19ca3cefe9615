import type { Page } from '@playwright/test';

import type { DeviceSize } from './device';
import { findSeededItem, SIZE_GROUPS } from './screenshots';
import type { TestUser } from './users';

/** A control to press: its role, and its accessible name or a part of it. */
type Step = [role: Parameters<Page['getByRole']>[0], name: string | RegExp];

/** The deep link paths of one workspace's content. */
export type LinkPaths = Record<'project' | 'task' | 'channel' | 'page', string>;

export interface Scene {
  name: string;
  /** The deep link that the steps start from. Without one they start on Home. */
  link?: keyof LinkPaths;
  steps?: Step[];
  /** Matches the request that loads the screen's data, unless an earlier screen has loaded it. */
  requestPath?: RegExp;
}

export const buildProjectMenuSteps = (itemName: string): Step[] => [
  ['button', 'Project options'],
  ['menuitem', new RegExp(`^${itemName}`)],
];

export const buildWorkspaceMenuSteps = (itemName: string): Step[] => [
  ['button', /^Workspace: /],
  ['menuitem', new RegExp(`^${itemName}`)],
];

export const buildChannelDetailsSteps = (step: Step): Step[] => [
  ['button', 'Conversation details'],
  step,
];

export const OPEN_FIELDS_STEPS: Step[] = [
  ...buildProjectMenuSteps('Project settings'),
  ['button', 'Track estimates'],
];

export const OPEN_AUTOMATIONS_STEPS: Step[] = [
  ...buildProjectMenuSteps('Project settings'),
  ['button', 'If this happens'],
];

export const SCREEN_SCENES: Scene[] = [
  { name: 'home', requestPath: /^\/projects$/ },
  { name: 'my-tasks', steps: [['button', 'See all: My tasks']], requestPath: /^\/tasks\/mine$/ },
  { name: 'projects', steps: [['tab', 'Projects']], requestPath: /^\/projects$/ },
  { name: 'project', link: 'project', requestPath: /^\/tasks$/ },
  { name: 'task', link: 'task', requestPath: /^\/tasks$/ },
  { name: 'activity', link: 'task', steps: [['radio', 'Activity']], requestPath: /^\/activity$/ },
  {
    name: 'project-settings',
    link: 'project',
    steps: buildProjectMenuSteps('Project settings'),
  },
  {
    name: 'statuses',
    link: 'project',
    steps: buildProjectMenuSteps('Statuses'),
    requestPath: /^\/tasks$/,
  },
  {
    name: 'fields',
    link: 'project',
    steps: OPEN_FIELDS_STEPS,
    requestPath: /^\/tasks$/,
  },
  {
    name: 'automations',
    link: 'project',
    steps: OPEN_AUTOMATIONS_STEPS,
    requestPath: /^\/automations$/,
  },
  {
    name: 'project-members',
    link: 'project',
    steps: buildProjectMenuSteps('Members'),
    requestPath: /^\/members$/,
  },
  {
    name: 'deleted-tasks',
    link: 'project',
    steps: buildProjectMenuSteps('Recently deleted'),
    requestPath: /^\/tasks\/deleted$/,
  },
  { name: 'chat', steps: [['tab', 'Chat']], requestPath: /^\/conversations$/ },
  { name: 'channel', link: 'channel', requestPath: /^\/messages/ },
  { name: 'thread', link: 'channel', steps: [['button', /\d replies/]] },
  { name: 'channel-details', link: 'channel', steps: [['button', 'Conversation details']] },
  {
    name: 'channel-pins',
    link: 'channel',
    steps: buildChannelDetailsSteps(['radio', 'Pins']),
    requestPath: /^\/messages\/pinned$/,
  },
  {
    name: 'channel-files',
    link: 'channel',
    steps: buildChannelDetailsSteps(['radio', 'Files']),
    requestPath: /\/files$/,
  },
  {
    name: 'channel-browser',
    steps: [
      ['tab', 'Chat'],
      ['button', 'Browse channels'],
    ],
  },
  { name: 'docs', steps: [['tab', 'Docs']], requestPath: /^\/doc-spaces$/ },
  { name: 'page', link: 'page', requestPath: /^\/(docs\/|doc-contents)/ },
  { name: 'page-editor', link: 'page', steps: [['button', /^Edit$/]] },
  {
    name: 'page-history',
    link: 'page',
    steps: [['button', 'Page history']],
    requestPath: /\/versions$/,
  },
  {
    name: 'notifications',
    steps: [['button', /^Notifications/]],
    requestPath: /^\/notifications$/,
  },
  {
    name: 'notification-settings',
    steps: [
      ['button', /^Notifications/],
      ['button', 'Notification settings'],
    ],
    requestPath: /^\/notifications\/settings$/,
  },
  { name: 'members', steps: buildWorkspaceMenuSteps('Members'), requestPath: /^\/members$/ },
  { name: 'workspace-settings', steps: buildWorkspaceMenuSteps('Workspace settings') },
  {
    name: 'time-zone',
    steps: [...buildWorkspaceMenuSteps('Workspace settings'), ['button', /^Time zone/]],
    requestPath: /^\/time-zones$/,
  },
  { name: 'workspace-picker', steps: buildWorkspaceMenuSteps('All workspaces') },
  { name: 'profile', steps: [['button', 'Profile']] },
];

/** These open as a pane on a tablet and as a route on a phone. */
const PANE_LINKS: Scene['link'][] = ['task', 'channel', 'page'];

/** Pairs each scene with each group of sizes that one app start can capture. */
export function listSceneVariants<SceneType extends Scene>(scenes: SceneType[]) {
  return scenes.flatMap((scene) => {
    const sizeGroups: DeviceSize[][] = PANE_LINKS.includes(scene.link)
      ? SIZE_GROUPS
      : [SIZE_GROUPS.flat()];
    return sizeGroups.map((sizes) => ({ scene, sizes, size: sizes[0] }));
  });
}

export async function performSteps(page: Page, { steps = [] }: Scene): Promise<void> {
  for (const [role, name] of steps) await page.getByRole(role, { name }).click();
}

export async function getSeededLinkPaths(user: TestUser): Promise<LinkPaths> {
  const project = await findSeededItem(user, '/projects', 'Launch');
  const channel = await findSeededItem(user, '/conversations', 'design-review');
  const space = await findSeededItem(user, '/doc-spaces', 'Handbook');
  const { items: tasks } = await user.api.get('/tasks', { projectId: project.id });
  const { items: pages } = await user.api.get('/docs', { spaceId: space.id });
  const task = tasks.find(({ title }) => title === 'Pricing page, final layout');
  const page = pages.find(({ title }) => title === 'Launch checklist');
  return {
    project: `projects/${project.id}`,
    task: `projects/${project.id}/tasks/${task.id}`,
    channel: `conversations/${channel.id}`,
    page: `spaces/${space.id}/pages/${page.id}`,
  };
}

/** Presses the backdrop, because a popover has no Close button. */
export function dismissOverlay(page: Page): Promise<void> {
  return page.mouse.click(200, 20);
}
