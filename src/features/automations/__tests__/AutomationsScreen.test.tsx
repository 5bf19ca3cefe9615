import { screen } from '@testing-library/react-native';

import { ApiError } from '../../../api/ApiError';
import { buildProject, PROJECT_ID, renderApp, setOnline } from '../../../testing';
import { mockBackButton, pressButton, pressControl } from '../../../testing/userSteps';

const UPDATE_ROUTE = 'PATCH /automations/{automationId}';
const SENTENCE = 'When a task is created, move to Doing';

const AUTOMATION = {
  id: 'automation',
  projectId: PROJECT_ID,
  enabled: true,
  trigger: { type: 'task_created', fieldId: null, toValue: null },
  condition: null,
  action: { type: 'set_status', fieldId: null, value: 'doing' },
  deletedNames: {},
  lastRunAt: null,
  lastError: null,
  runCount: 0,
  consecutiveFailureCount: 0,
};

const FAILED_AUTOMATION = {
  ...AUTOMATION,
  enabled: false,
  action: { ...AUTOMATION.action, value: 'review' },
  deletedNames: { review: 'Review' },
  lastError: 'the status “Review” was deleted',
  consecutiveFailureCount: 3,
};

async function openAutomations(automations, projectValues = {}) {
  const backend = await renderApp({
    route: 'ProjectSettings',
    params: { projectId: PROJECT_ID },
    store: { projects: [buildProject(projectValues)] },
  });
  const { api } = backend;
  api.setHandler('GET /automations', () => ({ items: automations }));
  api.setHandler('POST /automations', ({ body }) => automations.push({ ...AUTOMATION, ...body }));
  api.setHandler(UPDATE_ROUTE, () => AUTOMATION);
  api.setHandler('DELETE /automations/{automationId}', () => void automations.pop());
  await pressButton(/Automations/);
  return backend;
}

async function selectOption(label, name) {
  await pressControl('combobox', label);
  await pressControl('radio', name);
}

describe('automation list', () => {
  it('shows why an automation was disabled', async () => {
    await openAutomations([FAILED_AUTOMATION]);
    expect(
      await screen.findByText('Switched off after 3 failures: the status “Review” was deleted'),
    ).toBeOnTheScreen();
  });

  it('adds a template with one press', async () => {
    const sentence = 'When the due date passes, set priority to High';
    await openAutomations([]);
    await pressButton(`Add: ${sentence}`);
    expect(await screen.findByRole('switch', { name: sentence })).toBeChecked();
  });

  it('reverts the toggle after a failed request', async () => {
    const { api } = await openAutomations([AUTOMATION]);
    api.failNextRequest(UPDATE_ROUTE);
    await pressControl('switch', SENTENCE);
    await screen.findByText(/Can’t reach the server/);
    expect(screen.getByRole('switch', { name: SENTENCE })).toBeChecked();
  });

  it('is read-only in an archived project', async () => {
    await openAutomations([AUTOMATION], { archived: true });
    expect(await screen.findByRole('switch', { name: SENTENCE })).toBeDisabled();
    expect(screen.queryByRole('button', { name: 'New automation' })).toBeNull();
  });
});

describe('automation builder', () => {
  it('saves the three steps', async () => {
    const { api } = await openAutomations([]);
    await pressButton('New automation');
    await selectOption('Trigger', 'A task is created');
    await selectOption('Field to check', 'Due date');
    await selectOption('Comparison', 'is empty');
    await selectOption('Action', 'Move to');
    await selectOption('Status', 'Doing');
    await pressButton('Save automation');
    expect(api.getRequests('POST /automations')[0].body).toEqual({
      projectId: PROJECT_ID,
      trigger: AUTOMATION.trigger,
      condition: { fieldId: 'dueDate', op: 'empty', value: null },
      action: AUTOMATION.action,
    });
  });

  it('shows the error of an incomplete step instead of saving', async () => {
    const { api } = await openAutomations([]);
    await pressButton('New automation');
    await selectOption('Action', 'Move to');
    await pressButton('Save automation');
    expect(screen.getByText('This step needs a value.')).toBeOnTheScreen();
    expect(api.getRequests('POST /automations')).toEqual([]);
  });

  it('enables a failed automation when it is repaired', async () => {
    const { api } = await openAutomations([FAILED_AUTOMATION]);
    await pressButton(/move to Review/);
    await selectOption('Status', 'Doing');
    await pressButton('Save automation');
    expect(api.getRequests(UPDATE_ROUTE)[0].body.enabled).toBe(true);
  });

  it('deletes an automation after a confirmation', async () => {
    await openAutomations([AUTOMATION]);
    await pressButton(/move to Doing/);
    await pressButton('Delete automation');
    await pressButton('Delete');
    expect(await screen.findByText('No automations yet')).toBeOnTheScreen();
  });

  it('asks before the Android back button discards a draft', async () => {
    const pressBackButton = mockBackButton();
    await openAutomations([]);
    await pressButton('New automation');
    await selectOption('Changes to', 'Done');
    await pressBackButton();
    expect(screen.getByText('Discard changes?')).toBeOnTheScreen();
  });
});

describe('back button during a save', () => {
  /** Returns the API, and a function that lets the server respond. */
  async function pressBackWhileSaving() {
    const pressBackButton = mockBackButton();
    const { api } = await openAutomations([]);
    await pressButton('New automation');
    await selectOption('Changes to', 'Done');
    await selectOption('Action', 'Move to');
    await selectOption('Status', 'Doing');
    const releaseRequest = api.delayNextRequest('POST /automations');
    await pressButton('Save automation');
    await pressBackButton();
    return { api, releaseRequest };
  }

  it('does not ask to discard', async () => {
    await pressBackWhileSaving();
    expect(screen.queryByText('Discard changes?')).toBeNull();
  });

  it('asks once the connection is lost', async () => {
    await pressBackWhileSaving();
    await setOnline(false);
    expect(screen.getByText('Discard changes?')).toBeOnTheScreen();
  });

  it('asks once the save has failed', async () => {
    const { api, releaseRequest } = await pressBackWhileSaving();
    api.setHandler('POST /automations', () => {
      throw new ApiError(500, { code: 'internal_error', message: 'Injected' });
    });
    releaseRequest();
    expect(await screen.findByText('Discard changes?')).toBeOnTheScreen();
  });
});
