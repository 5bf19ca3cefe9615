import { mapValues } from 'es-toolkit';

import { applyOpacity, darkColors, lightColors, type Colors } from './colors';

export type Tone = 'gray' | 'blue' | 'yellow' | 'green' | 'red' | 'orange' | 'purple' | 'pink';

export interface Theme {
  isDark: boolean;
  colors: Colors;
  /** For pages, tables and detail panes, which in the light theme are white with gray insets. */
  contentColors: Colors;
  /** A text `color`, the translucent `tint` that goes behind it, and the `hue` of a dot. */
  tones: Record<Tone, { color: string; tint: string; hue: string }>;
  backdropOpacity: number;
  /** `boxShadow` values. */
  shadows: { raised: string; overlay: string };
}

function getSemanticToneColors(colors: Colors) {
  const { textMuted, info, warning, success, danger } = colors;
  return { gray: textMuted, blue: info, yellow: warning, green: success, red: danger };
}

/** Both themes tint with these: a tint of the light theme's dark text colors looks gray or brown. */
const HUES = {
  ...getSemanticToneColors(darkColors),
  orange: '#FF8547',
  purple: '#BFA1FF',
  pink: '#FF94C2',
};

const LIGHT_TONE_COLORS = {
  ...getSemanticToneColors(lightColors),
  orange: '#A33A08',
  purple: '#6236B8',
  pink: '#A3215C',
};

function createTones(textColors: Record<Tone, string>, tintOpacity: number): Theme['tones'] {
  return mapValues(HUES, (hue, tone) => ({
    color: textColors[tone],
    tint: applyOpacity(hue, tintOpacity),
    hue,
  }));
}

export const darkTheme: Theme = {
  isDark: true,
  colors: darkColors,
  contentColors: darkColors,
  tones: createTones(HUES, 0.15),
  backdropOpacity: 0.6,
  shadows: { raised: '0 6px 16px #00000073', overlay: '0 16px 48px #0000008C' },
};

export const lightTheme: Theme = {
  isDark: false,
  colors: lightColors,
  contentColors: {
    ...lightColors,
    background: lightColors.surface,
    surface: lightColors.background,
  },
  tones: createTones(LIGHT_TONE_COLORS, 0.24),
  backdropOpacity: 0.35,
  shadows: { raised: '0 6px 16px #19191933', overlay: '0 16px 48px #1919192E' },
};
