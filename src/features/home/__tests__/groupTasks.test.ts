import { buildTask } from '../../../testing/builders';
import { groupTasks } from '../services/groupTasks';

const NOW = new Date(2027, 2, 12, 23, 30);

it.each([
  ['2027-03-11', 'overdue'],
  ['2027-03-12', 'dueSoon'],
  ['2027-03-19', 'dueSoon'],
  ['2027-03-20', 'later'],
  [null, 'undated'],
])('groups the due date %s as %s on 12 March', (dueDate, expectedName) => {
  const groups = groupTasks([buildTask({ dueDate })], NOW);

  expect(groups.map((group) => group.name)).toEqual([expectedName]);
});

it('sorts a group by due date, then by priority', () => {
  const first = buildTask({ dueDate: '2027-03-13', priority: 'none' });
  const second = buildTask({ dueDate: '2027-03-14', priority: 'high' });
  const third = buildTask({ dueDate: '2027-03-14', priority: 'low' });

  expect(groupTasks([third, second, first], NOW)[0].tasks).toEqual([first, second, third]);
});
