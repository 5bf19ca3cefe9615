import { fireEvent, screen } from '@testing-library/react-native';
import { range } from 'es-toolkit';

import { buildField } from '../../../testing';
import { fillAndBlurField } from '../../../testing/userSteps';
import { expectTaskPatch, pressByLabel, renderProject } from './renderProject';

/** A recycling list's tree order is arbitrary, so this reads the index of the enclosing cell. */
function getRowIndex(title) {
  let element = screen.getByText(title);
  while (element.props.index === undefined) element = element.parent;
  return element.props.index;
}

it('updates the sum when a number cell is edited', async () => {
  await renderProject({ view: 'table' });
  await pressByLabel('Estimate: 5');

  await fillAndBlurField('Estimate', '2.5');

  expect(screen.getByText('Sum 10.5')).toBeOnTheScreen();
});

it('shows an error for text in a number cell and saves nothing', async () => {
  const { api } = await renderProject({ view: 'table' });
  await pressByLabel('Estimate: 5');

  await fillAndBlurField('Estimate', 'abc');

  expect(screen.getByRole('alert')).toHaveTextContent('Enter a number');
  expect(api.getRequests('PATCH /tasks/{taskId}')).toEqual([]);
});

it('removes the error when the cell becomes valid', async () => {
  await renderProject({ view: 'table' });
  await pressByLabel('Estimate: 5');
  await fillAndBlurField('Estimate', 'abc');

  await fillAndBlurField('Estimate', '3');

  expect(screen.queryByRole('alert')).toBeNull();
});

it('keeps the position of an unsorted row whose status is edited', async () => {
  await renderProject({ view: 'table' });
  await fireEvent.press(screen.getAllByLabelText('Status: To do')[0]);

  await pressByLabel('Done');

  expect(screen.getByLabelText('Status: Done')).toBeOnTheScreen();
  expect(getRowIndex('Task A')).toBe(0);
});

it('sums only the rows that pass a column filter', async () => {
  await renderProject({ view: 'table' });
  await pressByLabel('Sort or filter by Estimate');

  await fillAndBlurField('At least', '6');

  expect(screen.getByText('Sum 8', { includeHiddenElements: true })).toBeOnTheScreen();
});

it('clears the sort when its direction is selected again', async () => {
  await renderProject({ view: 'table' });
  await pressByLabel('Sort or filter by Priority');
  await pressByLabel('Sort descending');

  await pressByLabel('Sort or filter by Priority, sorted descending');
  await pressByLabel('Sort descending');

  expect(screen.getByLabelText('Sort or filter by Priority')).toBeOnTheScreen();
});

it('renames a task inline from the row menu', async () => {
  const { api } = await renderProject({ view: 'table' });
  await fireEvent(screen.getByText('Task A'), 'longPress');
  await pressByLabel('Rename');

  await fillAndBlurField('Title', 'Renamed');

  await expectTaskPatch(api, { title: 'Renamed' });
});

it('renders only the columns near the viewport', async () => {
  const fields = range(30).map((order) => buildField({ name: `Field ${order}`, order }));

  await renderProject({ view: 'table', store: { fields } });

  expect(screen.getAllByLabelText(/^Sort or filter by/).length).toBeLessThan(10);
});

it('offers to add a task when the project is empty', async () => {
  await renderProject({ view: 'table', store: { tasks: [] } });

  await pressByLabel('Add task');

  expect(screen.getByLabelText('Create task')).toBeOnTheScreen();
});
