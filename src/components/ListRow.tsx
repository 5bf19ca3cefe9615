import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';

import { useIsOnline } from '../sync';
import { spacing } from '../theme';
import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';
import { IconTile } from './IconTile';
import { Touchable } from './Touchable';

interface ListRowProps {
  title: string;
  subtitle?: string | null;
  subtitleLineCount?: number;
  icon?: IconName;
  leading?: ReactNode;
  /** Rendered outside the pressable area, so it may hold controls of its own. */
  trailing?: ReactNode;
  onPress?: () => void;
  hasChevron?: boolean;
  isDestructive?: boolean;
  isDisabled?: boolean;
  /** While offline, disables the row and shows the reason as its subtitle. */
  requiresConnection?: boolean;
  style?: StyleProp<ViewStyle>;
}

export function ListRow({
  title,
  subtitle,
  subtitleLineCount = 3,
  icon,
  leading,
  trailing,
  onPress,
  hasChevron = false,
  isDestructive = false,
  isDisabled = false,
  requiresConnection = false,
  style,
}: ListRowProps): ReactNode {
  const { t } = useTranslation();
  const isUnavailable = !useIsOnline() && requiresConnection;
  const description = isUnavailable ? t('connection.requiredShort') : subtitle;

  const content = (
    <>
      {icon && <IconTile icon={icon} tone={isDestructive ? 'red' : undefined} />}
      {leading}
      <View style={styles.texts}>
        <AppText variant="bodyStrong" color={isDestructive ? 'danger' : 'text'} numberOfLines={1}>
          {title}
        </AppText>
        {description ? (
          <AppText variant="secondary" numberOfLines={subtitleLineCount}>
            {description}
          </AppText>
        ) : null}
      </View>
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
});
