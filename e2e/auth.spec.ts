import { createUniqueEmail, createUser, expect, test, waitForMail } from './support';
import { enterMailedCode, fillField, pressButton } from './support/accountSteps';
import { createProject } from './support/projects';

test('a new account that creates a workspace sees an empty Home', async ({ openDevice }) => {
  const email = createUniqueEmail();
  const page = await openDevice(null, { isFirstRun: true, size: 'phone' });

  await pressButton(page, 'Skip');
  await pressButton(page, 'Create account');
  await fillField(page, 'E-mail', email);
  await pressButton(page, 'Send code');
  await enterMailedCode(page, email);
  await fillField(page, 'Name', 'Maya Okafor');
  await pressButton(page, 'Continue');
  await pressButton(page, 'New workspace');
  await page.getByRole('textbox', { name: 'Name' }).pressSequentially('Acme Design');
  await pressButton(page, 'Create workspace');

  await expect(page.getByRole('button', { name: 'Workspace: Acme Design' })).toBeVisible();
  await expect(page.getByRole('button', { name: 'Create project' })).toBeVisible();
});

test('the mailed link signs in', async ({ openDevice }) => {
  const { email } = await createUser('Maya Okafor');
  const page = await openDevice(null);

  await fillField(page, 'E-mail', email);
  await pressButton(page, 'E-mail me a sign-in link');
  const { text } = await waitForMail(email);
  await page.goto(text.match(/\/sign-in\?token=[\w-]+/)[0]);

  await expect(page.getByText('Welcome, Maya Okafor')).toBeVisible();
});

test('a reset password works at the next sign-in', async ({ openDevice }) => {
  const { email } = await createUser('Maya Okafor', { password: 'forgotten password' });
  const page = await openDevice(null);

  await fillField(page, 'E-mail', email);
  await pressButton(page, 'Forgot password?');
  await pressButton(page, 'Send code');
  await enterMailedCode(page, email);
  await fillField(page, 'New password', 'battery staple');
  await pressButton(page, 'Save password');
  await pressButton(page, 'Profile');
  await pressButton(page, 'Sign out');
  await page.getByRole('dialog').getByRole('button', { name: 'Sign out' }).click();
  await fillField(page, 'E-mail', email.toUpperCase());
  await fillField(page, 'Password', 'battery staple');
  await pressButton(page, 'Sign in');

  await expect(page.getByText('Welcome, Maya Okafor')).toBeVisible();
});

test('a deleted account’s messages read "Former member"', async ({ team, openDevice }) => {
  const project = await createProject(team);
  await team.member.api.sendMessage(project.conversationId, 'Goodbye, all');
  const ownerPage = await openDevice(team.owner, {
    path: `conversations/${project.conversationId}`,
  });
  const memberPage = await openDevice(team.member);

  await pressButton(memberPage, 'Profile');
  await pressButton(memberPage, 'Delete account');
  await fillField(memberPage, 'Type your e-mail to confirm', team.member.email);
  await pressButton(memberPage, 'Delete account');

  await expect(memberPage.getByText('Your account has been deleted')).toBeVisible();
  await expect(ownerPage.getByText('Former member', { exact: true })).toBeVisible();
});
