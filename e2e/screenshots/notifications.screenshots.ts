import { captureScreenshots, expect, test } from '../support/screenshots';

test('inbox and settings', async ({ maya, openDevice }) => {
  const page = await openDevice(maya, { path: 'notifications' });
  await expect(page.getByText('Jonas Lind mentioned you in Launch')).toBeVisible();
  await captureScreenshots(page, 'notifications-inbox');

  await page.getByRole('button', { name: 'Notification settings' }).click();
  await expect(page.getByRole('switch', { name: 'Mentions' })).toBeVisible();
  await captureScreenshots(page, 'notifications-settings');
});

test('empty inbox with permission denied', async ({ team, openDevice }) => {
  const storage = { 'permission:notifications': 'denied' };
  const page = await openDevice(team.owner, { path: 'notifications', storage });
  await expect(page.getByText('You’re all caught up')).toBeVisible();
  await captureScreenshots(page, 'notifications-empty');
});
