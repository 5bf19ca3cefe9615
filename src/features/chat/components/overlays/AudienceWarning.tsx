import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '../../../../components/AppText';
import { Icon } from '../../../../components/Icon';
import { radius, spacing, useTheme } from '../../../../theme';
import { useAnnouncement } from '../../../../utils/useAnnouncement';

export function AudienceWarning({ text }: { text: string }): ReactNode {
  const { tones } = useTheme();
  useAnnouncement(text);
  return (
    <View accessible role="alert" style={[styles.warning, { backgroundColor: tones.yellow.tint }]}>
      <Icon name="eye-outline" size={18} color="warning" />
      <AppText variant="callout" color="warning" style={styles.text}>
        {text}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  warning: {
    flexDirection: 'row',
    gap: spacing.sm,
    padding: spacing.md,
    borderRadius: radius.control,
  },
  text: { flex: 1 },
});
