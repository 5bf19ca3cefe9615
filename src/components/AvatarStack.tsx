import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { radius, spacing, useTheme } from '../theme';
import { AppText } from './AppText';
import { AnonymousAvatar, Avatar } from './Avatar';
import { useSurfaceColor } from './SurfaceContext';

const RING_WIDTH = 2;

interface AvatarStackProps {
  users: readonly { displayName: string; avatarUrl?: string | null; isFormer?: boolean }[];
  size?: number;
  maxCount?: number;
}

export function AvatarStack({ users, size = 26, maxCount = 3 }: AvatarStackProps): ReactNode {
  const { colors } = useTheme();
  const ringStyle = [styles.ring, { backgroundColor: useSurfaceColor() }];
  if (users.length === 0) return null;

  const visibleUsers = users.slice(0, maxCount);
  const overflowCount = users.length - visibleUsers.length;
  const names = visibleUsers.map((user) => user.displayName).join(', ');

  return (
    <View
      accessible
      role="img"
      aria-label={overflowCount > 0 ? `${names} +${overflowCount}` : names}
      style={styles.stack}
    >
      {visibleUsers.map((user, index) => (
        <View key={index} style={ringStyle}>
          {user.isFormer ? (
            <AnonymousAvatar size={size} />
          ) : (
            <Avatar name={user.displayName} avatarUrl={user.avatarUrl} size={size} />
          )}
        </View>
      ))}
      {overflowCount > 0 && (
        <View style={ringStyle}>
          <View style={[styles.overflow, { minWidth: size, backgroundColor: colors.fill }]}>
            <AppText
              weight="bold"
              allowFontScaling={false}
              style={{ fontSize: size * 0.4, lineHeight: size }}
            >
              +{overflowCount}
            </AppText>
          </View>
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  stack: { flexDirection: 'row', alignItems: 'center' },
  ring: {
    margin: -RING_WIDTH,
    marginLeft: -RING_WIDTH - 1,
    padding: RING_WIDTH,
    borderRadius: radius.full,
  },
  overflow: { alignItems: 'center', paddingHorizontal: spacing.xs, borderRadius: radius.full },
});
