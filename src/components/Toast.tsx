import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import Animated, { FadeInUp } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { durations, radius, sizes, spacing, useTheme } from '../theme';
import { useAnnouncement } from '../utils/useAnnouncement';
import { AppText } from './AppText';
import { Button } from './Button';
import { Icon } from './Icon';
import { IconButton } from './IconButton';

const TONE_ICONS = {
  info: { name: 'information-circle', color: 'info' },
  success: { name: 'checkmark-circle', color: 'success' },
  error: { name: 'alert-circle', color: 'danger' },
} as const;

export interface ToastOptions {
  message: string;
  tone?: keyof typeof TONE_ICONS;
  action?: { label: string; onPress: () => void };
}

export function Toast({
  message,
  tone = 'info',
  action,
  onDismiss,
}: ToastOptions & { onDismiss: () => void }): ReactNode {
  const { t } = useTranslation();
  const { colors, shadows } = useTheme();
  const insets = useSafeAreaInsets();
  useAnnouncement(
    action ? t('toastWithAction', { message, action: action.label }) : message,
    'high',
  );

  return (
    <View
      style={[
        styles.container,
        action ? styles.interactive : styles.passive,
        { top: insets.top + spacing.xs },
      ]}
    >
      <Animated.View
        role="alert"
        entering={FadeInUp.duration(durations.normal)}
        style={[
          styles.toast,
          { backgroundColor: colors.card, borderColor: colors.border, boxShadow: shadows.raised },
        ]}
      >
        <Icon {...TONE_ICONS[tone]} size={22} />
        <AppText variant="bodyStrong" style={styles.message}>
          {message}
        </AppText>
        {action && (
          <>
            <Button
              variant="link"
              label={action.label}
              onPress={() => {
                onDismiss();
                action.onPress();
              }}
            />
            <IconButton
              icon="close"
              label={t('dismiss')}
              size={18}
              color="textMuted"
              onPress={onDismiss}
              style={styles.dismiss}
            />
          </>
        )}
      </Animated.View>
    </View>
  );
}

const styles = StyleSheet.create({
  container: { position: 'absolute', left: spacing.lg, right: spacing.lg, alignItems: 'center' },
  interactive: { pointerEvents: 'box-none' },
  passive: { pointerEvents: 'none' },
  toast: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    maxWidth: sizes.formWidth,
    minHeight: 52,
    paddingHorizontal: spacing.lg,
    borderRadius: radius.card,
    borderWidth: 1,
  },
  dismiss: { marginHorizontal: -spacing.md },
  message: { flexShrink: 1, paddingVertical: spacing.md },
});
