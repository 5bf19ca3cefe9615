import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { AppText } from '../../../components/AppText';
import { Icon } from '../../../components/Icon';
import { Touchable, type TouchableProps } from '../../../components/Touchable';
import { sizes, spacing } from '../../../theme';

export function AddTaskButton({ style, ...touchableProps }: TouchableProps): ReactNode {
  const { t } = useTranslation('views');
  return (
    <Touchable style={[styles.button, style]} {...touchableProps}>
      <Icon name="add" color="textMuted" />
      <AppText color="textMuted" numberOfLines={1}>
        {t('addTask')}
      </AppText>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    minHeight: sizes.touchTarget,
  },
});
