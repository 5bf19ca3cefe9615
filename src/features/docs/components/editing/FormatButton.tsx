import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, type TextStyle } from 'react-native';

import { AppText } from '../../../../components/AppText';
import { Icon, type IconName } from '../../../../components/Icon';
import { Touchable } from '../../../../components/Touchable';
import { fontFamilies, radius, sizes, useTheme } from '../../../../theme';
import type { FormatName } from '../../editor/editorProtocol';

/** Ionicons has no typographic icons, so those formats show a character. */
const SYMBOLS: Record<FormatName, { icon: IconName } | { text: string; style?: TextStyle }> = {
  heading1: { text: 'H1' },
  heading2: { text: 'H2' },
  bold: { text: 'B', style: { fontFamily: fontFamilies.extrabold } },
  italic: { text: 'i', style: { fontFamily: fontFamilies.boldItalic, fontSize: 18 } },
  bulletList: { icon: 'list' },
  orderedList: { text: '1.' },
  taskList: { icon: 'checkbox-outline' },
  blockquote: { text: '“', style: { fontSize: 32, lineHeight: 36, top: 8 } },
  code: { icon: 'code-slash' },
};

interface FormatButtonProps {
  format: FormatName;
  isActive: boolean;
  onPress: () => void;
}

export function FormatButton({ format, isActive, onPress }: FormatButtonProps): ReactNode {
  const { t } = useTranslation('docs');
  const { colors } = useTheme();
  const symbol = SYMBOLS[format];
  const color = isActive ? 'accentText' : 'textBody';

  return (
    <Touchable
      aria-label={t(`formats.${format}`)}
      aria-selected={isActive}
      onPress={onPress}
      style={[styles.button, isActive && { backgroundColor: colors.accentTint }]}
    >
      {'icon' in symbol ? (
        <Icon name={symbol.icon} color={color} />
      ) : (
        <AppText weight="bold" color={color} maxFontSizeMultiplier={1} style={symbol.style}>
          {symbol.text}
        </AppText>
      )}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    alignItems: 'center',
    justifyContent: 'center',
    width: sizes.touchTarget,
    height: sizes.touchTarget,
    borderRadius: radius.control,
  },
});
