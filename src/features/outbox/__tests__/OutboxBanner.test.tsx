import AsyncStorage from '@react-native-async-storage/async-storage';
import { screen } from '@testing-library/react-native';

import {
  buildConversation,
  buildProject,
  buildTask,
  PROJECT_ID,
  renderApp,
  setOnline,
} from '../../../testing';
import { fillAndBlurField, pressButton } from '../../../testing/userSteps';

const task = buildTask();

function renderTask() {
  return renderApp({
    route: 'Task',
    params: { projectId: PROJECT_ID, taskId: task.id },
    store: { projects: [buildProject()], conversations: [buildConversation()], tasks: [task] },
  });
}

it('sends a refused change again on Retry', async () => {
  const { api, store } = await renderTask();
  api.failNextRequest('PATCH /tasks/{taskId}', 409, 'project_archived');
  await fillAndBlurField('Title', 'Renamed');

  await pressButton('Review');
  await pressButton('Retry');

  expect(store.tasks[0].title).toBe('Renamed');
});

it('warns when a change cannot be stored on the device', async () => {
  await renderTask();
  await setOnline(false);

  await AsyncStorage.setItem.withImplementation(
    () => Promise.reject(new Error('database or disk is full')),
    () => fillAndBlurField('Title', 'Renamed'),
  );

  expect(screen.getByText(/This device is full/)).toBeOnTheScreen();
});
