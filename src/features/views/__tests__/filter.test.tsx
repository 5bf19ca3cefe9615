import { fireEvent, screen } from '@testing-library/react-native';

import { pressByLabel, renderProject } from './renderProject';

function getVisibleTitles() {
  return screen
    .queryAllByText(/^Task [A-C]$/)
    .map((element) => element.props.children)
    .sort();
}

async function applyPreset(label) {
  await pressByLabel('Filter');
  await pressByLabel(label);
  await pressByLabel('Done');
}

it.each(['Kanban', 'Table', 'List', 'People'])('applies to the %s view', async (viewLabel) => {
  await renderProject();
  await applyPreset('My tasks');

  await pressByLabel(viewLabel);

  expect(getVisibleTitles()).toEqual(['Task A']);
});

it('filters by a choice of a property', async () => {
  await renderProject();
  await pressByLabel('Filter');

  await fireEvent.press(screen.getByText('Assignees'));
  await pressByLabel('Unassigned');
  await pressByLabel('Done');

  expect(getVisibleTitles()).toEqual(['Task B']);
});

it('is restored after a restart', async () => {
  const { restartApp } = await renderProject();
  await applyPreset('High priority');

  await restartApp();

  expect(await screen.findByText('1 of 3')).toBeOnTheScreen();
});

it('removes a condition when its chip is pressed', async () => {
  await renderProject();
  await applyPreset('High priority');

  await pressByLabel('Remove filter Priority: High');

  expect(getVisibleTitles()).toEqual(['Task A', 'Task B', 'Task C']);
});

it('offers to clear a filter that matches nothing', async () => {
  await renderProject({ view: 'list' });
  await applyPreset('Overdue');

  await pressByLabel('Clear filter');

  expect(getVisibleTitles()).toHaveLength(3);
});

it('reports a new task that it hides', async () => {
  await renderProject();
  await applyPreset('High priority');
  await pressByLabel('Add task to To do');

  await fireEvent.changeText(screen.getByLabelText('New task title'), 'Book the venue');
  await pressByLabel('Add');

  expect(screen.getByText('Task added, but your filter hides it')).toBeOnTheScreen();
});
