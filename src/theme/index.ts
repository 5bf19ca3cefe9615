export { applyOpacity, avatarColors, brandColors, type ColorName, type Colors } from './colors';
export { durations, radius, sizes, spacing } from './metrics';
export { ThemeProvider, useTheme } from './ThemeContext';
export type { Tone } from './themes';
export { fontFamilies, typography } from './typography';
export { useLayout } from './useLayout';
