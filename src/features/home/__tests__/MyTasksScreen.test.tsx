import { fireEvent, screen } from '@testing-library/react-native';

import { buildProject, renderApp } from '../../../testing';
import { buildMyTask } from './buildMyTask';

const renderMyTasks = (tasks) =>
  renderApp({ route: 'MyTasks', size: 'phone', store: { projects: [buildProject()], tasks } });

it('adds the later and undated tasks after the urgent ones', async () => {
  await renderMyTasks([null, 30, 0, -1].map((dayOffset) => buildMyTask('Proofs', dayOffset)));

  const labels = await screen.findAllByRole('heading', { name: /due|later/i });

  expect(labels.map((label) => label.props.children)).toEqual([
    'Overdue',
    'Due in the next 7 days',
    'Later',
    'No due date',
  ]);
});

it('opens a task', async () => {
  await renderMyTasks([buildMyTask('Proofs', null)]);

  await fireEvent.press(await screen.findByText('Proofs'));

  expect(await screen.findByDisplayValue('Proofs')).toBeVisible();
});

it('offers a new task when there is none', async () => {
  await renderMyTasks([]);

  expect(await screen.findByRole('button', { name: 'New task' })).toBeEnabled();
});
