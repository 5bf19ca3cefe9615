import type { ReactNode } from 'react';
import { Text, type TextProps } from 'react-native';

import { fontFamilies, typography, useTheme, type ColorName } from '../theme';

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
  variant?: keyof typeof DEFAULT_COLORS;
  color?: ColorName;
  weight?: keyof typeof fontFamilies;
  align?: 'left' | 'center' | 'right';
}

export function AppText({
  variant = 'body',
  color,
  weight,
  align,
  style,
  ...textProps
}: AppTextProps): ReactNode {
  const { colors } = useTheme();
  return (
    <Text
      maxFontSizeMultiplier={2}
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
