import { act, screen } from '@testing-library/react-native';
import { Platform } from 'react-native';

import { endPasswordReset, startPasswordReset } from '../../features/auth/hooks/usePasswordReset';
import { buildUser, flushUpdates, renderApp } from '../../testing';
import { findUnlabelledControls } from '../../testing/accessibilityAudit';
import { installFakeTimers } from '../../testing/timers';
import { navigationRef } from '../navigationRef';
import { workspaceScreens } from '../screens';
import { API_RESPONSES, SCREEN_CASES, STORE_ROWS } from './screenCases';

jest.mock('../../features/docs/editor/RichTextEditor', () =>
  jest.requireActual('../../features/docs/screens/__tests__/FakeRichTextEditor'),
);

// This file runs under both presets. Giving each one a size covers both layouts at half the cost.
const size = Platform.select({ ios: 'tablet', android: 'phone' });

async function openScreen(name) {
  const { options, params, isRoute = true } = SCREEN_CASES[name];
  if (name === 'NewPassword') startPasswordReset(buildUser().email);
  else endPasswordReset();

  const { api } = await renderApp({ size, store: STORE_ROWS, ...options });
  Object.entries(API_RESPONSES).forEach(([route, body]) => api.setHandler(route, () => body));
  if (isRoute) await act(() => navigationRef.navigate(name, params));
  await flushUpdates();
}

beforeEach(installFakeTimers);

it.each(Object.keys(SCREEN_CASES))('renders %s with labelled controls', async (name) => {
  await openScreen(name);

  expect(await screen.findAllByText(SCREEN_CASES[name].text)).not.toHaveLength(0);
  expect(findUnlabelledControls()).toEqual([]);
});

describe('SCREEN_CASES', () => {
  const findMissingNames = (routeNames) => routeNames.filter((name) => !(name in SCREEN_CASES));

  it('has a row for each route of a workspace', () => {
    expect(findMissingNames(Object.keys(workspaceScreens))).toEqual([]);
  });

  it.each(['SignIn', 'WorkspacePicker'])('has a row for each route beside %s', async (name) => {
    await openScreen(name);

    expect(findMissingNames(navigationRef.getRootState().routeNames)).toEqual([]);
  });
});
