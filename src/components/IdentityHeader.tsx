import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { spacing } from '../theme';
import { AppText } from './AppText';

interface IdentityHeaderProps {
  avatar: ReactNode;
  name: string;
  detail: string;
}

/** Names the account or workspace that a settings screen changes. */
export function IdentityHeader({ avatar, name, detail }: IdentityHeaderProps): ReactNode {
  return (
    <View style={styles.row}>
      {avatar}
      <View style={styles.texts}>
        <AppText variant="heading" numberOfLines={2}>
          {name}
        </AppText>
        <AppText color="textMuted" numberOfLines={1}>
          {detail}
        </AppText>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.lg, paddingVertical: spacing.xs },
  texts: { flex: 1 },
});
