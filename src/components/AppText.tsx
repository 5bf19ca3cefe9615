import type { ReactNode, Ref } from 'react';
import { Text, type TextProps } from 'react-native';

import {
  fontFamilies,
  MAX_FONT_SCALE,
  typography,
  useIsLargeText,
  useTheme,
  type ColorName,
} from '../theme';

const DEFAULT_COLORS = {
  display: 'text',
  title: 'text',
  heading: 'text',
  section: 'text',
  page: 'textBody',
  body: 'textBody',
  bodyStrong: 'text',
  callout: 'textBody',
  secondary: 'textMuted',
  caption: 'textMuted',
  label: 'textMuted',
} as const;

export interface AppTextProps extends TextProps {
  ref?: Ref<Text>;
  variant?: keyof typeof DEFAULT_COLORS;
  color?: ColorName;
  weight?: keyof typeof fontFamilies;
  align?: 'left' | 'center' | 'right';
  /** Doubles when text is large, unless `maxFontSizeMultiplier` fits the text to a bar or a pill. */
  numberOfLines?: number;
}

export function AppText({
  variant = 'body',
  color,
  weight,
  align,
  numberOfLines,
  maxFontSizeMultiplier,
  style,
  ...textProps
}: AppTextProps): ReactNode {
  const { colors } = useTheme();
  const lineCountFactor = useIsLargeText() && maxFontSizeMultiplier === undefined ? 2 : 1;
  return (
    <Text
      maxFontSizeMultiplier={maxFontSizeMultiplier ?? MAX_FONT_SCALE}
      numberOfLines={numberOfLines && numberOfLines * lineCountFactor}
      style={[
        typography[variant],
        { color: colors[color ?? DEFAULT_COLORS[variant]] },
        weight && { fontFamily: fontFamilies[weight] },
        align && { textAlign: align },
        style,
      ]}
      {...textProps}
    />
  );
}
