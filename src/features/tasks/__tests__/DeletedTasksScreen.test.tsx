import { fireEvent, screen } from '@testing-library/react-native';

import { buildProject, buildTask, PROJECT_ID, renderApp } from '../../../testing';

const task = { ...buildTask(), deletedAt: new Date().toISOString() };

function renderDeletedTasks() {
  return renderApp({
    route: 'DeletedTasks',
    params: { projectId: PROJECT_ID },
    store: { projects: [buildProject()], tasks: [task], deletedIds: [task.id] },
  });
}

it('lists a deleted task', async () => {
  await renderDeletedTasks();

  expect(await screen.findByText(task.title)).toBeOnTheScreen();
});

it('removes a restored task from the list', async () => {
  await renderDeletedTasks();

  await fireEvent.press(await screen.findByRole('button', { name: `Restore ${task.title}` }));

  expect(await screen.findByText('Nothing deleted')).toBeOnTheScreen();
});
