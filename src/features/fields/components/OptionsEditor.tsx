import type { ReactNode } from 'react';
import { useFieldArray, type UseFormReturn } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { FieldCreateSchema } from '../../../api/generated/schemas.gen';
import { AppText } from '../../../components/AppText';
import { Button } from '../../../components/Button';
import { FormTextField } from '../../../components/FormTextField';
import type { MenuProps } from '../../../components/Menu';
import { MenuButton } from '../../../components/MenuButton';
import { buildMoveItems } from '../../../components/reorder/buildMoveItems';
import { spacing } from '../../../theme';
import { NEW_OPTION, type FieldFormValues } from '../services/fieldForm';

const { items: OPTION_SCHEMA, maxItems: MAX_OPTION_COUNT } = FieldCreateSchema.properties.options;

export function OptionsEditor({
  control,
  getValues,
}: Pick<UseFormReturn<FieldFormValues>, 'control' | 'getValues'>): ReactNode {
  const { t } = useTranslation('fields');
  const { fields: options, append, move, remove } = useFieldArray({ control, name: 'options' });
  const canAdd = options.length < MAX_OPTION_COUNT;

  function validateOption(index: number) {
    const texts = getValues('options').map(({ text }) => text.trim().toLowerCase());
    const text = texts[index];
    if (!text) return index === 0 && !texts.some(Boolean) ? t('options.required') : undefined;
    return texts.indexOf(text) < index ? t('options.duplicate') : undefined;
  }

  function addOption() {
    if (canAdd) append(NEW_OPTION, { focusName: `options.${options.length}.text` });
  }

  const buildMenuItems = (index: number): MenuProps['items'] => [
    ...buildMoveItems(index, options.length, (targetIndex) => move(index, targetIndex)),
    {
      label: t('remove'),
      icon: 'trash-outline',
      isDestructive: true,
      hasDividerAbove: true,
      onPress: () => remove(index),
    },
  ];

  return (
    <View style={styles.editor}>
      <AppText variant="bodyStrong">{t('options.title')}</AppText>
      {options.map(({ id, originalText }, index) => (
        <FormTextField
          key={id}
          control={control}
          name={`options.${index}.text`}
          label={t('options.label', { position: index + 1 })}
          isLabelHidden
          placeholder={t('options.label', { position: index + 1 })}
          schema={originalText === null ? { maxLength: OPTION_SCHEMA.maxLength } : OPTION_SCHEMA}
          validate={() => validateOption(index)}
          returnKeyType="next"
          submitBehavior="submit"
          onSubmitEditing={addOption}
          trailing={
            options.length > 1 && (
              <MenuButton
                label={t('options.actions', { position: index + 1 })}
                title={t('options.label', { position: index + 1 })}
                items={buildMenuItems(index)}
              />
            )
          }
        />
      ))}
      {canAdd ? (
        <Button
          variant="link"
          icon="add"
          label={t('options.add')}
          onPress={addOption}
          style={styles.addButton}
        />
      ) : (
        <AppText variant="secondary">{t('options.limit', { limit: MAX_OPTION_COUNT })}</AppText>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  editor: { gap: spacing.sm },
  addButton: { alignSelf: 'flex-start', marginBottom: -spacing.sm },
});
