import { sumBy } from 'es-toolkit';
import { Image } from 'expo-image';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { getAuthorizedSource } from '../api/httpClient';
import { avatarColors, radius, useTheme } from '../theme';
import { getInitials } from '../utils/text';
import { AppText } from './AppText';
import { Icon } from './Icon';

const DEFAULT_SIZE = 34;

interface AvatarProps {
  name: string;
  /** A path on the server. The initials show until the image has loaded. */
  avatarUrl?: string | null;
  size?: number;
  shape?: 'circle' | 'square';
}

function getAvatarColor(name: string): string | undefined {
  const hash = sumBy(Array.from(name), (character) => character.charCodeAt(0));
  return avatarColors[hash % avatarColors.length];
}

export function Avatar({
  name,
  avatarUrl,
  size = DEFAULT_SIZE,
  shape = 'circle',
}: AvatarProps): ReactNode {
  const borderRadius = shape === 'circle' ? radius.full : radius.control;
  return (
    <View
      aria-hidden
      style={[
        styles.avatar,
        { width: size, height: size, borderRadius, backgroundColor: getAvatarColor(name) },
      ]}
    >
      <AppText
        weight="bold"
        color="onAccent"
        allowFontScaling={false}
        style={{ fontSize: size * 0.39, lineHeight: size }}
      >
        {getInitials(name)}
      </AppText>
      {avatarUrl ? (
        <Image
          source={getAuthorizedSource(avatarUrl)}
          recyclingKey={avatarUrl}
          style={StyleSheet.absoluteFill}
        />
      ) : null}
    </View>
  );
}

/** Represents a user whose name is no longer known. */
export function AnonymousAvatar({ size = DEFAULT_SIZE }: Pick<AvatarProps, 'size'>): ReactNode {
  const { colors } = useTheme();
  return (
    <View
      aria-hidden
      style={[
        styles.avatar,
        { width: size, height: size, borderRadius: radius.full, backgroundColor: colors.border },
      ]}
    >
      <Icon name="person" size={size / 2} color="textMuted" />
    </View>
  );
}

const styles = StyleSheet.create({
  avatar: { alignItems: 'center', justifyContent: 'center', overflow: 'hidden' },
});
