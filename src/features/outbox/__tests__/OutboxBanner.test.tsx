import AsyncStorage from '@react-native-async-storage/async-storage';
import { fireEvent, screen } from '@testing-library/react-native';

import {
  buildConversation,
  buildProject,
  buildTask,
  flushUpdates,
  PROJECT_ID,
  renderApp,
  setOnline,
} from '../../../testing';

const task = buildTask();

function renderTask() {
  return renderApp({
    route: 'Task',
    params: { projectId: PROJECT_ID, taskId: task.id },
    store: { projects: [buildProject()], conversations: [buildConversation()], tasks: [task] },
  });
}

async function saveTitle(title) {
  await fireEvent.changeText(screen.getByLabelText('Title'), title);
  await fireEvent(screen.getByLabelText('Title'), 'blur');
  await flushUpdates();
}

it('sends a refused change again on Retry', async () => {
  const { api, store } = await renderTask();
  api.failNextRequest('PATCH /tasks/{taskId}', 409, 'project_archived');
  await saveTitle('Renamed');

  await fireEvent.press(screen.getByRole('button', { name: 'Review' }));
  await fireEvent.press(screen.getByRole('button', { name: 'Retry' }));
  await flushUpdates();

  expect(store.tasks[0].title).toBe('Renamed');
});

it('warns when a change cannot be stored on the device', async () => {
  await renderTask();
  await setOnline(false);

  await AsyncStorage.setItem.withImplementation(
    () => Promise.reject(new Error('database or disk is full')),
    () => saveTitle('Renamed'),
  );

  expect(screen.getByText(/This device is full/)).toBeOnTheScreen();
});
