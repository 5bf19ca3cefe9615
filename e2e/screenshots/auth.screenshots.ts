import { randomUUID } from 'node:crypto';

import { createUniqueEmail, createUser } from '../support';
import { enterMailedCode, fillField, pressButton } from '../support/accountSteps';
import { captureScreenshots, expect, test } from '../support/screenshots';

test('first run', async ({ openDevice }) => {
  const page = await openDevice(null, { isFirstRun: true });
  await expect(page.getByRole('heading', { name: 'Plan it your way' })).toBeVisible();
  await captureScreenshots(page, 'first-run-projects');
  await pressButton(page, 'Next');
  await expect(page.getByRole('heading', { name: 'Talk beside the work' })).toBeInViewport({
    ratio: 1,
  });
  await captureScreenshots(page, 'first-run-chat');
  await pressButton(page, 'Next');
  await expect(page.getByRole('heading', { name: 'Keep what you learn' })).toBeInViewport({
    ratio: 1,
  });
  await captureScreenshots(page, 'first-run-docs');
});

test('sign-in', async ({ openDevice }) => {
  const page = await openDevice(null, { path: '/sign-in?token=expired' });
  await expect(page.getByText('Couldn’t sign you in')).toBeVisible();
  await captureScreenshots(page, 'sign-in-link-expired');
  await pressButton(page, 'Back to sign-in');
  await captureScreenshots(page, 'sign-in');
  await fillField(page, 'E-mail', 'robin@example.com');
  await fillField(page, 'Password', 'not my password');
  await pressButton(page, 'Sign in');
  await expect(page.getByRole('alert')).toBeVisible();
  await captureScreenshots(page, 'sign-in-error');
});

test('sign-in from an invite link', async ({ openDevice }) => {
  const page = await openDevice(null, { path: `/invites/${randomUUID()}` });
  await expect(page.getByText('To see your invite')).toBeVisible();
  await captureScreenshots(page, 'sign-in-invite');
});

test('sign-up', async ({ openDevice }) => {
  const email = createUniqueEmail();
  const page = await openDevice(null);
  await pressButton(page, 'Create account');
  await fillField(page, 'E-mail', email);
  await captureScreenshots(page, 'sign-up');
  await pressButton(page, 'Send code');
  await fillField(page, '6-digit code', '482');
  await captureScreenshots(page, 'sign-up-code');
  await enterMailedCode(page, email);
  await fillField(page, 'Name', 'Robin Ito');
  await captureScreenshots(page, 'sign-up-name');
});

test('password reset', async ({ openDevice }) => {
  const { email } = await createUser('Robin Ito');
  const page = await openDevice(null);
  await fillField(page, 'E-mail', email);
  await pressButton(page, 'Forgot password?');
  await captureScreenshots(page, 'sign-in-reset-password');
  await pressButton(page, 'Send code');
  await enterMailedCode(page, email);
  await expect(page.getByText('Choose a new password')).toBeVisible();
  await captureScreenshots(page, 'sign-in-new-password');
});
