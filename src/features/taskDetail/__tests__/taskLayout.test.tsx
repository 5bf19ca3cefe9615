import { fireEvent, screen } from '@testing-library/react-native';

import {
  buildConversation,
  buildProject,
  buildTask,
  PROJECT_ID,
  renderApp,
} from '../../../testing';

async function focusReplyField(size) {
  const task = buildTask();
  await renderApp({
    size,
    route: 'Task',
    params: { projectId: PROJECT_ID, taskId: task.id },
    store: { projects: [buildProject()], conversations: [buildConversation()], tasks: [task] },
  });
  await fireEvent(await screen.findByLabelText('Reply'), 'focus');
}

it('hides the fields while replying on a phone', async () => {
  await focusReplyField('phone');

  expect(screen.queryByLabelText('Description')).toBeNull();
});

it('keeps the fields beside the discussion while replying on a tablet', async () => {
  await focusReplyField('tablet');

  expect(screen.getByLabelText('Description')).toBeOnTheScreen();
});
