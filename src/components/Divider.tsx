import { use, type ReactNode } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';

import { useTheme } from '../theme';
import { SurfaceContext } from './SurfaceContext';

export function Divider({ style }: { style?: StyleProp<ViewStyle> }): ReactNode {
  const { colors } = useTheme();
  const backgroundColor = use(SurfaceContext) === 'card' ? colors.cardDivider : colors.divider;
  return <View style={[styles.divider, { backgroundColor }, style]} />;
}

const styles = StyleSheet.create({
  divider: { height: 1 },
});
