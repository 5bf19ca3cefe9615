import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '../../../components/AppText';
import { Button } from '../../../components/Button';
import { sizes, spacing } from '../../../theme';

export interface SectionHeadingProps {
  title: string;
  trailing?: ReactNode;
  onSeeAll?: () => void;
}

export function SectionHeading({ title, trailing, onSeeAll }: SectionHeadingProps): ReactNode {
  const { t } = useTranslation('home');
  return (
    <View style={styles.row}>
      <AppText role="heading" variant="section" style={styles.title}>
        {title}
      </AppText>
      {trailing}
      {onSeeAll && (
        <Button
          variant="link"
          label={t('seeAll')}
          aria-label={t('seeAllOf', { title })}
          onPress={onSeeAll}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    minHeight: sizes.touchTarget,
  },
  title: { flex: 1 },
});
