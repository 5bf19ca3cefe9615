import { act, screen } from '@testing-library/react-native';

import { buildProject, renderApp } from '../../../testing';

it('updates a project’s progress when one of my tasks changes', async () => {
  const { socket, store } = await renderApp({
    store: { projects: [buildProject({ taskCount: 2, completedTaskCount: 0 })] },
  });
  await screen.findByText('0 of 2 done');

  store.projects = [buildProject({ taskCount: 2, completedTaskCount: 1 })];
  await act(() => socket.emitEvent({ type: 'list.changed', list: 'myTasks' }));

  expect(await screen.findByText('1 of 2 done')).toBeOnTheScreen();
});
