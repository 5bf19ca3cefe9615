import { randomUUID } from 'node:crypto';

import { dragAndDrop, expect, test } from './support';
import { getCard, getColumn } from './support/board';
import { createProject, selectOption, selectProjectMenuItem } from './support/projects';

const TITLE = 'Write the brief';

/** The member creates the task and assigns it to the owner. */
async function createProjectWithTask(team) {
  const project = await createProject(team);
  const taskId = randomUUID();
  await team.member.api.post('/tasks', {
    id: taskId,
    projectId: project.id,
    title: TITLE,
    assigneeIds: [project.createdBy],
  });
  return { project, taskId };
}

test('moving a task to Done assigns it to its creator', async ({ team, openDevice }) => {
  const { project } = await createProjectWithTask(team);
  const page = await openDevice(team.owner, { path: `projects/${project.id}` });
  await page.getByRole('button', { name: 'Automations' }).click();
  await page.getByRole('button', { name: 'New automation' }).click();
  await selectOption(page, 'Changes to', 'Done');
  await selectOption(page, 'Assignee', 'The task’s creator');
  await page.getByRole('button', { name: 'Save automation' }).click();
  await expect(
    page.getByRole('switch', { name: 'When status changes to Done, assign to the creator' }),
  ).toBeChecked();
  await page.getByRole('button', { name: 'Back' }).click();

  await dragAndDrop(getCard(page, TITLE), getColumn(page, 'Done'));

  await getCard(getColumn(page, 'Done'), TITLE).click();
  await expect(page.getByRole('button', { name: 'Assignees: Jonas Lind' })).toBeVisible();
  await page.getByRole('radio', { name: 'Activity' }).click();
  await expect(page.getByText(/Automation assigned this to Jonas Lind/)).toBeVisible();
});

test('a template posts the finished task to the project chat', async ({ team, openDevice }) => {
  const { project, taskId } = await createProjectWithTask(team);
  const ownerPage = await openDevice(team.owner, { path: `projects/${project.id}`, size: 'phone' });
  const memberPage = await openDevice(team.member, {
    path: `conversations/${project.conversationId}`,
  });
  await selectProjectMenuItem(ownerPage, 'Automations');
  await ownerPage.getByRole('button', { name: /^Add: .* Done, post to Launch chat/ }).click();
  await expect(ownerPage.getByText('Hasn’t run yet')).toBeVisible();

  await team.member.api.patch(`/tasks/${taskId}`, { statusId: project.statuses.at(-1).id });

  await expect(memberPage.getByTestId('message-list')).toContainText('This one is done 🎉');
  await expect(ownerPage.getByText('Last ran just now · 1 run')).toBeVisible();
});
