import { fireEvent, screen } from '@testing-library/react-native';

import { buildTask } from '../../../testing';
import { expectRequestBodies, expectTaskPatch, pressByLabel, renderProject } from './renderProject';

it('moves a ticked task to the last status', async () => {
  const { api } = await renderProject({ view: 'list' });

  await pressByLabel('Done: Task A');

  await expectTaskPatch(api, { statusId: 'done' });
});

it('moves an unticked task to the first status', async () => {
  const task = buildTask({
    title: 'Shipped',
    statusId: 'done',
    completedAt: '2027-01-05T10:00:00Z',
  });
  const { api } = await renderProject({ view: 'list', store: { tasks: [task] } });

  await pressByLabel('Done: Shipped');

  await expectTaskPatch(api, { statusId: 'todo' });
});

it('hides only the tasks of a collapsed group', async () => {
  await renderProject({ view: 'list' });

  await pressByLabel('To do, 2 tasks');

  expect(screen.getByText(/^Task [A-C]$/)).toHaveTextContent('Task C');
});

it('adds a task to the group whose field was used', async () => {
  const { api } = await renderProject({ view: 'list' });
  await pressByLabel('Add task to Doing');

  await fireEvent.changeText(screen.getByLabelText('New task title'), 'Book the venue');
  await pressByLabel('Add');

  await expectRequestBodies(api, 'POST /tasks', [{ title: 'Book the venue', statusId: 'doing' }]);
});
