import { NavigationContext } from '@react-navigation/native';
import { use, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { radius, useTheme } from '../theme';
import { EmptyView } from './EmptyView';
import { LockIcon } from './LockIcon';

/** `onBack` defaults to leaving the screen. */
export function NoAccessView({ onBack }: { onBack?: () => void }): ReactNode {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const navigation = use(NavigationContext);
  return (
    <EmptyView
      graphic={
        <View aria-hidden style={[styles.circle, { backgroundColor: colors.accentTint }]}>
          <LockIcon size={56} color="accent" />
        </View>
      }
      title={t('noAccessView.title')}
      hint={t('noAccessView.hint')}
      secondaryAction={{
        label: t('noAccessView.goBack'),
        onPress: onBack ?? (() => navigation?.goBack()),
      }}
    />
  );
}

const styles = StyleSheet.create({
  circle: {
    alignItems: 'center',
    justifyContent: 'center',
    width: 128,
    height: 128,
    borderRadius: radius.full,
  },
});
