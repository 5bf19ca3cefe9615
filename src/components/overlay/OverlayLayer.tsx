import type { ReactNode } from 'react';
import { Pressable, StyleSheet, useWindowDimensions, View } from 'react-native';
import { KeyboardAvoidingView } from 'react-native-keyboard-controller';
import { ReactNativeModal } from 'react-native-modal';
import { useReducedMotion } from 'react-native-reanimated';

import { durations, useTheme } from '../../theme';
import { FocusScope } from '../accessibility/FocusScope';
import { SurfaceContext } from '../SurfaceContext';

const TRANSITIONS = {
  fade: { animationIn: 'fadeIn', animationOut: 'fadeOut' },
  slide: { animationIn: 'slideInUp', animationOut: 'slideOutDown' },
} as const;

/** react-native-animatable replaces a duration of 0 with its default of one second. */
const REDUCED_MOTION_DURATION_MS = 1;

export interface OverlayOptions {
  children: ReactNode;
  /** Called on a backdrop press, Android's back button and VoiceOver's escape gesture. */
  onClose: () => void;
  transition?: keyof typeof TRANSITIONS;
  backdropOpacity?: number;
}

interface OverlayLayerProps extends OverlayOptions {
  isVisible: boolean;
  isTopmost: boolean;
  onHidden: () => void;
}

/** The only user of react-native-modal. */
export function OverlayLayer({
  children,
  onClose,
  transition = 'fade',
  backdropOpacity,
  isVisible,
  isTopmost,
  onHidden,
}: OverlayLayerProps): ReactNode {
  const theme = useTheme();
  const windowSize = useWindowDimensions();
  const transitionDuration = transition === 'slide' ? durations.normal : durations.fast;
  const duration = useReducedMotion() ? REDUCED_MOTION_DURATION_MS : transitionDuration;

  return (
    <View
      aria-hidden={!isTopmost}
      onAccessibilityEscape={onClose}
      collapsable={false}
      style={StyleSheet.absoluteFill}
    >
      <ReactNativeModal
        {...TRANSITIONS[transition]}
        coverScreen={false}
        isVisible={isVisible}
        deviceWidth={windowSize.width}
        deviceHeight={windowSize.height}
        // A screen reader stops at the default backdrop, which has no name.
        customBackdrop={
          <Pressable
            aria-hidden
            tabIndex={-1}
            onPress={onClose}
            style={[styles.fill, { backgroundColor: theme.colors.backdrop }]}
          />
        }
        backdropOpacity={backdropOpacity ?? theme.backdropOpacity}
        animationInTiming={duration}
        animationOutTiming={duration}
        backdropTransitionInTiming={duration}
        backdropTransitionOutTiming={duration}
        useNativeDriver
        onBackButtonPress={onClose}
        onModalHide={onHidden}
        style={styles.modal}
      >
        <KeyboardAvoidingView behavior="padding" pointerEvents="box-none" style={styles.fill}>
          <View pointerEvents="box-none" style={styles.fill}>
            <SurfaceContext value="surface">
              <FocusScope>{children}</FocusScope>
            </SurfaceContext>
          </View>
        </KeyboardAvoidingView>
      </ReactNativeModal>
      {/* Absorbs the second press of a double tap during the exit transition. */}
      {!isVisible && <View collapsable={false} style={styles.touchBlocker} />}
    </View>
  );
}

const styles = StyleSheet.create({
  modal: { margin: 0 },
  fill: { flex: 1 },
  touchBlocker: { position: 'absolute', inset: 0, zIndex: 3 },
});
