import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator } from 'react-native';

import { useTheme } from '../theme';
import { EntryScreen } from './EntryScreen';

/** Fills the window while a request decides which screen comes next. */
export function ProgressScreen({ title }: { title: string }): ReactNode {
  const { t } = useTranslation();
  const { colors } = useTheme();
  return (
    <EntryScreen title={title} isFramed={false}>
      <ActivityIndicator accessible accessibilityLabel={t('loading')} color={colors.accent} />
    </EntryScreen>
  );
}
