export { applyOpacity, avatarColors, brandColors, type ColorName, type Colors } from './colors';
export { LargeTextProvider, useIsLargeText } from './LargeTextContext';
export { durations, radius, sizes, spacing } from './metrics';
export { ThemeProvider, useTheme } from './ThemeContext';
export type { Tone } from './themes';
export { fontFamilies, MAX_BAR_FONT_SCALE, MAX_FONT_SCALE, typography } from './typography';
export { useLayout } from './useLayout';
