import { useLayoutEffect, useState, type ReactNode, type Ref } from 'react';
import { useTranslation } from 'react-i18next';
import {
  StyleSheet,
  TextInput,
  View,
  type StyleProp,
  type TextInputProps,
  type ViewStyle,
} from 'react-native';

import { MAX_FONT_SCALE, radius, sizes, spacing, typography, useTheme } from '../theme';
import { countCodePoints } from '../utils/text';
import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';
import { IconButton } from './IconButton';
import { InlineError } from './InlineError';
import { useControlFillColor } from './SurfaceContext';

export interface TextFieldProps extends TextInputProps {
  ref?: Ref<TextInput>;
  label: string;
  isLabelHidden?: boolean;
  error?: string | null;
  /** Shown below the field while it has no `error`. */
  hint?: string;
  /** Shows a counter. Unlike `maxLength`, it counts code points and never truncates the text. */
  characterLimit?: number;
  icon?: IconName;
  trailing?: ReactNode;
  containerStyle?: StyleProp<ViewStyle>;
}

export function TextField({
  label,
  isLabelHidden = false,
  error,
  hint,
  characterLimit,
  icon,
  trailing,
  containerStyle,
  secureTextEntry = false,
  style,
  value,
  onChangeText,
  onFocus,
  onBlur,
  ...inputProps
}: TextFieldProps): ReactNode {
  const { t } = useTranslation();
  const { colors, isDark } = useTheme();
  const backgroundColor = useControlFillColor();
  const [isFocused, setIsFocused] = useState(false);
  const [isRevealed, setIsRevealed] = useState(false);
  // Limits apply to the trimmed text.
  const length = countCodePoints(value?.trim() ?? '');
  const validBorderColor = isFocused ? colors.accent : colors.border;

  // In an overlay, a `value` owned outside it arrives one commit after the keystroke. `typedText`
  // spans that commit; a native TextInput would otherwise restore the old text and move the cursor.
  const [typedText, setTypedText] = useState<string | null>(null);
  // eslint-disable-next-line react-hooks/set-state-in-effect
  useLayoutEffect(() => setTypedText(null), [typedText]);

  return (
    <View style={[styles.container, containerStyle]}>
      {!isLabelHidden && (
        <View style={styles.labelRow}>
          <AppText variant="bodyStrong" style={styles.label}>
            {label}
          </AppText>
          {characterLimit !== undefined && length > 0 && (
            <AppText variant="secondary" color={length > characterLimit ? 'danger' : 'textMuted'}>
              {length}/{characterLimit}
            </AppText>
          )}
        </View>
      )}
      <View
        style={[
          styles.frame,
          { backgroundColor, borderColor: error ? colors.danger : validBorderColor },
        ]}
      >
        {icon && <Icon name={icon} size={18} color="textMuted" style={styles.icon} />}
        <TextInput
          aria-label={label}
          accessibilityHint={error ?? hint}
          secureTextEntry={secureTextEntry && !isRevealed}
          {...(secureTextEntry && { autoCapitalize: 'none', autoCorrect: false })}
          placeholderTextColor={colors.textMuted}
          cursorColor={colors.accent}
          keyboardAppearance={isDark ? 'dark' : 'light'}
          maxFontSizeMultiplier={MAX_FONT_SCALE}
          value={typedText ?? value}
          onChangeText={(text) => {
            setTypedText(text);
            onChangeText?.(text);
          }}
          onFocus={(event) => {
            setIsFocused(true);
            onFocus?.(event);
          }}
          onBlur={(event) => {
            setIsFocused(false);
            onBlur?.(event);
          }}
          style={[
            styles.input,
            inputProps.multiline && styles.multiline,
            { color: colors.text },
            style,
          ]}
          {...inputProps}
        />
        {secureTextEntry && (
          <IconButton
            icon={isRevealed ? 'eye-off-outline' : 'eye-outline'}
            label={t(isRevealed ? 'input.hidePassword' : 'input.showPassword')}
            size={20}
            color="textMuted"
            onPress={() => setIsRevealed(!isRevealed)}
          />
        )}
        {trailing}
      </View>
      <InlineError message={error} />
      {hint !== undefined && !error && <AppText variant="secondary">{hint}</AppText>}
    </View>
  );
}

const styles = StyleSheet.create({
  container: { gap: spacing.sm },
  labelRow: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  label: { flex: 1 },
  frame: {
    flexDirection: 'row',
    alignItems: 'center',
    borderRadius: radius.control,
    borderWidth: 1,
  },
  icon: { marginLeft: spacing.md, marginRight: -spacing.xs },
  input: {
    ...typography.input,
    flex: 1,
    minWidth: 0,
    minHeight: sizes.touchTarget,
    paddingHorizontal: spacing.md,
  },
  multiline: {
    minHeight: 76,
    maxHeight: 180,
    paddingVertical: spacing.md,
    textAlignVertical: 'top',
  },
});
