/**
 * The steps of the property test. Each takes `{ device, workspace, tasks, messages, pages }`, where
 * the last three are `ScopeModel`s, and a random index that selects a row or a value.
 */

export function buildPageValues(text: string) {
  const paragraph = { type: 'paragraph', content: [{ type: 'text', text }] };
  return { title: text, contentJson: JSON.stringify({ type: 'doc', content: [paragraph] }) };
}

const SCOPE_ID_KEYS = { task: 'projectId', message: 'conversationId', page: 'spaceId' };

function enqueueMutation({ device, workspace }, type: string, targetId: string, payload = {}) {
  const scopeId = workspace[SCOPE_ID_KEYS[type.split('.')[0]]];
  return device.enqueueMutation(workspace.workspaceId, { type, scopeId, targetId, ...payload });
}

/** Returns a step that runs on one of the author's rows, and does nothing while there is none. */
function defineRowStep(modelName: string, author: string, runStep) {
  return (context, index: number) => {
    const row = context[modelName].findRow(author, index);
    return row && runStep(context, row, index);
  };
}

export const DEVICE_STEPS = {
  createTask(context) {
    const { id, text } = context.tasks.createRow('device');
    const values = { title: text, assigneeIds: [context.workspace.owner.id] };
    return enqueueMutation(context, 'task.create', id, { values });
  },
  renameTask: defineRowStep('tasks', 'device', (context, task) => {
    const patch = { title: context.tasks.editRow(task).text };
    return enqueueMutation(context, 'task.update', task.id, { patch });
  }),
  moveTask: defineRowStep('tasks', 'device', (context, task, index) => {
    const { statuses } = context.workspace;
    const position = { nextTaskId: context.tasks.findRow('colleague', index)?.id };
    const patch = { statusId: statuses[index % statuses.length].id, position };
    context.tasks.recordWrite();
    return enqueueMutation(context, 'task.update', task.id, { patch });
  }),
  deleteTask: defineRowStep('tasks', 'device', (context, task) => {
    context.tasks.deleteRow(task);
    return enqueueMutation(context, 'task.delete', task.id);
  }),
  sendMessage(context) {
    const { id, text } = context.messages.createRow('device');
    const payload = { text, parentId: null, files: [], taskReferences: [] };
    return enqueueMutation(context, 'message.send', id, payload);
  },
  editMessage: defineRowStep('messages', 'device', (context, message) => {
    const { text } = context.messages.editRow(message);
    return enqueueMutation(context, 'message.edit', message.id, { text });
  }),
  toggleReaction: defineRowStep('messages', 'device', (context, message) => {
    message.hasReaction = !message.hasReaction;
    context.messages.recordWrite();
    const payload = { emoji: '🎉', isAdded: message.hasReaction };
    return enqueueMutation(context, 'message.react', message.id, payload);
  }),
  createPage(context) {
    const { id, text } = context.pages.createRow('device');
    return enqueueMutation(context, 'page.create', id, {
      parentId: null,
      ...buildPageValues(text),
    });
  },
  savePage: defineRowStep('pages', 'device', (context, page) => {
    const { version } = page;
    const values = buildPageValues(context.pages.editRow(page).text);
    return enqueueMutation(context, 'page.save', page.id, { version, ...values });
  }),
};

export const COLLEAGUE_STEPS = {
  createRemoteTask({ workspace: { member, owner, projectId }, tasks }) {
    const { id, text } = tasks.createRow('colleague');
    return member.api.post('/tasks', { id, projectId, title: text, assigneeIds: [owner.id] });
  },
  deleteRemoteTask: defineRowStep('tasks', 'colleague', ({ workspace, tasks }, task) => {
    tasks.deleteRow(task);
    return workspace.member.api.delete(`/tasks/${task.id}`);
  }),
  sendRemoteMessage({ workspace: { member, conversationId }, messages }) {
    const { id, text } = messages.createRow('colleague');
    return member.api.sendMessage(conversationId, text, { clientId: id });
  },
  deleteRemoteMessage: defineRowStep('messages', 'colleague', (context, message) => {
    context.messages.deleteRow(message);
    return context.workspace.member.api.delete(`/messages/${message.id}`);
  }),
  createRemotePage({ workspace: { member, spaceId }, pages }) {
    const { id, text } = pages.createRow('colleague');
    return member.api.post('/docs', { id, spaceId, ...buildPageValues(text) });
  },
  saveRemotePage: defineRowStep('pages', 'colleague', ({ workspace, pages }, page) => {
    const { version } = page;
    const values = buildPageValues(pages.editRow(page).text);
    return workspace.member.api.patch(`/docs/${page.id}`, { version, ...values });
  }),
  deleteRemotePage: defineRowStep('pages', 'colleague', ({ workspace, pages }, page) => {
    pages.deleteRow(page);
    return workspace.member.api.delete(`/docs/${page.id}`);
  }),
};

export const ENVIRONMENT_STEPS = {
  waitOneSecond: ({ device }) => device.network.advanceTime(1_000),
  waitPastAckTimeout: ({ device }) => device.network.advanceTime(12_000),
  restartApp: ({ device }) => device.killAndRestart(),
  closeSocket: ({ device }) => device.network.closeSockets(),
  switchConnectivity: ({ device }, index) => device.setOnline(index % 3 > 0),
};
