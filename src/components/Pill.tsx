import type { ReactNode } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';

import { MAX_BAR_FONT_SCALE, radius, spacing, useTheme, type Tone } from '../theme';
import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';

interface PillProps {
  label: string;
  tone?: Tone;
  icon?: IconName;
  style?: StyleProp<ViewStyle>;
}

export function Pill({ label, tone = 'gray', icon, style }: PillProps): ReactNode {
  const { color, tint } = useTheme().tones[tone];
  return (
    <View style={[styles.pill, { backgroundColor: tint }, style]}>
      {icon && <Icon name={icon} size={12} style={{ color }} />}
      <AppText
        variant="caption"
        numberOfLines={1}
        maxFontSizeMultiplier={MAX_BAR_FONT_SCALE}
        style={[styles.label, { color }]}
      >
        {label}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  pill: {
    flexDirection: 'row',
    alignItems: 'center',
    flexShrink: 1,
    gap: spacing.xs,
    maxWidth: '100%',
    minHeight: 23,
    paddingHorizontal: 9,
    borderRadius: radius.full,
  },
  label: { flexShrink: 1 },
});
