import type { ReactNode } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';

import { sizes, type ColorName } from '../theme';
import { AppText } from './AppText';

interface SectionLabelProps {
  label: string;
  color?: ColorName;
  action?: ReactNode;
  style?: StyleProp<ViewStyle>;
}

export function SectionLabel({ label, color, action, style }: SectionLabelProps): ReactNode {
  return (
    <View style={[styles.row, style]}>
      <AppText role="heading" variant="label" color={color} numberOfLines={1} style={styles.label}>
        {label}
      </AppText>
      {action}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', minHeight: sizes.touchTarget },
  label: { flex: 1 },
});
