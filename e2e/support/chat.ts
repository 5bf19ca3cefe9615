import type { Locator, Page } from '@playwright/test';

import { longPress } from './gestures';

export function getMessageRow(scope: Page | Locator, text: string | RegExp): Locator {
  return scope.getByRole('article').filter({ hasText: text });
}

export function getComposer(page: Page): Locator {
  return page.getByRole('textbox', { name: /^Message / });
}

export async function sendMessage(page: Page, text: string): Promise<void> {
  await getComposer(page).fill(text);
  await page.getByRole('button', { name: 'Send', exact: true }).click();
}

export async function sendReply(page: Page, text: string): Promise<void> {
  await page.getByRole('textbox', { name: 'Reply' }).fill(text);
  await page.getByRole('button', { name: 'Send reply' }).click();
}

export function openMessageMenu(page: Page, text: string): Promise<void> {
  return longPress(getMessageRow(page, text).getByText(text));
}

export async function selectMessageAction(page: Page, text: string, action: string): Promise<void> {
  await openMessageMenu(page, text);
  await page.getByRole('menuitem', { name: action }).click();
}
