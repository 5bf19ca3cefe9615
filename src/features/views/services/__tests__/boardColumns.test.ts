import {
  getColumnValues,
  getMovePatch,
  getSortedIndex,
  groupTasksByAssignee,
  groupTasksByStatus,
  sortAssignees,
} from '../boardColumns';

const STATUSES = [
  { id: 'todo', name: 'To do' },
  { id: 'done', name: 'Done' },
];
const MEMBERS = [
  { userId: 'maya', displayName: 'Maya' },
  { userId: 'jonas', displayName: 'Jonas' },
  { userId: 'elodie', displayName: 'Élodie' },
];
const taskA = { id: 'a', statusId: 'todo', order: 1, assigneeIds: [] };
const taskB = { id: 'b', statusId: 'todo', order: 2, assigneeIds: ['maya', 'jonas'] };
const taskC = { id: 'c', statusId: 'todo', order: 3, assigneeIds: ['jonas'] };
const taskD = { id: 'd', statusId: 'done', order: 1, assigneeIds: ['maya'] };
const TASKS = [taskA, taskB, taskC, taskD];

const [todoColumn] = groupTasksByStatus(TASKS, STATUSES);
const assigneeColumns = groupTasksByAssignee(TASKS, MEMBERS, 'Unassigned');
const [unassignedColumn, mayaColumn, jonasColumn, elodieColumn] = assigneeColumns;

describe('groupTasksByAssignee', () => {
  it('lists a task under each of its assignees, or else as unassigned', () => {
    expect(assigneeColumns.map(({ tasks }) => tasks)).toEqual([
      [taskA],
      [taskB, taskD],
      [taskB, taskC],
      [],
    ]);
  });
});

describe('sortAssignees', () => {
  const getSortedIds = (projectMemberIds) =>
    sortAssignees(MEMBERS, 'maya', projectMemberIds).map(({ userId }) => userId);

  it('sorts the others by name, ignoring accents, after the current user', () => {
    expect(getSortedIds([])).toEqual(['maya', 'elodie', 'jonas']);
  });

  it('sorts project members before other workspace members', () => {
    expect(getSortedIds(['jonas'])).toEqual(['maya', 'jonas', 'elodie']);
  });
});

describe('getMovePatch for a status column', () => {
  const getPatch = (task, insertionIndex) =>
    getMovePatch({ task, sourceColumnId: task.statusId, column: todoColumn, insertionIndex });

  it('names the status and both adjacent tasks', () => {
    expect(getPatch(taskD, 1)).toEqual({
      statusId: 'todo',
      position: { previousTaskId: 'a', nextTaskId: 'b' },
    });
  });

  it('sends only the position for a move within the column', () => {
    expect(getPatch(taskA, 2)).toEqual({ position: { previousTaskId: 'c', nextTaskId: null } });
  });

  it('returns null for a drop at the original index', () => {
    expect(getPatch(taskB, 1)).toBeNull();
  });
});

describe('getMovePatch for an assignee column', () => {
  const getPatch = (column) =>
    getMovePatch({ task: taskB, sourceColumnId: 'maya', column, insertionIndex: 0 });

  it('replaces only the assignee of the source column', () => {
    expect(getPatch(elodieColumn)).toEqual({ assigneeIds: ['jonas', 'elodie'] });
  });

  it('does not duplicate an existing assignee', () => {
    expect(getPatch(jonasColumn)).toEqual({ assigneeIds: ['jonas'] });
  });

  it('clears all assignees for the unassigned column', () => {
    expect(getPatch(unassignedColumn)).toEqual({ assigneeIds: [] });
  });

  it('returns null for a drop on the source column', () => {
    expect(getPatch(mayaColumn)).toBeNull();
  });
});

describe('getSortedIndex', () => {
  it('compares by status before order', () => {
    expect(getSortedIndex(mayaColumn, taskC, STATUSES)).toBe(1);
  });

  it('sorts a new task last in the first status', () => {
    expect(getSortedIndex(jonasColumn, null, STATUSES)).toBe(2);
  });
});

describe('getColumnValues', () => {
  it('assigns a new task to the member of the column', () => {
    expect(getColumnValues(jonasColumn, 0)).toEqual({ assigneeIds: ['jonas'] });
  });
});
