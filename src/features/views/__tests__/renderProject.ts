import { fireEvent, screen, waitFor, within } from '@testing-library/react-native';

import {
  buildConversation,
  buildField,
  buildProject,
  buildTask,
  COLLEAGUE_ID,
  flushUpdates,
  PROJECT_ID,
  renderApp,
  USER_ID,
} from '../../../testing';

const ESTIMATE_FIELD = buildField();

export const TASKS = [
  buildTask({
    title: 'Task A',
    order: 1,
    priority: 'high',
    assigneeIds: [USER_ID],
    customValues: { [ESTIMATE_FIELD.id]: 5 },
  }),
  buildTask({ title: 'Task B', order: 2, replyCount: 3, customValues: { [ESTIMATE_FIELD.id]: 8 } }),
  buildTask({ title: 'Task C', order: 3, statusId: 'doing', assigneeIds: [COLLEAGUE_ID] }),
];

/** Opens the project in `view`, and waits until it has loaded. */
export async function renderProject({
  view = 'kanban',
  size = 'portrait',
  project = {},
  store = {},
} = {}) {
  const app = await renderApp({
    route: 'Project',
    params: { projectId: PROJECT_ID },
    size,
    store: {
      projects: [buildProject({ defaultView: view, ...project })],
      conversations: [buildConversation()],
      fields: [ESTIMATE_FIELD],
      tasks: TASKS,
      ...store,
    },
  });
  await screen.findByLabelText('Kanban');
  return app;
}

export async function pressByLabel(label) {
  await fireEvent.press(await screen.findByLabelText(label));
  await flushUpdates();
}

export function withinColumn(name) {
  return within(screen.getAllByLabelText(name).find((element) => element.props.role === 'group'));
}

export async function expectRequestBodies(api, route, expectedBodies) {
  await waitFor(() =>
    expect(api.getRequests(route).map(({ body }) => body)).toMatchObject(expectedBodies),
  );
}

export function expectTaskPatch(api, expectedPatch) {
  return expectRequestBodies(api, 'PATCH /tasks/{taskId}', [expectedPatch]);
}
