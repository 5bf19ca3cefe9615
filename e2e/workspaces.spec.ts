import { createUniqueEmail, expect, test, waitForMail } from './support';
import {
  enterMailedCode,
  fillField,
  pressButton,
  selectWorkspaceMenuItem,
} from './support/accountSteps';
import { createProject } from './support/projects';

test('a private project is not listed for an unlisted member', async ({ team, openDevice }) => {
  await createProject(team);
  await createProject(team, { name: 'Hiring', isPrivate: true });
  const page = await openDevice(team.member);

  await page.getByRole('tab', { name: 'Projects' }).click();

  await expect(page.getByRole('button', { name: 'Launch' })).toBeVisible();
  await expect(page.getByText('Hiring')).toHaveCount(0);
});

test('a private project’s link shows "No access" to an unlisted member', async ({
  team,
  openDevice,
}) => {
  const project = await createProject(team, { name: 'Hiring', isPrivate: true });

  const page = await openDevice(team.member, { path: `projects/${project.id}` });

  await expect(page.getByRole('heading', { name: 'No access' })).toBeVisible();
});

test('an invited guest signs up and sees only their project and its chat', async ({
  team,
  openDevice,
}) => {
  await createProject(team);
  await createProject(team, { name: 'Harbour Café' });
  const email = createUniqueEmail();
  const ownerPage = await openDevice(team.owner);
  await selectWorkspaceMenuItem(ownerPage, 'Members');
  await pressButton(ownerPage, 'Invite people');
  await fillField(ownerPage, 'E-mail addresses', `${email.toUpperCase()} `);
  await ownerPage.getByRole('radio', { name: 'Guest' }).click();
  await ownerPage.getByRole('checkbox', { name: 'Harbour Café' }).click();
  await pressButton(ownerPage, 'Send invite');
  const [, inviteId] = (await waitForMail(email)).text.match(/\/join\/([\w-]+)/);

  const page = await openDevice(null, { path: `/invites/${inviteId}` });
  await pressButton(page, 'Create account');
  await fillField(page, 'E-mail', email);
  await pressButton(page, 'Send code');
  await enterMailedCode(page, email);
  await fillField(page, 'Name', 'Sam Reed');
  await pressButton(page, 'Continue');
  await pressButton(page, 'Accept');

  await expect(page.getByRole('tab')).toHaveText([/Home/, /Projects/, /Chat/]);
  for (const tabName of ['Projects', 'Chat']) {
    await page.getByRole('tab', { name: tabName }).click();
    await expect(page.getByRole('button', { name: 'Harbour Café' }).first()).toBeVisible();
    await expect(page.getByText(/Launch|general/)).toHaveCount(0);
  }
});

test('a removed member’s open project closes at once', async ({ team, openDevice }) => {
  const project = await createProject(team);
  const memberPage = await openDevice(team.member, { path: `projects/${project.id}` });
  await expect(memberPage.getByRole('heading', { name: 'Launch', exact: true })).toBeVisible();
  const ownerPage = await openDevice(team.owner);

  await selectWorkspaceMenuItem(ownerPage, 'Members');
  await pressButton(ownerPage, 'Actions for Jonas Lind');
  await ownerPage.getByRole('menuitem', { name: 'Remove from workspace' }).click();
  await pressButton(ownerPage, 'Remove');

  await expect(memberPage.getByText('You’re no longer in Acme Design.')).toBeVisible();
  await expect(memberPage.getByText('Welcome, Jonas Lind')).toBeVisible();
});

test('an owner can leave after transferring the workspace', async ({ team, openDevice }) => {
  const page = await openDevice(team.owner, { size: 'phone' });

  await selectWorkspaceMenuItem(page, 'Workspace settings');
  await pressButton(page, /^Transfer ownership/);
  await page.getByRole('combobox', { name: 'New owner' }).click();
  await page.getByRole('radio', { name: 'Jonas Lind' }).click();
  await pressButton(page, 'Transfer');
  await pressButton(page, 'Leave workspace');
  await page.getByRole('dialog').getByRole('button', { name: 'Leave workspace' }).click();

  await expect(page.getByText('Welcome, Maya Okafor')).toBeVisible();
});
