import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { State } from 'react-native-gesture-handler';
import { fireGestureHandler, getByGestureTestId } from 'react-native-gesture-handler/jest-utils';

import { COLLEAGUE_ID, flushUpdates, setOnline } from '../../../testing';
import {
  expectRequestBodies,
  expectTaskPatch,
  pressByLabel,
  renderProject,
  TASKS,
  withinColumn,
} from './renderProject';

// The test renderer has no layout: each column is 200 wide, and every other view spans all three.
jest.mock('../../../components/drag/measureView', () => ({
  measureView: ({ current }) => {
    const index = ['To do', 'Doing', 'Done'].indexOf(current.props['aria-label']);
    return { x: Math.max(index, 0) * 200, y: 0, width: index === -1 ? 600 : 200, height: 800 };
  },
}));

const [taskA, taskB, taskC] = TASKS;

async function fireGesture(testId, x, y, finalState = State.END) {
  const states = [State.BEGAN, State.ACTIVE, finalState];
  const events = states.map((state) => ({ state, x, y, absoluteX: x, absoluteY: y }));
  await act(() => fireGestureHandler(getByGestureTestId(testId), events));
  await flushUpdates();
}

function longPressCard(task) {
  return fireGesture(`card-${task.id}`, 100, 100);
}

function releasePointer(x, y, finalState) {
  return fireGesture('drag-pan', x, y, finalState);
}

function openCardMenu(title) {
  return fireEvent(screen.getByText(title), 'accessibilityAction', {
    nativeEvent: { actionName: 'openMenu' },
  });
}

async function submitQuickAdd(title) {
  await fireEvent.changeText(screen.getByLabelText('New task title'), title);
  await fireEvent(screen.getByLabelText('New task title'), 'submitEditing');
  await flushUpdates();
}

describe('drag', () => {
  it('moves a card to the column and position under the pointer', async () => {
    const { api } = await renderProject();

    await longPressCard(taskA);
    await releasePointer(300, 400);

    await expectTaskPatch(api, { statusId: 'doing', position: { previousTaskId: taskC.id } });
  });

  it('continues after the source card unmounts', async () => {
    const { api, socket } = await renderProject();
    await longPressCard(taskC);
    await act(() => socket.emitTask({ ...taskC, statusId: 'todo' }));

    await releasePointer(500, 400);

    await expectTaskPatch(api, { statusId: 'done' });
  });

  it('leaves the card in its column when the gesture is cancelled', async () => {
    await renderProject();

    await longPressCard(taskA);
    await releasePointer(300, 400, State.CANCELLED);

    expect(withinColumn('To do').getByText('Task A')).toBeOnTheScreen();
  });

  it('opens the menu when the pointer is released without moving', async () => {
    await renderProject();

    await longPressCard(taskA);
    await releasePointer(102, 101);

    expect(screen.getByLabelText('Move to…')).toBeOnTheScreen();
  });
});

describe('card menu', () => {
  it('moves a card to another status', async () => {
    await renderProject();
    await openCardMenu('Task A');

    await pressByLabel('Move to…');
    await pressByLabel('Done');

    expect(withinColumn('Done').getByText('Task A')).toBeOnTheScreen();
  });

  it('moves a card down', async () => {
    const { api } = await renderProject();
    await openCardMenu('Task A');

    await pressByLabel('Move down');

    await expectTaskPatch(api, { position: { previousTaskId: taskB.id, nextTaskId: null } });
  });

  it('reassigns a card in the People view', async () => {
    const { api } = await renderProject({ view: 'people' });
    await openCardMenu('Task A');

    await pressByLabel('Reassign to…');
    await pressByLabel('Jonas Lind');

    await expectTaskPatch(api, { assigneeIds: [COLLEAGUE_ID] });
  });

  it('shares a card in the chat', async () => {
    const { socket } = await renderProject();
    await openCardMenu('Task A');

    await pressByLabel('Share in chat');

    expect(socket.getSentEvents('send')).toMatchObject([
      { taskReferences: [{ taskId: taskA.id }] },
    ]);
  });
});

describe('quick add', () => {
  it('adds tasks at the top of the column in the order typed', async () => {
    const { api } = await renderProject();
    await setOnline(false);
    await pressByLabel('Add task to Doing');

    await submitQuickAdd('First');
    await submitQuickAdd('Second');
    await setOnline(true);

    await expectRequestBodies(api, 'POST /tasks', [
      {
        title: 'First',
        statusId: 'doing',
        position: { previousTaskId: null, nextTaskId: taskC.id },
      },
      { title: 'Second', position: { previousTaskId: expect.any(String), nextTaskId: taskC.id } },
    ]);
  });

  it('keeps a title that is too long and names the limit', async () => {
    await renderProject();
    await pressByLabel('Add task to Doing');

    await submitQuickAdd('x'.repeat(201));

    expect(screen.getByText('Use at most 200 characters.')).toBeOnTheScreen();
    expect(screen.getByLabelText('New task title')).toHaveDisplayValue('x'.repeat(201));
  });

  it('adds the lines of a pasted list in order', async () => {
    const { api } = await renderProject();
    await pressByLabel('Add task to Doing');

    await submitQuickAdd('- Book venue\n- Order flyers');

    await waitFor(() => expect(api.getRequests('POST /tasks')).toHaveLength(2));
    const [first, second] = api.getRequests('POST /tasks').map(({ body }) => body);
    expect(first.title).toBe('Book venue');
    expect(second).toMatchObject({ title: 'Order flyers', position: { previousTaskId: first.id } });
  });

  it('submits when the keyboard inserts a line break', async () => {
    await renderProject();
    await pressByLabel('Add task to Doing');
    await fireEvent.changeText(screen.getByLabelText('New task title'), 'Book venue');

    await fireEvent.changeText(screen.getByLabelText('New task title'), 'Book\n venue');

    expect(await withinColumn('Doing').findByText('Book venue')).toBeOnTheScreen();
  });

  it('refuses a list of more than 50 lines', async () => {
    await renderProject();
    await pressByLabel('Add task to Doing');

    await submitQuickAdd('Task\n'.repeat(51));

    expect(screen.getByText('Add at most 50 tasks at a time.')).toBeOnTheScreen();
  });
});

describe('card', () => {
  it('shows the reply count', async () => {
    await renderProject();

    expect(withinColumn('To do').getByLabelText('3 replies')).toBeOnTheScreen();
  });

  it('is marked as pending while offline', async () => {
    await renderProject();
    await setOnline(false);
    await openCardMenu('Task A');

    await pressByLabel('Move down');

    expect(withinColumn('To do').getByLabelText('Sending')).toBeOnTheScreen();
  });

  it('is marked as failed when the server refuses its change', async () => {
    const { api } = await renderProject();
    api.failNextRequest('PATCH /tasks/{taskId}', 422, 'validation_failed');
    await openCardMenu('Task A');

    await pressByLabel('Move down');

    expect(await withinColumn('To do').findByLabelText('Not sent')).toBeOnTheScreen();
  });
});
