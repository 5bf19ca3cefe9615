import { StatusBar } from 'expo-status-bar';
import { setBackgroundColorAsync } from 'expo-system-ui';
import { useEffect, type ReactNode } from 'react';

import { useTheme } from '../theme';

/** Applies the theme to the status bar, and to the root view that shows during rotation. */
export function SystemAppearance(): ReactNode {
  const { colors, isDark } = useTheme();
  useEffect(() => {
    void setBackgroundColorAsync(colors.background);
  }, [colors.background]);
  return <StatusBar style={isDark ? 'light' : 'dark'} />;
}
