import type { ReactNode } from 'react';
import { StyleSheet, type StyleProp, type ViewStyle } from 'react-native';

import { sizes } from '../theme';
import { Icon } from './Icon';
import { Touchable } from './Touchable';

const SHAPES = {
  square: { checkedIcon: 'checkbox', uncheckedIcon: 'square-outline', checkedColor: 'accent' },
  circle: {
    checkedIcon: 'checkmark-circle',
    uncheckedIcon: 'ellipse-outline',
    checkedColor: 'success',
  },
} as const;

interface CheckboxProps {
  /** The accessible name; it is not displayed. */
  label: string;
  value: boolean;
  onChange: (value: boolean) => void;
  /** A circle marks a task as done. */
  shape?: keyof typeof SHAPES;
  isDisabled?: boolean;
  style?: StyleProp<ViewStyle>;
}

export function Checkbox({
  label,
  value,
  onChange,
  shape = 'square',
  isDisabled,
  style,
}: CheckboxProps): ReactNode {
  const { checkedIcon, uncheckedIcon, checkedColor } = SHAPES[shape];
  return (
    <Touchable
      role="checkbox"
      aria-label={label}
      aria-checked={value}
      isDisabled={isDisabled}
      onPress={() => onChange(!value)}
      style={[styles.target, style]}
    >
      <Icon
        name={value ? checkedIcon : uncheckedIcon}
        size={24}
        color={value ? checkedColor : 'textMuted'}
      />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  target: {
    alignItems: 'center',
    justifyContent: 'center',
    width: sizes.touchTarget,
    height: sizes.touchTarget,
  },
});
