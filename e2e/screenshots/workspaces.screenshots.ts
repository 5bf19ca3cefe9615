import { randomUUID } from 'node:crypto';

import { createUser, setOffline } from '../support';
import { fillField, pressButton, selectWorkspaceMenuItem } from '../support/accountSteps';
import { captureScreenshots, expect, test } from '../support/screenshots';

test('workspace picker', async ({ team, openDevice }) => {
  const user = await createUser('Robin Ito');
  const page = await openDevice(user);
  await expect(page.getByText('Welcome, Robin Ito')).toBeVisible();
  await captureScreenshots(page, 'picker-empty');
  await user.api.post('/workspaces', { name: 'Night Market' });
  await team.owner.api.post('/invites', {
    workspaceId: team.workspaceId,
    emails: [user.email],
    role: 'member',
  });
  await expect(page.getByRole('button', { name: 'Accept' })).toBeVisible();
  await captureScreenshots(page, 'picker');
  await pressButton(page, 'Decline');
  await captureScreenshots(page, 'picker-decline');
  await pressButton(page, 'Cancel');
  await pressButton(page, 'New workspace');
  await fillField(page, 'Name', 'Studio North');
  await captureScreenshots(page, 'picker-new-workspace');
  await pressButton(page, 'Close');
  await captureScreenshots(page, 'picker-discard');
});

test('workspace settings', async ({ maya, openDevice }) => {
  const page = await openDevice(maya);
  await selectWorkspaceMenuItem(page, 'Workspace settings');
  await captureScreenshots(page, 'workspace-settings');
  for (const [name, row] of [
    ['workspace-time-zone', /^Time zone/],
    ['workspace-transfer', /^Transfer ownership/],
    ['workspace-delete', /^Delete workspace/],
  ] as const) {
    await pressButton(page, row);
    await captureScreenshots(page, name);
    await pressButton(page, 'Close');
  }
});

test('no access', async ({ maya, openDevice }) => {
  const page = await openDevice(maya, { path: `/workspaces/${randomUUID()}` });
  await expect(page.getByText('No access')).toBeVisible();
  await captureScreenshots(page, 'workspace-no-access');
});

test('members', async ({ maya, openDevice }) => {
  const page = await openDevice(maya);
  await selectWorkspaceMenuItem(page, 'Members');
  await expect(page.getByText('1 pending invite')).toBeVisible();
  await captureScreenshots(page, 'members');
  await pressButton(page, 'Actions for Priya Rao');
  await captureScreenshots(page, 'members-menu');
  await page.getByRole('menuitem', { name: 'Change role' }).click();
  await page.getByRole('radio', { name: 'Guest' }).click();
  await captureScreenshots(page, 'members-role');
  await pressButton(page, 'Close');
  await pressButton(page, 'Actions for Priya Rao');
  await page.getByRole('menuitem', { name: 'Remove from workspace' }).click();
  await captureScreenshots(page, 'members-remove');
  await pressButton(page, 'Cancel');
  await page.getByRole('searchbox').fill('zebra');
  await captureScreenshots(page, 'members-no-matches');
  await pressButton(page, 'Clear search');
  await pressButton(page, 'Invite people');
  await fillField(page, 'E-mail addresses', 'noor@example.org, lee@example.org');
  await page.getByRole('radio', { name: 'Guest' }).click();
  await page.getByRole('checkbox', { name: 'Harbour Café' }).click();
  await captureScreenshots(page, 'members-invite');
});

test('profile', async ({ team, openDevice }) => {
  const page = await openDevice(team.member);
  await pressButton(page, 'Profile');
  await captureScreenshots(page, 'profile');
  for (const [name, row] of [
    ['profile-password', /^Password/],
    ['profile-sign-out', /^Sign out/],
    ['profile-delete', /^Delete account/],
  ] as const) {
    await pressButton(page, row);
    await captureScreenshots(page, name);
    await pressButton(page, 'Close');
  }
  await setOffline(page, true);
  await expect(page.getByRole('status')).toBeVisible();
  await captureScreenshots(page, 'profile-offline');
});

test('an owner’s account deletion', async ({ maya, openDevice }) => {
  const page = await openDevice(maya);
  await pressButton(page, 'Profile');
  await pressButton(page, /^Delete account/);
  await captureScreenshots(page, 'profile-delete-blocked');
});
