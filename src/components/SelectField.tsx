import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';

import { radius, sizes, spacing, useTheme } from '../theme';
import { AppText } from './AppText';
import { Icon } from './Icon';
import { InlineError } from './InlineError';
import type { Option } from './OptionList';
import { OptionPicker } from './OptionPicker';
import { useControlFillColor } from './SurfaceContext';
import { Touchable } from './Touchable';
import { usePopover } from './usePopover';

interface SelectFieldProps<Value extends string> {
  label: string;
  isLabelHidden?: boolean;
  options: readonly Option<Value>[];
  value: Value | null | undefined;
  onChange: (value: Value) => void;
  placeholder?: string;
  /** Text before the value, as the "to" of "to Doing". */
  prefix?: string;
  error?: string | null;
  isDisabled?: boolean;
  style?: StyleProp<ViewStyle>;
}

export function SelectField<Value extends string>({
  label,
  isLabelHidden = false,
  options,
  value,
  onChange,
  placeholder,
  prefix,
  error,
  isDisabled,
  style,
}: SelectFieldProps<Value>): ReactNode {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const backgroundColor = useControlFillColor();
  const { anchorRef, isVisible, open, close } = usePopover();
  const selectedOption = options.find((option) => option.value === value);

  return (
    <View style={[styles.container, style]}>
      {!isLabelHidden && <AppText variant="bodyStrong">{label}</AppText>}
      <Touchable
        ref={anchorRef}
        role="combobox"
        aria-label={label}
        aria-valuetext={selectedOption?.label}
        aria-expanded={isVisible}
        isDisabled={isDisabled}
        onPress={open}
        style={[
          styles.frame,
          { backgroundColor, borderColor: error ? colors.danger : colors.border },
        ]}
      >
        {prefix !== undefined && <AppText color="text">{prefix}</AppText>}
        {selectedOption?.leading}
        {selectedOption?.content ?? (
          <AppText
            color={selectedOption ? 'text' : 'textMuted'}
            numberOfLines={1}
            style={styles.value}
          >
            {selectedOption?.label ?? placeholder ?? t('input.choose')}
          </AppText>
        )}
        <Icon name="chevron-down" size={16} color="textMuted" style={styles.chevron} />
      </Touchable>
      <InlineError message={error} />
      <OptionPicker
        isVisible={isVisible}
        anchorRef={anchorRef}
        title={label}
        options={options}
        selectedValues={selectedOption ? [selectedOption.value] : []}
        onSelect={onChange}
        onClose={close}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  container: { gap: spacing.sm },
  frame: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    minHeight: sizes.touchTarget + 2,
    paddingVertical: spacing.xs,
    paddingHorizontal: spacing.md,
    borderRadius: radius.control,
    borderWidth: 1,
  },
  value: { flexShrink: 1 },
  chevron: { marginLeft: 'auto' },
});
