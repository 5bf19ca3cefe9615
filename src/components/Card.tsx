import type { ReactNode } from 'react';
import { StyleSheet, View, type ViewProps } from 'react-native';

import { radius, spacing, useTheme } from '../theme';
import { SurfaceContext } from './SurfaceContext';
import { Touchable } from './Touchable';

export function Card({
  onPress,
  style,
  ...viewProps
}: ViewProps & { onPress?: () => void }): ReactNode {
  const { colors } = useTheme();
  const cardStyle = [
    styles.card,
    { backgroundColor: colors.card, borderColor: colors.cardBorder },
    style,
  ];
  return (
    <SurfaceContext value="card">
      {onPress ? (
        <Touchable onPress={onPress} style={cardStyle} {...viewProps} />
      ) : (
        <View style={cardStyle} {...viewProps} />
      )}
    </SurfaceContext>
  );
}

const styles = StyleSheet.create({
  card: { padding: spacing.lg, borderRadius: radius.card, borderWidth: 1 },
});
