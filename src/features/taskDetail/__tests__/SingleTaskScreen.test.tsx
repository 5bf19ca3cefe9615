import { act, fireEvent, screen } from '@testing-library/react-native';
import { Linking } from 'react-native';

import {
  buildConversation,
  buildField,
  buildProject,
  buildTask,
  COLLEAGUE_ID,
  flushUpdates,
  PROJECT_ID,
  renderApp,
  setAppState,
  setOnline,
} from '../../../testing';
import { fillAndBlurField, fillField, pressButton, pressControl } from '../../../testing/userSteps';

const PATCH_ROUTE = 'PATCH /tasks/{taskId}';
const field = buildField();
const task = buildTask({ customValues: { [field.id]: 5 } });

async function renderTask(project = buildProject()) {
  const backend = await renderApp({
    route: 'Task',
    params: { projectId: PROJECT_ID, taskId: task.id },
    store: {
      projects: [project],
      conversations: [buildConversation()],
      fields: [field],
      tasks: [task],
    },
  });
  async function getSentPatches() {
    await flushUpdates();
    return backend.api.getRequests(PATCH_ROUTE).map(({ body }) => body);
  }
  return { ...backend, getSentPatches };
}

async function enterEstimate(text) {
  await pressButton('Estimate: 5');
  await fillAndBlurField('Estimate', text);
}

describe('typed text', () => {
  it('is saved on blur, as a patch of that field alone', async () => {
    const { getSentPatches } = await renderTask();

    await fillAndBlurField('Title', 'Renamed');

    expect(await getSentPatches()).toEqual([{ title: 'Renamed' }]);
  });

  it('is saved when the screen closes', async () => {
    const { getSentPatches } = await renderTask();
    await fillField('Description', 'Three plans');

    await pressButton('Back');

    expect(await getSentPatches()).toEqual([{ description: 'Three plans' }]);
  });

  it('is saved when the app goes to the background', async () => {
    const { getSentPatches } = await renderTask();
    await fillField('Description', 'Three plans');

    await setAppState('background');

    expect(await getSentPatches()).toEqual([{ description: 'Three plans' }]);
  });

  it("is not replaced by a colleague's edit", async () => {
    const { socket } = await renderTask();
    await fillField('Title', 'Mine');

    await act(() => socket.emitTask({ ...task, title: 'Theirs', priority: 'high' }));

    await screen.findByRole('button', { name: 'Priority: High' });
    expect(screen.getByLabelText('Title')).toHaveDisplayValue('Mine');
  });

  it('stays, with the limit named, when it is too long', async () => {
    const { getSentPatches } = await renderTask();

    await fillAndBlurField('Title', '🎉'.repeat(201));

    expect(screen.getByText('Use at most 200 characters.')).toBeOnTheScreen();
    expect(screen.getByLabelText('Title')).toHaveDisplayValue('🎉'.repeat(201));
    expect(await getSentPatches()).toEqual([]);
  });
});

describe('a number field', () => {
  it('does not save text that is not a number', async () => {
    const { getSentPatches } = await renderTask();

    await enterEstimate('abc');

    expect(screen.getByText('Enter a number')).toBeOnTheScreen();
    expect(await getSentPatches()).toEqual([]);
  });

  it.each([
    ['', null],
    ['0', 0],
  ])('saves %j as %j', async (text, expected) => {
    const { getSentPatches } = await renderTask();

    await enterEstimate(text);

    expect(await getSentPatches()).toEqual([{ customValues: { [field.id]: expected } }]);
  });
});

it("sets the due date with the device's date picker", async () => {
  const { getSentPatches } = await renderTask();
  await pressButton('Due date: Empty');
  await pressControl('menuitem', 'Pick a date');

  await fireEvent(screen.getByTestId('date-picker'), 'change', '2027-03-12');

  expect(await getSentPatches()).toEqual([{ dueDate: '2027-03-12' }]);
});

it('assigns a member', async () => {
  const { getSentPatches } = await renderTask();
  await pressButton('Assignees: Empty');

  await pressControl('checkbox', 'Jonas Lind');

  expect(await getSentPatches()).toEqual([{ assigneeIds: [COLLEAGUE_ID] }]);
});

it('marks an offline edit as pending', async () => {
  await renderTask();
  await setOnline(false);

  await fillAndBlurField('Title', 'Renamed');

  expect(screen.getByLabelText('Sending')).toBeOnTheScreen();
});

it('restores a deleted task with Undo', async () => {
  const { api } = await renderTask();
  await pressButton('Task actions');
  await pressControl('menuitem', 'Delete');

  await pressButton('Undo');
  await flushUpdates();

  expect(api.getRequests('POST /tasks/{taskId}/restore')).toHaveLength(1);
});

it('loads new activity when the task changes', async () => {
  const { api, socket } = await renderTask();
  await pressControl('radio', 'Activity');
  const at = new Date().toISOString();
  api.setHandler('GET /activity', () => ({
    items: [{ id: '1', actorId: 'automation:1', text: `assigned <@${COLLEAGUE_ID}>`, at }],
    nextCursor: null,
  }));

  await act(() => socket.emitTask({ ...task, updatedAt: at }));

  expect(await screen.findByText('Automation assigned Jonas Lind')).toBeOnTheScreen();
});

it('is read-only in an archived project', async () => {
  await renderTask(
    buildProject({ archived: true, permissions: { canManage: true, canEditTasks: false } }),
  );

  expect(screen.getByLabelText('Title')).toHaveProp('readOnly', true);
});

it('opens a link that the description contains', async () => {
  const openUrl = jest.spyOn(Linking, 'openURL').mockResolvedValue(true);
  await renderTask();
  await fillAndBlurField('Description', 'The mock-up is at https://example.com/launch.');

  await pressControl('link', 'https://example.com/launch');

  expect(openUrl).toHaveBeenCalledWith('https://example.com/launch');
});

it('offers to open a duplicate', async () => {
  await renderTask();
  await pressButton('Task actions');
  await pressControl('menuitem', 'Duplicate');

  await pressButton('Open copy');

  expect(await screen.findByDisplayValue(`${task.title} (copy)`)).toBeOnTheScreen();
});
