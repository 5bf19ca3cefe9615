import { createContext, use, type PropsWithChildren, type ReactNode } from 'react';
import { useColorScheme } from 'react-native';

import { darkTheme, lightTheme, type Theme } from './themes';
import { useThemeStore } from './themeStore';

const ThemeContext = createContext(darkTheme);

export function ThemeProvider({ children }: PropsWithChildren): ReactNode {
  const preference = useThemeStore((state) => state.preference);
  const systemScheme = useColorScheme();
  const scheme = preference === 'system' ? systemScheme : preference;
  return (
    <ThemeContext value={scheme === 'light' ? lightTheme : darkTheme}>{children}</ThemeContext>
  );
}

/** Gives `children` the theme's `contentColors` as their `colors`. */
export function ContentThemeProvider({ children }: PropsWithChildren): ReactNode {
  const theme = useTheme();
  return <ThemeContext value={{ ...theme, colors: theme.contentColors }}>{children}</ThemeContext>;
}

export function useTheme(): Theme {
  return use(ThemeContext);
}
