import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';

import { MAX_BAR_FONT_SCALE, sizes, spacing, useTheme } from '../theme';
import { FocusHeading } from './accessibility/FocusScope';
import { AppText, type AppTextProps } from './AppText';
import { IconButton } from './IconButton';

export interface PaneHeaderProps {
  title: string;
  titleVariant?: AppTextProps['variant'];
  subtitle?: string;
  /** Follows the title, as the lock of a private project does. */
  titleAccessory?: ReactNode;
  actions?: ReactNode;
  onBack?: () => void;
  onClose?: () => void;
  closeLabel?: string;
  style?: StyleProp<ViewStyle>;
}

export function PaneHeader({
  title,
  titleVariant = 'bodyStrong',
  subtitle,
  titleAccessory,
  actions,
  onBack,
  onClose,
  closeLabel,
  style,
}: PaneHeaderProps): ReactNode {
  const { t } = useTranslation();
  const { colors } = useTheme();
  return (
    <View style={[styles.header, { borderBottomColor: colors.divider }, style]}>
      {onBack && (
        <IconButton icon="arrow-back" label={t('back')} onPress={onBack} style={styles.back} />
      )}
      <View style={styles.texts}>
        <View style={styles.titleRow}>
          <FocusHeading
            variant={titleVariant}
            numberOfLines={1}
            maxFontSizeMultiplier={MAX_BAR_FONT_SCALE}
            style={styles.title}
          >
            {title}
          </FocusHeading>
          {titleAccessory}
        </View>
        {subtitle ? (
          <AppText variant="secondary" numberOfLines={1} maxFontSizeMultiplier={MAX_BAR_FONT_SCALE}>
            {subtitle}
          </AppText>
        ) : null}
      </View>
      {actions}
      {onClose && <IconButton icon="close" label={closeLabel ?? t('close')} onPress={onClose} />}
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    minHeight: sizes.headerHeight,
    paddingLeft: spacing.lg,
    paddingRight: spacing.sm,
    borderBottomWidth: 1,
  },
  back: { marginLeft: -spacing.md },
  texts: { flex: 1, marginRight: spacing.sm },
  titleRow: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  title: { flexShrink: 1 },
});
