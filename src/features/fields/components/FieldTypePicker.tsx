import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { FieldType } from '../../../api/generated';
import { FieldTypeSchema } from '../../../api/generated/schemas.gen';
import { AppText } from '../../../components/AppText';
import { Icon } from '../../../components/Icon';
import { Touchable } from '../../../components/Touchable';
import { radius, spacing, useTheme } from '../../../theme';
import { PROPERTY_ICONS } from '../../tasks/services/taskProperties';

interface FieldTypePickerProps {
  value: FieldType;
  onChange: (type: FieldType) => void;
}

export function FieldTypePicker({ value, onChange }: FieldTypePickerProps): ReactNode {
  const { t } = useTranslation('fields');
  const { colors } = useTheme();
  const selectedStyle = { backgroundColor: colors.accentTint, borderColor: colors.accent };

  return (
    <View style={styles.field}>
      <AppText variant="bodyStrong">{t('type')}</AppText>
      <View role="radiogroup" aria-label={t('type')} style={styles.options}>
        {FieldTypeSchema.enum.map((type) => {
          const isSelected = type === value;
          const color = isSelected ? 'accentText' : 'textBody';
          return (
            <Touchable
              key={type}
              role="radio"
              aria-label={t(`types.${type}`)}
              aria-checked={isSelected}
              onPress={() => onChange(type)}
              style={[styles.option, { borderColor: colors.border }, isSelected && selectedStyle]}
            >
              <Icon name={PROPERTY_ICONS[type]} color={color} />
              <AppText variant="callout" weight="semibold" color={color}>
                {t(`types.${type}`)}
              </AppText>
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
    minWidth: '31%',
    alignItems: 'center',
    gap: spacing.xs,
    padding: spacing.sm,
    borderRadius: radius.control,
    borderWidth: 1,
  },
});
