import { mapValues } from 'es-toolkit';

import { applyOpacity, darkColors, lightColors, type Colors } from './colors';

export type Tone = 'gray' | 'blue' | 'yellow' | 'green' | 'red' | 'orange' | 'purple' | 'pink';

export interface Theme {
  isDark: boolean;
  colors: Colors;
  /** A foreground `color` with the translucent `tint` that goes behind it. */
  tones: Record<Tone, { color: string; tint: string }>;
  /** `boxShadow` values. */
  shadows: { raised: string; overlay: string };
}

const TINT_OPACITY = 0.15;

function createTones(
  colors: Colors,
  extraColors: { orange: string; purple: string; pink: string },
): Theme['tones'] {
  const toneColors = {
    gray: colors.textMuted,
    blue: colors.info,
    yellow: colors.warning,
    green: colors.success,
    red: colors.danger,
    ...extraColors,
  };
  return mapValues(toneColors, (color) => ({ color, tint: applyOpacity(color, TINT_OPACITY) }));
}

export const darkTheme: Theme = {
  isDark: true,
  colors: darkColors,
  tones: createTones(darkColors, { orange: '#FF8547', purple: '#BFA1FF', pink: '#FF94C2' }),
  shadows: { raised: '0 6px 16px #00000073', overlay: '0 16px 48px #0000008C' },
};

export const lightTheme: Theme = {
  isDark: false,
  colors: lightColors,
  tones: createTones(lightColors, { orange: '#A33A08', purple: '#6236B8', pink: '#A3215C' }),
  shadows: { raised: '0 6px 16px #19191933', overlay: '0 16px 48px #1919192E' },
};
