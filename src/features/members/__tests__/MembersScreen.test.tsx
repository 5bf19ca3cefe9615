import { act, screen } from '@testing-library/react-native';

import {
  buildConversation,
  buildGuestWorkspace,
  buildMember,
  buildMessage,
  buildProject,
  COLLEAGUE_ID,
  renderApp,
} from '../../../testing';
import { buildInvite } from '../../../testing/buildInvite';
import { fillField, pressButton, pressControl } from '../../../testing/userSteps';

const MEMBER_PATH = '/workspaces/{workspaceId}/members/{userId}';
const LIST_INVITES_ROUTE = 'GET /workspaces/{workspaceId}/invites';

async function selectMembersMenuItem() {
  await pressButton('Workspace: Acme Design');
  await pressControl('menuitem', 'Members');
}

async function openMembers({ sentInvites = [], ...rows } = {}) {
  const backend = await renderApp({
    size: 'tablet',
    store: { projects: [buildProject()], ...rows },
  });
  backend.api.setHandler(LIST_INVITES_ROUTE, () => ({ items: sentInvites }));
  backend.api.setHandler('POST /invites', ({ body: { emails, role, projectIds } }) => {
    sentInvites.push(...emails.map((email) => buildInvite({ id: email, email, role, projectIds })));
    return { items: sentInvites, existingMemberEmails: [] };
  });
  backend.api.setHandler('DELETE /invites/{inviteId}', () => void sentInvites.pop());
  await selectMembersMenuItem();
  return backend;
}

async function startInvite(emailText) {
  await pressButton('Invite people');
  await fillField('E-mail addresses', emailText);
}

describe('members', () => {
  it('filters by address', async () => {
    await openMembers();
    await fillField('Search members', 'JONAS@');
    expect(screen.getByText('Jonas Lind')).toBeOnTheScreen();
    expect(screen.queryByText('Maya Okafor')).toBeNull();
  });

  it('offers a guest no management actions', async () => {
    await openMembers({ workspaces: [buildGuestWorkspace()] });
    expect(screen.queryByRole('button', { name: /Invite people|Actions for/ })).toBeNull();
  });

  it('changes a role', async () => {
    const { api } = await openMembers();
    api.setHandler(`PATCH ${MEMBER_PATH}`, () => {});
    await pressButton('Actions for Jonas Lind');
    await pressControl('menuitem', 'Change role');
    await pressControl('radio', 'Admin');
    await pressButton('Save');
    expect(api.getRequests(`PATCH ${MEMBER_PATH}`)).toMatchObject([
      { path: { userId: COLLEAGUE_ID }, body: { role: 'admin' } },
    ]);
  });

  it('shows the open task count before a removal', async () => {
    const { api } = await openMembers();
    api.setHandler(`GET ${MEMBER_PATH}/removal-impact`, () => ({ openTaskCount: 3 }));
    await pressButton('Actions for Jonas Lind');
    await pressControl('menuitem', 'Remove from workspace');
    expect(screen.getByText(/^3 open tasks will lose/)).toBeOnTheScreen();
  });

  it('adds the unknown sender of a new message', async () => {
    const { socket, store } = await openMembers({ conversations: [buildConversation()] });
    store.members = [...store.members, buildMember({ userId: 'priya', displayName: 'Priya Rao' })];
    await act(() => socket.emitMessage(buildMessage({ senderId: 'priya' })));
    expect(await screen.findByText('Priya Rao')).toBeOnTheScreen();
  });
});

describe('invites', () => {
  it('lists each invited address', async () => {
    await openMembers();
    await startInvite('Ana@Example.com, bo@example.com');
    await pressButton('Send 2 invites');
    expect(screen.getByText('2 pending invites')).toBeOnTheScreen();
  });

  it('names an entry that is not an address', async () => {
    await openMembers();
    await startInvite('ana@example.com bo@');
    await pressButton('Send 2 invites');
    expect(screen.getByText('“bo@” isn’t an e-mail address.')).toBeOnTheScreen();
  });

  it('names the address that the server rejects', async () => {
    const { api } = await openMembers();
    api.failNextRequest('POST /invites', 422, 'validation_failed', { 'emails.1': 'invalid' });
    await startInvite('ana@example.com b..o@example.com');
    await pressButton('Send 2 invites');
    expect(screen.getByText('“b..o@example.com” isn’t an e-mail address.')).toBeOnTheScreen();
  });

  it('requires a project for a guest', async () => {
    await openMembers();
    await startInvite('sam@example.org');
    await pressControl('radio', 'Guest');
    await pressButton('Send invite');
    expect(screen.getByText('Choose at least one project for a guest.')).toBeOnTheScreen();
  });

  it('describes a guest invite by its project', async () => {
    await openMembers();
    await startInvite('sam@example.org');
    await pressControl('radio', 'Guest');
    await pressControl('checkbox', 'Launch');
    await pressButton('Send invite');
    expect(screen.getByText('Guest of Launch · expires in 5 days')).toBeOnTheScreen();
  });

  it('loads the list on Retry after a failure', async () => {
    const { api } = await renderApp({ size: 'tablet' });
    api.setHandler(LIST_INVITES_ROUTE, () => ({ items: [buildInvite()] }));
    api.failNextRequest(LIST_INVITES_ROUTE, 400, 'internal_error');
    await selectMembersMenuItem();
    await pressButton('Retry');
    expect(screen.getByText('1 pending invite')).toBeOnTheScreen();
  });

  it('resends an expired invite', async () => {
    const { api } = await openMembers({ sentInvites: [buildInvite({ status: 'expired' })] });
    api.setHandler('POST /invites/{inviteId}/resend', () => buildInvite());
    await pressButton('Resend');
    expect(screen.getByText('Invite sent again to sam@example.org')).toBeOnTheScreen();
  });

  it('removes a revoked invite', async () => {
    await openMembers({ sentInvites: [buildInvite()] });
    await pressButton('Actions for sam@example.org');
    await pressControl('menuitem', 'Revoke invite');
    await pressButton('Revoke invite');
    expect(screen.getByText('2 members')).toBeOnTheScreen();
    expect(screen.queryByText('sam@example.org')).toBeNull();
  });
});
