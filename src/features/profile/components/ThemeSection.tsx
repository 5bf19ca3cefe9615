import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Card } from '../../../components/Card';
import { SectionLabel } from '../../../components/SectionLabel';
import { SegmentedControl } from '../../../components/SegmentedControl';
import { setThemePreference, THEME_PREFERENCES, useThemeStore } from '../../../theme/themeStore';

const ICONS = { dark: 'moon-outline', light: 'sunny-outline', system: 'contrast-outline' } as const;

export function ThemeSection(): ReactNode {
  const { t } = useTranslation('profile');
  const preference = useThemeStore((state) => state.preference);
  const options = THEME_PREFERENCES.map((value) => ({
    value,
    label: t(`theme.${value}`),
    icon: ICONS[value],
  }));
  return (
    <Card style={styles.card}>
      <SectionLabel label={t('theme.label')} />
      <SegmentedControl
        label={t('theme.label')}
        options={options}
        value={preference}
        onChange={setThemePreference}
      />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { paddingTop: 0 },
});
