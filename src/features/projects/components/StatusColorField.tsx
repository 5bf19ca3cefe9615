import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { StatusColor } from '../../../api/generated';
import { StatusColorSchema } from '../../../api/generated/schemas.gen';
import { AppText } from '../../../components/AppText';
import { Icon } from '../../../components/Icon';
import { Touchable } from '../../../components/Touchable';
import { radius, sizes, spacing, useLayout, useTheme } from '../../../theme';

interface StatusColorFieldProps {
  value: StatusColor;
  onChange: (color: StatusColor) => void;
}

export function StatusColorField({ value, onChange }: StatusColorFieldProps): ReactNode {
  const { t } = useTranslation('projects');
  const { tones } = useTheme();
  const { isCompact } = useLayout();

  return (
    <View style={styles.field}>
      <AppText variant="bodyStrong">{t('statuses.color')}</AppText>
      <View role="radiogroup" aria-label={t('statuses.color')} style={styles.options}>
        {StatusColorSchema.enum.map((name) => {
          const { color, tint, hue } = tones[name];
          const isSelected = name === value;
          return (
            <Touchable
              key={name}
              role="radio"
              aria-label={t(`statuses.colors.${name}`)}
              aria-checked={isSelected}
              onPress={() => onChange(name)}
              style={[
                styles.option,
                isCompact && styles.quarterWidth,
                { backgroundColor: tint, borderColor: isSelected ? color : 'transparent' },
              ]}
            >
              <View style={[styles.swatch, { backgroundColor: hue }]}>
                {isSelected && <Icon name="checkmark" size={16} color="backdrop" />}
              </View>
            </Touchable>
          );
        })}
      </View>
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
    minWidth: sizes.touchTarget,
    height: sizes.touchTarget,
    borderRadius: radius.control,
    borderWidth: 2,
  },
  quarterWidth: { flexBasis: '20%' },
  swatch: {
    alignItems: 'center',
    justifyContent: 'center',
    width: 22,
    height: 22,
    borderRadius: radius.full,
  },
});
