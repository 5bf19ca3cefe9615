import { Appearance } from 'react-native';

import { loadThemePreference, setThemePreference } from '../../theme/themeStore';
import { syncNativeColorScheme } from '../syncNativeColorScheme';

const setColorScheme = jest.spyOn(Appearance, 'setColorScheme');

beforeAll(syncNativeColorScheme);

it('applies the default theme at start-up', async () => {
  await loadThemePreference();

  expect(setColorScheme).toHaveBeenLastCalledWith('dark');
});

it('removes the override for the system theme', () => {
  setThemePreference('system');

  expect(setColorScheme).toHaveBeenLastCalledWith('unspecified');
});
