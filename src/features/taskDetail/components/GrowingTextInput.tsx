import type { ReactNode } from 'react';
import { StyleSheet, Text, TextInput, type TextInputProps, View } from 'react-native';

import { MAX_FONT_SCALE, useTheme } from '../../../theme';

/** A multiline input as tall as its text, which an invisible copy of the text lays out. */
export function GrowingTextInput({ style, ...inputProps }: TextInputProps): ReactNode {
  const { colors } = useTheme();
  return (
    <View>
      <Text aria-hidden maxFontSizeMultiplier={MAX_FONT_SCALE} style={[style, styles.sizer]}>
        {/* The trailing character gives a final empty line its height. */}
        {`${inputProps.value}.`}
      </Text>
      <TextInput
        multiline
        scrollEnabled={false}
        maxFontSizeMultiplier={MAX_FONT_SCALE}
        placeholderTextColor={colors.textMuted}
        style={[styles.input, style]}
        {...inputProps}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  sizer: { opacity: 0 },
  input: {
    ...StyleSheet.absoluteFill,
    padding: 0,
    textAlignVertical: 'top',
    overflow: 'hidden',
    outlineStyle: 'solid',
    outlineWidth: 0,
  },
});
