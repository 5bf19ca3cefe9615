import { useEffect, useEffectEvent, useRef, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, useWindowDimensions, View } from 'react-native';
import { SafeAreaView } from 'react-native-safe-area-context';
import { useReducedMotion } from 'react-native-reanimated';

import { Button } from '../../../components/Button';
import { radius, sizes, spacing, useTheme } from '../../../theme';
import { useBackHandler } from '../../../utils/useBackHandler';
import { Slide, SLIDE_NAMES } from '../components/Slide';

export function FirstRunScreen({ onComplete }: { onComplete: () => void }): ReactNode {
  const { t } = useTranslation('onboarding');
  const { colors } = useTheme();
  const { width } = useWindowDimensions();
  const isMotionReduced = useReducedMotion();
  const pagerRef = useRef<ScrollView>(null);
  const [slideIndex, setSlideIndex] = useState(0);
  const isLastSlide = slideIndex === SLIDE_NAMES.length - 1;

  function scrollToSlide(index: number, animated = !isMotionReduced) {
    pagerRef.current?.scrollTo({ x: index * width, animated });
  }

  const alignSlide = useEffectEvent(() => scrollToSlide(slideIndex, false));
  useEffect(() => alignSlide(), [width]);
  useBackHandler(slideIndex > 0, () => scrollToSlide(slideIndex - 1));

  return (
    <SafeAreaView
      edges={['top', 'bottom']}
      style={[styles.screen, { backgroundColor: colors.background }]}
    >
      <ScrollView
        ref={pagerRef}
        testID="slide-pager"
        horizontal
        pagingEnabled
        bounces={false}
        showsHorizontalScrollIndicator={false}
        scrollEventThrottle={16}
        onScroll={(event) => setSlideIndex(Math.round(event.nativeEvent.contentOffset.x / width))}
      >
        {SLIDE_NAMES.map((name, index) => (
          <Slide key={name} name={name} width={width} isCurrent={index === slideIndex} />
        ))}
      </ScrollView>
      <View style={styles.footer}>
        <View
          accessible
          role="img"
          aria-label={t('progress', { step: slideIndex + 1, total: SLIDE_NAMES.length })}
          style={styles.dots}
        >
          {SLIDE_NAMES.map((name, index) => (
            <View
              key={name}
              style={[
                styles.dot,
                index === slideIndex
                  ? [styles.currentDot, { backgroundColor: colors.accent }]
                  : { backgroundColor: colors.border },
              ]}
            />
          ))}
        </View>
        <Button
          size="large"
          label={t(isLastSlide ? 'start' : 'next')}
          onPress={isLastSlide ? onComplete : () => scrollToSlide(slideIndex + 1)}
        />
        <View style={styles.skip}>
          {!isLastSlide && <Button variant="ghost" label={t('skip')} onPress={onComplete} />}
        </View>
      </View>
    </SafeAreaView>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1 },
  footer: {
    alignSelf: 'center',
    gap: spacing.sm,
    width: '100%',
    maxWidth: 400,
    paddingHorizontal: spacing.xxl,
    paddingBottom: spacing.lg,
  },
  dots: { flexDirection: 'row', justifyContent: 'center', gap: spacing.sm, padding: spacing.lg },
  dot: { width: 8, height: 8, borderRadius: radius.full },
  currentDot: { width: 24 },
  skip: { minHeight: sizes.touchTarget },
});
