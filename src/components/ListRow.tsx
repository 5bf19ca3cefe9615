import { compact } from 'es-toolkit';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';

import { useIsOnline } from '../sync';
import { MAX_FONT_SCALE, spacing, useIsLargeText } from '../theme';
import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';
import { IconTile } from './IconTile';
import { Touchable } from './Touchable';

interface ListRowProps {
  title: string;
  subtitle?: string | null;
  subtitleLineCount?: number;
  /** Decorative, and omitted when text is large. */
  icon?: IconName;
  leading?: ReactNode;
  /** Such as a Pill. It follows the texts, or is below them when text is large. */
  detail?: ReactNode;
  /** Rendered outside the pressable area, so it may hold controls of its own. */
  trailing?: ReactNode;
  onPress?: () => void;
  /** Keeps large text from wrapping, for a row of a ReorderableList. */
  hasFixedHeight?: boolean;
  hasChevron?: boolean;
  isDestructive?: boolean;
  isDisabled?: boolean;
  /** While offline, disables the row and appends the reason to its subtitle. */
  requiresConnection?: boolean;
  style?: StyleProp<ViewStyle>;
}

export function ListRow({
  title,
  subtitle,
  subtitleLineCount = 3,
  icon,
  leading,
  detail,
  trailing,
  onPress,
  hasFixedHeight = false,
  hasChevron = false,
  isDestructive = false,
  isDisabled = false,
  requiresConnection = false,
  style,
}: ListRowProps): ReactNode {
  const { t } = useTranslation();
  const isLargeText = useIsLargeText();
  const maxFontSizeMultiplier = hasFixedHeight ? MAX_FONT_SCALE : undefined;
  const isUnavailable = !useIsOnline() && requiresConnection;
  const description = compact([subtitle, isUnavailable && t('connection.requiredShort')]).join(
    ' · ',
  );

  const content = (
    <>
      {icon && !isLargeText && <IconTile icon={icon} tone={isDestructive ? 'red' : undefined} />}
      {leading}
      <View style={styles.texts}>
        <AppText
          variant="bodyStrong"
          color={isDestructive ? 'danger' : 'text'}
          numberOfLines={1}
          maxFontSizeMultiplier={maxFontSizeMultiplier}
        >
          {title}
        </AppText>
        {description ? (
          <AppText
            variant="secondary"
            numberOfLines={subtitleLineCount}
            maxFontSizeMultiplier={maxFontSizeMultiplier}
          >
            {description}
          </AppText>
        ) : null}
        {isLargeText && detail && <View style={styles.stackedDetail}>{detail}</View>}
      </View>
      {!isLargeText && detail}
      {hasChevron && <Icon name="chevron-forward" size={18} color="textMuted" />}
    </>
  );

  return (
    <View style={[styles.row, style]}>
      {onPress ? (
        <Touchable
          onPress={onPress}
          isDisabled={isDisabled || isUnavailable}
          style={styles.content}
        >
          {content}
        </Touchable>
      ) : (
        <View style={styles.content}>{content}</View>
      )}
      {trailing}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  content: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    minHeight: 60,
    paddingVertical: spacing.md,
  },
  texts: { flex: 1 },
  stackedDetail: { flexDirection: 'row', marginTop: spacing.xs },
});
