import { useFonts } from 'expo-font';
import { useEffect, useState, type ReactNode } from 'react';

import { AppNavigator } from './src/navigation/AppNavigator';
import { AppProviders, type AppEnvironment } from './src/navigation/AppProviders';
import { fontAssets } from './src/theme/fontAssets';
import { loadThemePreference } from './src/theme/themeStore';

export function App(environment: AppEnvironment): ReactNode {
  const [areFontsLoaded, fontError] = useFonts(fontAssets);
  const [isThemeLoaded, setIsThemeLoaded] = useState(false);

  useEffect(() => {
    void loadThemePreference().then(() => setIsThemeLoaded(true));
  }, []);

  if (!isThemeLoaded) return null;
  // The providers restore the session while the fonts load. A font error leaves the system font.
  return (
    <AppProviders {...environment}>
      {(areFontsLoaded || fontError) && <AppNavigator />}
    </AppProviders>
  );
}
