import type { ReactNode } from 'react';
import {
  StyleSheet,
  useWindowDimensions,
  View,
  type StyleProp,
  type ViewStyle,
} from 'react-native';

import { radius, sizes, spacing, useTheme } from '../theme';
import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';
import { useControlFillColor } from './SurfaceContext';
import { Touchable } from './Touchable';

interface SegmentedControlProps<Value extends string> {
  /** The accessible name of the group; it is not displayed. */
  label: string;
  options: readonly { value: Value; label: string; icon?: IconName }[];
  value: Value;
  onChange: (value: Value) => void;
  style?: StyleProp<ViewStyle>;
}

export function SegmentedControl<Value extends string>({
  label,
  options,
  value,
  onChange,
  style,
}: SegmentedControlProps<Value>): ReactNode {
  const { colors, isDark } = useTheme();
  const controlFillColor = useControlFillColor();
  // The light theme's selected segment is white, so its track is gray on every container.
  const backgroundColor = isDark ? controlFillColor : colors.divider;
  // Large text takes its extra width from the padding before it truncates.
  const paddingHorizontal = spacing.md / useWindowDimensions().fontScale;
  return (
    <View role="radiogroup" aria-label={label} style={[styles.track, { backgroundColor }, style]}>
      {options.map((option) => {
        const isSelected = option.value === value;
        const color = isSelected ? 'text' : 'textMuted';
        return (
          <Touchable
            key={option.value}
            role="radio"
            aria-label={option.label}
            aria-checked={isSelected}
            onPress={() => onChange(option.value)}
            style={styles.target}
          >
            <View
              style={[
                styles.segment,
                { paddingHorizontal },
                isSelected && { backgroundColor: colors.selectedSegment },
              ]}
            >
              {option.icon && <Icon name={option.icon} size={16} color={color} />}
              <AppText
                variant="callout"
                weight="semibold"
                color={color}
                numberOfLines={1}
                maxFontSizeMultiplier={1.4}
                style={styles.label}
              >
                {option.label}
              </AppText>
            </View>
          </Touchable>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  track: {
    flexDirection: 'row',
    // On a device, a row of growing children fills the available width unless its height is fixed.
    height: sizes.touchTarget,
    paddingHorizontal: spacing.xs,
    borderRadius: radius.control + 2,
  },
  target: { flexGrow: 1, flexShrink: 1, minWidth: sizes.touchTarget, paddingVertical: spacing.xs },
  segment: {
    flexGrow: 1,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 6,
    borderRadius: radius.control - 1,
  },
  label: { flexShrink: 1 },
});
