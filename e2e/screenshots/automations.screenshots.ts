import { selectOption } from '../support/projects';
import { captureScreenshots, expect, findSeededItem, test } from '../support/screenshots';

async function openAutomations(maya, openDevice, projectName) {
  const project = await findSeededItem(maya, '/projects', projectName);
  const page = await openDevice(maya, { path: `projects/${project.id}` });
  await page.getByRole('button', { name: 'Automations' }).click();
  await expect(page.getByText('the creator')).toBeVisible();
  return page;
}

test('automation list and builder', async ({ maya, openDevice }) => {
  const page = await openAutomations(maya, openDevice, 'Launch');
  await captureScreenshots(page, 'automations-list');

  await page.getByRole('button', { name: /^When a task is created/ }).click();
  await page.getByRole('button', { name: 'Save automation' }).click();
  await captureScreenshots(page, 'automations-builder-error');
  await page.getByRole('button', { name: 'Close' }).click();

  await page.getByRole('button', { name: 'New automation' }).click();
  await selectOption(page, 'Changes to', 'Doing');
  await selectOption(page, 'Field to check', 'Estimate');
  await selectOption(page, 'Comparison', 'is more than');
  await page.getByRole('textbox', { name: 'Compare with' }).fill('8');
  await selectOption(page, 'Assignee', 'Jonas Lind');
  await captureScreenshots(page, 'automations-builder');
});

test('automation templates', async ({ maya, openDevice }) => {
  const page = await openAutomations(maya, openDevice, 'Hiring');
  await captureScreenshots(page, 'automations-empty');
});
