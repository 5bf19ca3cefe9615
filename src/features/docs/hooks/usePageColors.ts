import { useTheme, type Colors } from '../../../theme';

/** The theme's colors for a page. In the light theme a page is white, and its insets are gray. */
export function usePageColors(): Colors {
  const { colors, isDark } = useTheme();
  return isDark ? colors : { ...colors, background: colors.surface, surface: colors.background };
}
