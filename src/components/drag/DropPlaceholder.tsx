import type { ReactNode } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';

import { applyOpacity, radius, spacing, useTheme } from '../../theme';
import { AppText } from '../AppText';

const TINT_OPACITY = 0.09;

interface DropPlaceholderProps {
  label?: string;
  style: StyleProp<ViewStyle>;
}

/** The dashed outline that shows where the dragged item would be dropped. */
export function DropPlaceholder({ label, style }: DropPlaceholderProps): ReactNode {
  const { colors } = useTheme();
  return (
    <View
      testID="drop-placeholder"
      style={[
        styles.placeholder,
        { borderColor: colors.accent, backgroundColor: applyOpacity(colors.accent, TINT_OPACITY) },
        style,
      ]}
    >
      {label !== undefined && (
        <AppText variant="callout" weight="semibold" color="accentText">
          {label}
        </AppText>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  placeholder: {
    padding: spacing.md,
    borderWidth: 2,
    borderStyle: 'dashed',
    borderRadius: radius.card,
  },
});
