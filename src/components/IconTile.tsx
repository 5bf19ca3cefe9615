import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { radius, useTheme, type Tone } from '../theme';
import { Icon, type IconName } from './Icon';

interface IconTileProps {
  icon: IconName;
  tone?: Tone;
  /** Defaults to the tone's text color. */
  iconColor?: string;
  size?: number;
}

export function IconTile({ icon, tone, iconColor, size = 36 }: IconTileProps): ReactNode {
  const { colors, tones } = useTheme();
  const { color, tint } = tone ? tones[tone] : { color: colors.textBody, tint: colors.fill };
  return (
    <View style={[styles.tile, { width: size, height: size, backgroundColor: tint }]}>
      <Icon name={icon} size={size / 2} style={{ color: iconColor ?? color }} />
    </View>
  );
}

const styles = StyleSheet.create({
  tile: { alignItems: 'center', justifyContent: 'center', borderRadius: radius.control },
});
