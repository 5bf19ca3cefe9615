import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, StyleSheet, View } from 'react-native';

import { AppText } from '../../../../components/AppText';
import { Button } from '../../../../components/Button';
import { InlineError } from '../../../../components/InlineError';
import { useIsOnline } from '../../../../sync';
import { sizes, spacing, useTheme } from '../../../../theme';

interface PagingIndicatorProps {
  hasError: boolean;
  onRetry: () => void;
}

/** Marks an end of the list beyond which messages are not loaded. */
export function PagingIndicator({ hasError, onRetry }: PagingIndicatorProps): ReactNode {
  const { t } = useTranslation('chat');
  const { colors } = useTheme();
  const isOnline = useIsOnline();
  return (
    <View style={styles.indicator}>
      {!isOnline && <AppText variant="secondary">{t('timeline.offline')}</AppText>}
      {isOnline && !hasError && (
        <ActivityIndicator accessible accessibilityLabel={t('loading')} color={colors.textMuted} />
      )}
      {isOnline && hasError && (
        <>
          <InlineError message={t('timeline.loadFailed')} />
          <Button variant="link" label={t('retry')} onPress={onRetry} />
        </>
      )}
    </View>
  );
}

/** Takes the indicator's height after the oldest page loads, so that the rows do not move. */
export function ConversationStart(): ReactNode {
  const { t } = useTranslation('chat');
  return (
    <View style={styles.indicator}>
      <AppText variant="secondary">{t('timeline.start')}</AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  indicator: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    alignContent: 'center',
    justifyContent: 'center',
    columnGap: spacing.sm,
    minHeight: sizes.touchTarget,
    paddingHorizontal: spacing.lg,
  },
});
