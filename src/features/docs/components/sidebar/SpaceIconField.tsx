import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '../../../../components/AppText';
import { IconButton } from '../../../../components/IconButton';
import { Touchable } from '../../../../components/Touchable';
import { radius, sizes, spacing, useTheme } from '../../../../theme';
import { EmojiPicker } from '../../../chat/components/EmojiPicker';

export const DEFAULT_SPACE_ICON = '📘';
const SUGGESTED_ICONS = [DEFAULT_SPACE_ICON, '🎨', '🚀', '💡', '🛠️'];

interface SpaceIconFieldProps {
  value: string;
  onChange: (icon: string) => void;
}

export function SpaceIconField({ value, onChange }: SpaceIconFieldProps): ReactNode {
  const { t } = useTranslation('docs');
  const { colors } = useTheme();
  const [isPicking, setIsPicking] = useState(false);
  const icons = SUGGESTED_ICONS.includes(value)
    ? SUGGESTED_ICONS
    : [...SUGGESTED_ICONS.slice(0, -1), value];
  const idleStyle = { borderColor: colors.border };
  const selectedStyle = { borderColor: colors.accent, backgroundColor: colors.accentTint };

  return (
    <View style={styles.field}>
      <AppText variant="callout" weight="semibold" color="text">
        {t('space.icon')}
      </AppText>
      <View role="radiogroup" aria-label={t('space.icon')} style={styles.options}>
        {icons.map((icon) => (
          <Touchable
            key={icon}
            role="radio"
            aria-checked={icon === value}
            onPress={() => onChange(icon)}
            style={[styles.option, icon === value ? selectedStyle : idleStyle]}
          >
            <AppText variant="heading" maxFontSizeMultiplier={1}>
              {icon}
            </AppText>
          </Touchable>
        ))}
        <IconButton
          icon="ellipsis-horizontal"
          label={t('space.moreIcons')}
          onPress={() => setIsPicking(true)}
          style={[styles.option, idleStyle]}
        />
      </View>
      <EmojiPicker isVisible={isPicking} onSelect={onChange} onClose={() => setIsPicking(false)} />
    </View>
  );
}

const styles = StyleSheet.create({
  field: { gap: spacing.sm },
  options: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
  option: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    width: sizes.touchTarget,
    height: 48,
    borderWidth: 1,
    borderRadius: radius.control,
  },
});
