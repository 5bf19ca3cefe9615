import { randomUUID } from 'node:crypto';

import testAccounts from '../../dev/testAccounts.json';
import type { AuthResult } from '../../src/api/generated';
import { ApiClient } from './ApiClient';

export interface TestUser {
  id: string;
  email: string;
  displayName: string;
  authResult: AuthResult;
  api: ApiClient;
  /** The workspace that the user's device opens. Without one it opens the workspace picker. */
  workspaceId?: string;
}

export interface Team {
  workspaceId: string;
  /** Maya Okafor. */
  owner: TestUser;
  /** Jonas Lind. */
  member: TestUser;
  addUser(displayName: string, role?: string, projectIds?: string[]): Promise<TestUser>;
}

export function buildTestUser(authResult: AuthResult): TestUser {
  const { id, email, displayName } = authResult.user;
  return { id, email, displayName, authResult, api: new ApiClient(authResult.token) };
}

export function createUniqueEmail(): string {
  return `user-${randomUUID().slice(0, 8)}@example.com`;
}

/** Creates a verified account that belongs to no workspace. */
export async function createUser(
  displayName: string,
  { email = createUniqueEmail(), password }: { email?: string; password?: string } = {},
): Promise<TestUser> {
  return buildTestUser(await new ApiClient().post('/e2e/users', { email, displayName, password }));
}

/** Creates the workspace "Acme Design" with an owner and a member. */
export async function createTeam(): Promise<Team> {
  const owner = await createUser('Maya Okafor');
  const workspace = await owner.api.post('/workspaces', { name: 'Acme Design', timeZone: 'UTC' });
  const workspaceId = workspace.id;

  async function addUser(displayName: string, role = 'member', projectIds: string[] = []) {
    const user = await createUser(displayName);
    await user.api.post('/e2e/memberships', { workspaceId, role, projectIds });
    return { ...user, workspaceId };
  }

  const member = await addUser('Jonas Lind');
  return { workspaceId, owner: { ...owner, workspaceId }, member, addUser };
}

/** Signs in with a test login of the seeded workspace. */
export async function signInSeededUser(key: keyof typeof testAccounts.users): Promise<TestUser> {
  const credentials = { email: testAccounts.users[key].email, password: testAccounts.password };
  const user = buildTestUser(await new ApiClient().post('/auth/password', credentials));
  const { items: workspaces } = await user.api.get('/workspaces');
  return { ...user, workspaceId: workspaces.find(({ name }) => name === 'Acme Design').id };
}
