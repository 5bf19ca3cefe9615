import { screen } from '@testing-library/react-native';

import { buildUser, renderApp } from '../../../testing';
import { fillField, pressButton, receiveUrl } from '../../../testing/userSteps';

async function openSignIn(store = {}) {
  const backend = await renderApp({ isSignedIn: false, store });
  await fillField('E-mail', ' Maya@Example.com ');
  return backend;
}

async function submitPassword() {
  await fillField('Password', ' correct horse ');
  await pressButton('Sign in');
}

async function signInWithCode(linkName) {
  await pressButton(linkName);
  await pressButton('Send code');
  await fillField('6-digit code', '123456');
}

describe('by password', () => {
  it('opens the workspace picker', async () => {
    await openSignIn();
    await submitPassword();
    expect(await screen.findByText('Your workspaces')).toBeOnTheScreen();
  });

  it('normalizes the address but not the password', async () => {
    const { api } = await openSignIn();
    await submitPassword();
    expect(api.getRequests('POST /auth/password')[0].body).toEqual({
      email: 'maya@example.com',
      password: ' correct horse ',
    });
  });

  it.each([
    [401, 'invalid_credentials', /e-mail and password don’t match/],
    [429, 'rate_limited', /Too many attempts/],
    [0, 'network_error', /Can’t reach the server/],
  ])('explains status %i with code %s inline', async (status, code, expectedText) => {
    const { api } = await openSignIn();
    api.failNextRequest('POST /auth/password', status, code);
    await submitPassword();
    expect(screen.getByRole('alert')).toHaveTextContent(expectedText);
  });

  it('rejects an incomplete address', async () => {
    await openSignIn();
    await fillField('E-mail', 'maya@example');
    await submitPassword();
    expect(screen.getByRole('alert')).toHaveTextContent(/Enter an e-mail address/);
  });
});

describe('by mail', () => {
  it.each(['123 456', '١٢٣٤٥٦', '１２３４５６'])(
    'submits the code %j as ASCII digits',
    async (text) => {
      const { api } = await openSignIn();
      await pressButton('E-mail me a sign-in link');
      await fillField('6-digit code', text);
      expect(api.getRequests('POST /auth/verify')[0].body).toEqual({
        email: 'maya@example.com',
        code: '123456',
      });
    },
  );

  it('explains a wrong code', async () => {
    const { api } = await openSignIn();
    api.failNextRequest('POST /auth/verify', 401, 'invalid_code');
    await signInWithCode('Create account');
    expect(screen.getByRole('alert')).toHaveTextContent(/That code isn’t right/);
  });

  it('explains an expired link', async () => {
    const { api } = await openSignIn();
    api.failNextRequest('POST /auth/verify', 401, 'invalid_link');
    await receiveUrl('crewfox://sign-in?token=used');
    expect(screen.getByText(/That link has expired/)).toBeOnTheScreen();
  });

  it('retries a link after a network failure', async () => {
    const { api } = await openSignIn();
    api.failNextRequest('POST /auth/verify');
    await receiveUrl('crewfox://sign-in?token=secret');
    await pressButton('Retry');
    expect(await screen.findByText('Your workspaces')).toBeOnTheScreen();
  });

  it('completes a new account with only a name', async () => {
    await openSignIn({ user: buildUser({ displayName: '', hasPassword: false }), workspaces: [] });
    await signInWithCode('Create account');
    await fillField('Name', 'Maya Okafor');
    await pressButton('Continue');
    expect(await screen.findByText('Welcome, Maya Okafor')).toBeOnTheScreen();
  });

  it('saves a new password after "Forgot password?"', async () => {
    const { api, store } = await openSignIn();
    api.setHandler('PUT /me/password', () => store.user);
    await signInWithCode('Forgot password?');
    await fillField('New password', 'battery staple');
    await pressButton('Save password');
    expect(api.getRequests('PUT /me/password')[0].body).toEqual({ newPassword: 'battery staple' });
  });
});
