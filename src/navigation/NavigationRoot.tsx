import { DefaultTheme, NavigationContainer } from '@react-navigation/native';
import { useState, type ReactNode } from 'react';

import { OverlayProvider } from '../components/overlay/OverlayProvider';
import { useTheme } from '../theme';
import { navigationRef } from './navigationRef';

interface NavigationRootProps {
  /** Mounted once the navigator in `children` can handle actions. */
  effects?: ReactNode;
  children: ReactNode;
}

/** Overlays belong to the root, so none outlives the session or workspace that it reads. */
export function NavigationRoot({ effects, children }: NavigationRootProps): ReactNode {
  const { colors, isDark } = useTheme();
  const [isReady, setIsReady] = useState(false);
  const theme = {
    dark: isDark,
    fonts: DefaultTheme.fonts,
    colors: {
      primary: colors.accentText,
      background: colors.background,
      card: colors.surface,
      text: colors.text,
      border: colors.divider,
      notification: colors.accentFill,
    },
  };

  return (
    <NavigationContainer ref={navigationRef} theme={theme} onReady={() => setIsReady(true)}>
      <OverlayProvider>
        {children}
        {isReady && effects}
      </OverlayProvider>
    </NavigationContainer>
  );
}
