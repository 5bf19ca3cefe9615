import { Platform, type TextStyle } from 'react-native';

/** The largest factor by which the system's text size enlarges text. */
export const MAX_FONT_SCALE = 2;
/** The largest factor for text with little room to wrap, as in a bar or a pill. */
export const MAX_BAR_FONT_SCALE = 1.5;

/** Each weight is its own family: Android ignores `fontWeight` on a font loaded at run time. */
export const fontFamilies = {
  regular: 'Inter_400Regular',
  italic: 'Inter_400Regular_Italic',
  semibold: 'Inter_600SemiBold',
  bold: 'Inter_700Bold',
  boldItalic: 'Inter_700Bold_Italic',
  extrabold: 'Inter_800ExtraBold',
  monospace: Platform.select({ ios: 'Menlo', default: 'monospace' }),
};

const { regular, semibold, bold, extrabold } = fontFamilies;

export const typography = {
  display: { fontFamily: extrabold, fontSize: 33, lineHeight: 40, letterSpacing: -0.7 },
  title: { fontFamily: extrabold, fontSize: 25, lineHeight: 32, letterSpacing: -0.5 },
  heading: { fontFamily: bold, fontSize: 21, lineHeight: 28, letterSpacing: -0.2 },
  section: { fontFamily: bold, fontSize: 18, lineHeight: 24, letterSpacing: -0.1 },
  page: { fontFamily: regular, fontSize: 17, lineHeight: 26 },
  body: { fontFamily: regular, fontSize: 15, lineHeight: 21 },
  bodyStrong: { fontFamily: semibold, fontSize: 15, lineHeight: 21 },
  callout: { fontFamily: regular, fontSize: 14, lineHeight: 19 },
  secondary: { fontFamily: regular, fontSize: 12.5, lineHeight: 17 },
  caption: { fontFamily: semibold, fontSize: 12, lineHeight: 16 },
  label: {
    fontFamily: bold,
    fontSize: 12,
    lineHeight: 16,
    letterSpacing: 0.4,
    textTransform: 'uppercase',
  },
  /** For a TextInput, whose container draws the focus ring. A line height misaligns it on iOS. */
  input: { fontFamily: regular, fontSize: 15, outlineStyle: 'solid', outlineWidth: 0 },
} satisfies Record<string, TextStyle>;
