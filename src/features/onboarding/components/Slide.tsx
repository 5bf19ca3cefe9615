import { clamp } from 'es-toolkit';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, useWindowDimensions, View } from 'react-native';

import { AppText } from '../../../components/AppText';
import { Illustration } from '../../../components/illustrations/Illustration';
import { spacing } from '../../../theme';
import { useAnnouncement } from '../../../utils/useAnnouncement';

export const SLIDE_NAMES = ['projects', 'chat', 'docs'] as const;

interface SlideProps {
  name: (typeof SLIDE_NAMES)[number];
  width: number;
  isCurrent: boolean;
}

export function Slide({ name, width, isCurrent }: SlideProps): ReactNode {
  const { t } = useTranslation('onboarding');
  const { height } = useWindowDimensions();
  const title = t(`slides.${name}.title`);
  useAnnouncement(isCurrent ? title : null);
  return (
    <View aria-hidden={!isCurrent} style={[styles.slide, { width }]}>
      <ScrollView alwaysBounceVertical={false} contentContainerStyle={styles.content}>
        <Illustration name={name} height={clamp(Math.min(width * 0.64, height * 0.38), 320)} />
        <AppText role="heading" variant="title" align="center">
          {title}
        </AppText>
        <AppText variant="page" color="textMuted" align="center" style={styles.hint}>
          {t(`slides.${name}.hint`)}
        </AppText>
      </ScrollView>
    </View>
  );
}

const styles = StyleSheet.create({
  slide: { flexGrow: 1 },
  content: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.md,
    padding: spacing.xxl,
  },
  hint: { maxWidth: 400 },
});
