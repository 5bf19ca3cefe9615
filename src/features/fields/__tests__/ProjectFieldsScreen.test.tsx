import { screen } from '@testing-library/react-native';

import { buildField, buildProject, buildTask, PROJECT_ID, renderApp } from '../../../testing';
import { fillField, pressButton, pressControl } from '../../../testing/userSteps';

const UPDATE_ROUTE = 'PATCH /fields/{fieldId}';
const FIELD = buildField({
  id: 'format',
  name: 'Format',
  type: 'select',
  options: ['Print', 'Web'],
});

async function openFields(fields = [FIELD]) {
  const tasks = ['Print', 'Print', 'Web'].map((format) => buildTask({ customValues: { format } }));
  const backend = await renderApp({
    route: 'ProjectFields',
    params: { projectId: PROJECT_ID },
    store: { projects: [buildProject()], fields, tasks: [...tasks, buildTask()] },
  });
  backend.api.setHandler('POST /fields', () => ({ revision: 2 }));
  backend.api.setHandler(UPDATE_ROUTE, () => ({ revision: 2 }));
  return backend;
}

async function startSelectField() {
  await pressButton('Add a field');
  await fillField('Name', 'Size');
  await pressControl('radio', 'Select');
}

async function selectMenuItem(name) {
  await pressButton('Options for Format');
  await pressControl('menuitem', name);
}

describe('fields', () => {
  it('drops a blank new option', async () => {
    const { api } = await openFields([]);
    await startSelectField();
    await fillField('Option 1', ' Small ');
    await pressButton('Add option');
    await pressButton('Create field');
    expect(api.getRequests('POST /fields')[0].body.options).toEqual(['Small']);
  });

  it('drops the error of a taken name once the name changes', async () => {
    const { api } = await openFields([]);
    api.failNextRequest('POST /fields', 422, 'field_name_taken', { name: 'taken' });
    await pressButton('Add a field');
    await fillField('Name', 'Format');
    await pressButton('Create field');
    expect(screen.getByText(/already has a field/)).toBeOnTheScreen();
    await fillField('Name', 'Size');
    expect(screen.queryByText(/already has a field/)).toBeNull();
  });

  it('does not count the spaces around a name', async () => {
    await openFields([]);
    await pressButton('Add a field');
    await fillField('Name', ' Size ');
    expect(screen.getByText('4/100')).toBeOnTheScreen();
  });

  it('requires one option for a select field', async () => {
    await openFields([]);
    await startSelectField();
    await pressButton('Create field');
    expect(screen.getByText('Add at least one option.')).toBeOnTheScreen();
  });

  it('ignores the options after the type changes from select', async () => {
    const { api } = await openFields([]);
    await startSelectField();
    await pressControl('radio', 'Number');
    await pressButton('Create field');
    expect(api.getRequests('POST /fields')[0].body).toMatchObject({ type: 'number', options: [] });
  });

  it('refuses an option that differs only in case', async () => {
    await openFields();
    await selectMenuItem('Edit');
    await fillField('Option 2', 'print');
    await pressButton('Save');
    expect(screen.getByText('This option is already in the list.')).toBeOnTheScreen();
  });

  it('sends an edited option as a rename', async () => {
    const { api } = await openFields();
    await selectMenuItem('Edit');
    await fillField('Option 1', 'Paper');
    await pressButton('Save');
    expect(api.getRequests(UPDATE_ROUTE)[0].body).toMatchObject({
      options: ['Paper', 'Web'],
      renamedOptions: { Print: 'Paper' },
    });
  });

  it('sends the new order of a moved option', async () => {
    const { api } = await openFields();
    await selectMenuItem('Edit');

    await pressButton('Move or remove option 2');
    await pressControl('menuitem', 'Move up');
    await pressButton('Save');

    expect(api.getRequests(UPDATE_ROUTE)[0].body).toEqual({
      name: 'Format',
      options: ['Web', 'Print'],
      renamedOptions: {},
    });
  });

  it('sends no options with a rename of the field', async () => {
    const { api } = await openFields();
    await selectMenuItem('Edit');
    await fillField('Name', 'Medium');
    await pressButton('Save');
    expect(api.getRequests(UPDATE_ROUTE)[0].body).toEqual({ name: 'Medium' });
  });

  it('counts the affected tasks before deleting an option', async () => {
    await openFields();
    await selectMenuItem('Edit');
    await pressButton('Move or remove option 1');
    await pressControl('menuitem', 'Remove');
    await pressButton('Save');
    expect(screen.getByText(/^2 tasks use an option you removed/)).toBeOnTheScreen();
  });

  it('counts the affected tasks before deleting a field', async () => {
    await openFields();
    await selectMenuItem('Delete');
    expect(screen.getByText(/^3 tasks will lose their value/)).toBeOnTheScreen();
  });

  it('disables New field at the limit', async () => {
    await openFields(Array.from({ length: 30 }, (_, index) => buildField({ name: `F${index}` })));
    expect(screen.getByRole('button', { name: 'New field' })).toBeDisabled();
  });
});
