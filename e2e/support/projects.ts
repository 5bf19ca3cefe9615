import type { Page } from '@playwright/test';

import type { Team } from './users';

/** Creates the project "Launch", or the one that `values` describe, as the team's owner. */
export function createProject({ owner, workspaceId }: Team, values: object = {}) {
  return owner.api.post('/projects', { workspaceId, name: 'Launch', ...values });
}

/** Opens a screen from an open project's menu. */
export async function selectProjectMenuItem(page: Page, name: string): Promise<void> {
  await page.getByRole('button', { name: 'Project options' }).click();
  await page.getByRole('menuitem', { name }).click();
}

/** Selects an action from the menu of a status or a field. */
export async function selectRowMenuItem(page: Page, rowName: string, name: string): Promise<void> {
  await page.getByRole('button', { name: `Options for ${rowName}` }).click();
  await page.getByRole('menuitem', { name }).click();
}

export async function selectOption(page: Page, label: string, name: string): Promise<void> {
  await page.getByRole('combobox', { name: label, exact: true }).click();
  await page.getByRole('radio', { name, exact: true }).click();
}
