import { createContext, use } from 'react';

import { useTheme } from '../theme';

/** The color token of the nearest container, from which controls derive their own colors. */
export const SurfaceContext = createContext<'background' | 'surface' | 'card'>('background');

export function useSurfaceColor(): string {
  return useTheme().colors[use(SurfaceContext)];
}

/** Returns the fill that sets an input or a track apart from its container. */
export function useControlFillColor(): string {
  const { colors } = useTheme();
  return use(SurfaceContext) === 'background' ? colors.surface : colors.background;
}
