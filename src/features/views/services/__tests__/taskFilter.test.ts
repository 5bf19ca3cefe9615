import { addDays } from 'date-fns';

import { buildField, buildTask, PROJECT_ID, STATUSES } from '../../../../testing/builders';
import { formatCalendarDate } from '../../../../utils/dates';
import { countActiveCriteria, EMPTY_CHOICE, filterTasks } from '../taskFilter';
import { buildViewProperties } from '../viewProperties';

const PROPERTIES = buildViewProperties(PROJECT_ID, STATUSES, [
  buildField({ id: 'estimate' }),
  buildField({ id: 'approved', type: 'checkbox' }),
  buildField({ id: 'notes', type: 'text' }),
]);

function isMatch(taskValues, conditionsByPropertyId, text = '') {
  return (
    filterTasks([buildTask(taskValues)], { text, conditionsByPropertyId }, PROPERTIES).length === 1
  );
}

function buildChoices(...choices) {
  return { type: 'choices', choices };
}

function getDate(dayOffset) {
  return formatCalendarDate(addDays(new Date(), dayOffset));
}

it.each([
  [' CAFE ', true],
  ['menu harbour', true],
  ['harbour invoice', false],
])('text %j matches title and description: %s', (text, isExpected) => {
  expect(isMatch({ title: 'Harbour Café', description: 'New menu' }, {}, text)).toBe(isExpected);
});

it('matches any one of the chosen assignees', () => {
  expect(isMatch({ assigneeIds: ['a', 'b'] }, { assigneeIds: buildChoices('b', 'c') })).toBe(true);
});

it('requires every condition', () => {
  const conditions = { priority: buildChoices('high'), statusId: buildChoices('doing') };

  expect(isMatch({ priority: 'high', statusId: 'todo' }, conditions)).toBe(false);
});

it.each(['assigneeIds', 'priority', 'dueDate', 'approved'])(
  'matches an empty %s with the empty choice',
  (propertyId) => {
    expect(isMatch({}, { [propertyId]: buildChoices(EMPTY_CHOICE) })).toBe(true);
  },
);

it.each([
  [-1, 'past', true],
  [0, 'past', false],
  [0, 'today', true],
  [0, 'nextSevenDays', true],
  [7, 'nextSevenDays', true],
  [8, 'nextSevenDays', false],
  [8, 'later', true],
])('a due date %d days away is in %s: %s', (dayOffset, range, isExpected) => {
  expect(isMatch({ dueDate: getDate(dayOffset) }, { dueDate: buildChoices(range) })).toBe(
    isExpected,
  );
});

it('does not treat a completed task as overdue', () => {
  const values = { dueDate: getDate(-3), completedAt: '2027-01-05T10:00:00Z' };

  expect(isMatch(values, { dueDate: buildChoices('past') })).toBe(false);
});

it.each([
  [{ estimate: 0 }, true],
  [{ estimate: 2.5 }, true],
  [{ estimate: 3 }, false],
  [{}, false],
])('the range up to "2,5" includes %j: %s', (customValues, isExpected) => {
  expect(isMatch({ customValues }, { estimate: { type: 'range', min: '', max: '2,5' } })).toBe(
    isExpected,
  );
});

it('does not match the text "null" against an empty text field', () => {
  expect(isMatch({}, { notes: { type: 'text', text: 'null' } })).toBe(false);
});

it('ignores a condition on a deleted field', () => {
  const filter = { text: '', conditionsByPropertyId: { deleted: buildChoices('Print') } };

  expect(countActiveCriteria(filter, PROPERTIES)).toBe(0);
});
