import type { ReactNode } from 'react';
import { StyleSheet, type StyleProp, type ViewStyle } from 'react-native';

import { AppText } from '../../../../components/AppText';
import { Icon } from '../../../../components/Icon';
import { useControlFillColor } from '../../../../components/SurfaceContext';
import { Touchable } from '../../../../components/Touchable';
import { usePopover } from '../../../../components/usePopover';
import { radius, sizes, spacing, useTheme } from '../../../../theme';
import { formatShortDate } from '../../../../utils/dates';
import { DateValuePicker } from '../../../tasks/components/properties/DateValuePicker';

interface DateInputProps {
  label: string;
  placeholder: string;
  value: string | null;
  onChange: (date: string | null) => void;
  style?: StyleProp<ViewStyle>;
}

export function DateInput({
  label,
  placeholder,
  value,
  onChange,
  style,
}: DateInputProps): ReactNode {
  const borderColor = useTheme().colors.border;
  const backgroundColor = useControlFillColor();
  const { anchorRef, isVisible, open, close } = usePopover();
  const text = value === null ? placeholder : formatShortDate(value);

  return (
    <>
      <Touchable
        ref={anchorRef}
        role="combobox"
        aria-label={label}
        aria-valuetext={text}
        aria-expanded={isVisible}
        onPress={open}
        style={[styles.frame, { backgroundColor, borderColor }, style]}
      >
        <AppText color={value === null ? 'textMuted' : 'text'}>{text}</AppText>
        <Icon name="calendar-outline" size={16} color="textMuted" />
      </Touchable>
      {isVisible && (
        <DateValuePicker
          anchorRef={anchorRef}
          title={label}
          value={value}
          onChange={onChange}
          onClose={close}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  frame: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: spacing.sm,
    minHeight: sizes.touchTarget + 2,
    paddingHorizontal: spacing.md,
    borderRadius: radius.control,
    borderWidth: 1,
  },
});
