import { createContext, use, useEffect, type Dispatch, type ReactNode } from 'react';
import { Pressable, StyleSheet } from 'react-native';
import Animated, { useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated';

import { applyOpacity, durations, useLayout, useTheme } from '../theme';
import { useBackHandler } from '../utils/useBackHandler';
import { FocusScope } from './accessibility/FocusScope';
import { SurfaceContext } from './SurfaceContext';

const FLOATING_WIDTH = 420;

/** Receives 1 when a pane starts to cover its screen's content, and -1 when it stops. */
export const FloatingPaneContext = createContext<Dispatch<number> | null>(null);

interface SidePaneProps {
  /** The width when docked. */
  width?: number;
  /** Pass false for a pane that opens with its screen, so that screen readers start at the top. */
  shouldTakeFocus?: boolean;
  onClose: () => void;
  children: ReactNode;
}

/**
 * The last child of a row, such as Screen's `pane`. It docks when the layout is expanded and slides
 * over the row otherwise; `children` keep their state across that change.
 */
export function SidePane({
  width = 352,
  shouldTakeFocus = true,
  onClose,
  children,
}: SidePaneProps): ReactNode {
  const { colors, shadows } = useTheme();
  const { isCompact, isExpanded } = useLayout();
  const offset = useSharedValue(isExpanded ? 0 : FLOATING_WIDTH);
  const slideStyle = useAnimatedStyle(() => ({ transform: [{ translateX: offset.get() }] }));
  useEffect(() => offset.set(withTiming(0, { duration: durations.normal })), [offset]);
  useBackHandler(true, onClose);

  const addFloatingPaneCount = use(FloatingPaneContext);
  useEffect(() => {
    if (isExpanded) return;
    addFloatingPaneCount?.(1);
    return () => addFloatingPaneCount?.(-1);
  }, [addFloatingPaneCount, isExpanded]);

  return (
    <>
      {!isExpanded && (
        <Pressable
          aria-hidden
          onPress={onClose}
          style={[StyleSheet.absoluteFill, { backgroundColor: applyOpacity(colors.backdrop, 0.3) }]}
        />
      )}
      <Animated.View
        role="complementary"
        onAccessibilityEscape={onClose}
        style={[
          { width, backgroundColor: colors.surface, borderLeftColor: colors.divider },
          !isExpanded && [styles.floating, { boxShadow: shadows.overlay }],
          isCompact ? styles.fullWidth : styles.bordered,
          slideStyle,
        ]}
      >
        <SurfaceContext value="surface">
          <FocusScope isEnabled={shouldTakeFocus}>{children}</FocusScope>
        </SurfaceContext>
      </Animated.View>
    </>
  );
}

const styles = StyleSheet.create({
  floating: { position: 'absolute', top: 0, right: 0, bottom: 0, width: FLOATING_WIDTH },
  fullWidth: { width: '100%' },
  bordered: { borderLeftWidth: 1 },
});
