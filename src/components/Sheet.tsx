import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import Animated, { useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { scheduleOnRN } from 'react-native-worklets';

import { durations, radius, sizes, spacing, useTheme } from '../theme';
import { FocusHeading, HiddenFocusHeading } from './accessibility/FocusScope';
import { IconButton } from './IconButton';
import { Overlay } from './overlay/Overlay';

const DISMISS_DISTANCE = 64;
const TIMING = { duration: durations.fast };

interface SheetFrameProps {
  title?: string;
  onClose: () => void;
  children: ReactNode;
}

/** A bottom sheet. `children` bring their own padding and scrolling. */
export function Sheet({
  isVisible = true,
  ...frameProps
}: SheetFrameProps & { isVisible?: boolean }): ReactNode {
  if (!isVisible) return null;
  return (
    <Overlay transition="slide" onClose={frameProps.onClose}>
      <SheetFrame {...frameProps} />
    </Overlay>
  );
}

function SheetFrame({ title, onClose, children }: SheetFrameProps): ReactNode {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const insets = useSafeAreaInsets();
  const dragOffset = useSharedValue(0);
  const dragStyle = useAnimatedStyle(() => ({ transform: [{ translateY: dragOffset.get() }] }));
  const dismissGesture = Gesture.Pan()
    .withTestId('sheet-dismissal')
    .activeOffsetY(spacing.sm)
    .onUpdate((event) => {
      'worklet';
      dragOffset.set(Math.max(0, event.translationY));
    })
    .onEnd((event) => {
      'worklet';
      if (event.translationY > DISMISS_DISTANCE) scheduleOnRN(onClose);
      else dragOffset.set(withTiming(0, TIMING));
    });

  return (
    <View style={[styles.container, { paddingTop: insets.top + spacing.xxxl }]}>
      <Animated.View
        role="dialog"
        aria-label={title}
        style={[
          styles.sheet,
          { backgroundColor: colors.surface, paddingBottom: insets.bottom + spacing.sm },
          dragStyle,
        ]}
      >
        <GestureDetector gesture={dismissGesture}>
          <View collapsable={false}>
            <View style={[styles.handle, { backgroundColor: colors.border }]} />
            {title === undefined ? (
              <HiddenFocusHeading title={t('menu')} />
            ) : (
              <View style={styles.titleRow}>
                <FocusHeading variant="section" numberOfLines={1} style={styles.title}>
                  {title}
                </FocusHeading>
                <IconButton icon="close" label={t('close')} onPress={onClose} />
              </View>
            )}
          </View>
        </GestureDetector>
        {children}
      </Animated.View>
    </View>
  );
}

const styles = StyleSheet.create({
  container: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'flex-end',
    pointerEvents: 'box-none',
  },
  sheet: {
    flexShrink: 1,
    width: '100%',
    maxWidth: sizes.pickerWidth,
    borderTopLeftRadius: radius.dialog,
    borderTopRightRadius: radius.dialog,
  },
  handle: {
    alignSelf: 'center',
    width: 36,
    height: 4,
    marginVertical: spacing.sm,
    borderRadius: radius.full,
  },
  titleRow: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingLeft: spacing.xl,
    paddingRight: spacing.sm,
  },
  title: { flex: 1 },
});
