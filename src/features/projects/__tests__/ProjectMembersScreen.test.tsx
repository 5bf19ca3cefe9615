import { screen } from '@testing-library/react-native';

import {
  buildProject,
  buildTask,
  COLLEAGUE_ID,
  PROJECT_ID,
  renderApp,
  USER_ID,
} from '../../../testing';
import { pressButton } from '../../../testing/userSteps';

function openMembers(projectValues = {}, tasks = []) {
  return renderApp({
    route: 'ProjectMembers',
    params: { projectId: PROJECT_ID },
    store: { projects: [buildProject(projectValues)], tasks },
  });
}

describe('project members', () => {
  it('offers to add only those who are not members', async () => {
    await openMembers({ memberIds: [USER_ID] });
    await pressButton('Add people');
    expect(screen.getByRole('checkbox')).toHaveAccessibleName('Jonas Lind');
  });

  it('offers an invite when everyone is a member', async () => {
    await openMembers();
    await pressButton('Add people');
    expect(screen.getByRole('button', { name: 'Invite people' })).toBeOnTheScreen();
  });

  it('counts the open tasks that a removal unassigns', async () => {
    const assigneeIds = [COLLEAGUE_ID];
    await openMembers({}, [
      buildTask({ assigneeIds }),
      buildTask({ assigneeIds, statusId: 'done', completedAt: '2027-01-05T09:00:00Z' }),
      buildTask(),
    ]);
    await pressButton('Remove Jonas Lind');
    expect(screen.getByText('1 open task will lose them as an assignee.')).toBeOnTheScreen();
  });

  it.each([
    [true, /will lose access/],
    [false, /still lets them see/],
  ])('states the effect on access when isPrivate is %s', async (isPrivate, expectedText) => {
    await openMembers({ isPrivate });
    await pressButton('Remove Jonas Lind');
    expect(screen.getByText(expectedText)).toBeOnTheScreen();
  });

  it('removes the confirmed member', async () => {
    const route = 'DELETE /projects/{projectId}/members/{userId}';
    const { api } = await openMembers();
    api.setHandler(route, () => {});
    await pressButton('Remove Jonas Lind');
    await pressButton('Remove');
    expect(api.getRequests(route)[0].path.userId).toBe(COLLEAGUE_ID);
  });
});
