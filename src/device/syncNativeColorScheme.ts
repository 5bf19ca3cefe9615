import { Appearance } from 'react-native';

import { useThemeStore } from '../theme/themeStore';

/** Makes keyboards, system dialogs and Android's navigation bar follow the app's theme. */
export function syncNativeColorScheme(): void {
  useThemeStore.subscribe(({ preference }) =>
    Appearance.setColorScheme(preference === 'system' ? 'unspecified' : preference),
  );
}
