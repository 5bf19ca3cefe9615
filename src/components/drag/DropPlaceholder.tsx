import type { ReactNode } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';

import { radius, spacing, useTheme } from '../../theme';
import { AppText } from '../AppText';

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
        { borderColor: colors.accent, backgroundColor: colors.accentTint },
        style,
      ]}
    >
      {label !== undefined && (
        <AppText variant="secondary" weight="semibold" color="accentText">
          {label}
        </AppText>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  placeholder: {
    padding: spacing.md,
    borderWidth: 1.5,
    borderStyle: 'dashed',
    borderRadius: radius.card,
  },
});
