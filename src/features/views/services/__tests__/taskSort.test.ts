import { buildField, buildTask, PROJECT_ID, STATUSES } from '../../../../testing/builders';
import { buildPropertyPatch, getPropertyValue } from '../../../tasks/services/taskProperties';
import { sortTasksByProperty } from '../taskSort';
import { buildViewProperties } from '../viewProperties';

const PROPERTIES = buildViewProperties(PROJECT_ID, STATUSES, [
  buildField({ id: 'estimate' }),
  buildField({ id: 'size', type: 'select', options: ['Small', 'Medium', 'Large'] }),
]);
const NAMES = { 'user-1': 'Zoë', 'user-2': 'Ana' };

function sortValues(propertyId, values, direction = 'ascending') {
  const tasks = values.map((value) => buildTask(buildPropertyPatch(propertyId, value)));
  const property = PROPERTIES.find(({ id }) => id === propertyId);
  const getMember = (userId) => ({ displayName: NAMES[userId] });
  return sortTasksByProperty(tasks, property, direction, getMember).map((task) =>
    getPropertyValue(task, propertyId),
  );
}

it.each([
  ['title', ['apple', 'Éclair', 'Step 2', 'Step 10']],
  ['estimate', [-1, 0, 9, 10]],
  ['statusId', ['todo', 'doing', 'done']],
  ['priority', ['low', 'medium', 'high']],
  ['size', ['Small', 'Medium', 'Large']],
  ['dueDate', ['2026-12-31', '2027-02-01']],
  ['assigneeIds', [['user-2'], ['user-1']]],
])('sorts %s as %j', (propertyId, expectedValues) => {
  expect(sortValues(propertyId, [...expectedValues].reverse())).toEqual(expectedValues);
});

it.each([
  ['ascending', [0, 3, null]],
  ['descending', [3, 0, null]],
])('sorts empty values last when %s', (direction, expectedValues) => {
  expect(sortValues('estimate', [null, 3, 0], direction)).toEqual(expectedValues);
});
