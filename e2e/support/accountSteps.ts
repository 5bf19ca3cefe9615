import type { Page } from '@playwright/test';

import { waitForMail } from './mail';

const CODE_SUBJECT_PATTERN = /^(\d{6}) is your/;

export function pressButton(page: Page, name: string | RegExp): Promise<void> {
  return page.getByRole('button', { name, exact: true }).click();
}

export function fillField(page: Page, name: string, text: string): Promise<void> {
  return page.getByRole('textbox', { name, exact: true }).fill(text);
}

export async function selectWorkspaceMenuItem(page: Page, name: string): Promise<void> {
  await pressButton(page, /^Workspace: /);
  await page.getByRole('menuitem', { name }).click();
}

/** Reads the code from the mail that the SMTP sink received for `email`, and types it. */
export async function enterMailedCode(page: Page, email: string): Promise<void> {
  const { subject } = await waitForMail(email, CODE_SUBJECT_PATTERN);
  await fillField(page, '6-digit code', subject.slice(0, 6));
}
