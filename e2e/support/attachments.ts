import type { FileChooser, Page } from '@playwright/test';

/** Picks `files` with the "File" row of an open attach sheet. */
export async function pickFiles(page: Page, files: Parameters<FileChooser['setFiles']>[0]) {
  const fileChooserPromise = page.waitForEvent('filechooser');
  await page.getByRole('button', { name: 'File', exact: true }).click();
  await (await fileChooserPromise).setFiles(files);
}

export async function openAttachSheet(page: Page) {
  await page.getByRole('button', { name: 'Attach', exact: true }).click();
}

/** Draws a landscape in the page, and returns it as a PNG file for `pickFiles`. */
export async function createImageFile(
  page: Page,
  name: string,
  { hue = 20, width = 1200, height = 800 } = {},
) {
  const dataUrl = await page.evaluate(
    ([hue, width, height]) => {
      const canvas = Object.assign(document.createElement('canvas'), { width, height });
      const context = canvas.getContext('2d');
      context.fillStyle = `hsl(${hue} 75% 62%)`;
      context.fillRect(0, 0, width, height);
      context.fillStyle = 'moccasin';
      context.arc(width * 0.62, height * 0.45, Math.min(width, height) / 4, 0, 2 * Math.PI);
      context.fill();
      context.fillStyle = `hsl(${hue + 180} 48% 28%)`;
      context.fillRect(0, height * 0.62, width, height);
      return canvas.toDataURL();
    },
    [hue, width, height],
  );
  return { name, mimeType: 'image/png', buffer: Buffer.from(dataUrl.split(',')[1], 'base64') };
}
