import { createImageFile, openAttachSheet, pickFiles } from '../support/attachments';
import { dismissOverlay } from '../support/scenes';
import { captureScreenshots, expect, SELECTED_SIZES, test } from '../support/screenshots';

function createFile(name, mimeType, sizeBytes) {
  return { name, mimeType, buffer: Buffer.alloc(sizeBytes) };
}

async function limitUploadRate(session, bytesPerSecond) {
  await session.send('Network.emulateNetworkConditions', {
    offline: false,
    latency: 0,
    downloadThroughput: -1,
    uploadThroughput: bytesPerSecond,
  });
}

// A change of layout remounts the composer, which closes its sheet, so each size has its own page.
for (const size of SELECTED_SIZES) {
  test(`attachments, ${size}`, async ({ team, openDevice }) => {
    const { items } = await team.owner.api.get('/conversations', { workspaceId: team.workspaceId });
    const page = await openDevice(team.owner, {
      path: `conversations/${items[0].id}`,
      size,
      storage: { 'permission:camera': 'denied' },
    });
    await openAttachSheet(page);
    await pickFiles(page, [
      createFile('Press kit v3.pdf', 'application/pdf', 5_452_595),
      await createImageFile(page, 'Sunset.png'),
      await createImageFile(page, 'Harbour.png', { hue: 170, width: 800, height: 1200 }),
      createFile('Print run and paper costs for the spring menu.csv', 'text/csv', 18_400),
      createFile('Setup.exe', 'application/octet-stream', 1),
    ]);
    await expect(page.getByText('can’t be attached')).toBeVisible();
    await captureScreenshots(page, 'attachments-sheet', [size]);

    await dismissOverlay(page);
    await captureScreenshots(page, 'attachments-tray', [size]);

    const session = await page.context().newCDPSession(page);
    await session.send('Network.enable');
    await limitUploadRate(session, 500_000);
    await page.getByRole('button', { name: 'Send', exact: true }).click();
    await expect(page.getByText(/\d\d% of 5.2 MB/)).toBeVisible();
    await captureScreenshots(page, 'attachments-uploading', [size]);

    await limitUploadRate(session, -1);
    await expect(page.getByRole('button', { name: 'View Sunset.png' })).toBeVisible();
    await captureScreenshots(page, 'attachments-sent', [size]);

    await page.getByRole('button', { name: 'View Sunset.png' }).click();
    await captureScreenshots(page, 'attachments-viewer', [size]);
  });
}

test('avatar', async ({ team, openDevice }) => {
  const page = await openDevice(team.owner);
  await page.getByRole('button', { name: 'Profile' }).click();
  await page.getByRole('button', { name: 'Add photo' }).click();
  await pickFiles(page, await createImageFile(page, 'Portrait.png'));
  await expect(page.getByRole('button', { name: 'Change photo' })).toBeVisible();
  await captureScreenshots(page, 'attachments-avatar');
});
