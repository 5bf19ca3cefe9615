import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '../../../components/AppText';
import { Icon } from '../../../components/Icon';
import { usePendingLink } from '../../../contexts/LinkContext';
import { useSession } from '../../../contexts/SessionContext';
import { radius, spacing, useTheme } from '../../../theme';

/** Explains a sign-in screen that the user did not ask for. */
export function SignInNotice(): ReactNode {
  const { t } = useTranslation('auth');
  const { tones } = useTheme();
  const { expiredEmail } = useSession();
  const { pendingLink } = usePendingLink();
  if (!expiredEmail && !pendingLink) return null;

  const linkText = t(pendingLink?.type === 'invite' ? 'notices.invite' : 'notices.link');
  return (
    <View style={[styles.notice, { backgroundColor: tones.blue.tint }]}>
      <Icon name="information-circle" color="info" />
      <AppText variant="callout" style={styles.text}>
        {pendingLink ? linkText : t('notices.sessionExpired')}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  notice: {
    flexDirection: 'row',
    gap: spacing.sm,
    padding: spacing.md,
    borderRadius: radius.control,
  },
  text: { flex: 1 },
});
