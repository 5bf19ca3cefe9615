import type { Ref, ReactNode } from 'react';
import {
  Pressable,
  StyleSheet,
  type NativeSyntheticEvent,
  type PressableProps,
  type StyleProp,
  type View,
  type ViewStyle,
} from 'react-native';

import { setActivatedControl } from './accessibility/activatedControl';
import { getPlatformRole } from './accessibility/getPlatformRole';

export interface TouchableProps extends Omit<PressableProps, 'style' | 'disabled'> {
  ref?: Ref<View>;
  style?: StyleProp<ViewStyle>;
  isDisabled?: boolean;
}

/** A Pressable with the button role and the app's pressed and disabled states. */
export function Touchable({
  role = 'button',
  style,
  isDisabled,
  onPress,
  onAccessibilityAction,
  ...pressableProps
}: TouchableProps): ReactNode {
  function recordActivation(event: NativeSyntheticEvent<unknown>) {
    // A menu closes with the press, so the focus returns to the control that opened the menu.
    if (role !== 'menuitem') setActivatedControl(event.currentTarget);
  }

  return (
    <Pressable
      role={getPlatformRole(role)}
      disabled={isDisabled}
      onPress={(event) => {
        recordActivation(event);
        onPress?.(event);
      }}
      onAccessibilityAction={(event) => {
        recordActivation(event);
        onAccessibilityAction?.(event);
      }}
      style={({ pressed }) => [style, pressed && styles.pressed, isDisabled && styles.disabled]}
      {...pressableProps}
    />
  );
}

const styles = StyleSheet.create({
  pressed: { opacity: 0.65 },
  disabled: { opacity: 0.55 },
});
