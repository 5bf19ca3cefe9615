import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { Task } from '../../../api/generated';
import { InlineError } from '../../../components/InlineError';
import { sizes, spacing, typography, useTheme } from '../../../theme';
import { usePropertyInput } from '../../tasks/hooks/usePropertyInput';
import { buildBuiltInProperty } from '../../tasks/services/taskProperties';
import { GrowingTextInput } from './GrowingTextInput';

interface TaskTextFieldProps {
  task: Task;
  propertyId: 'title' | 'description';
  isReadOnly: boolean;
}

export function TaskTextField({ task, propertyId, isReadOnly }: TaskTextFieldProps): ReactNode {
  const { t } = useTranslation('tasks');
  const { colors } = useTheme();
  const property = buildBuiltInProperty(propertyId, task.projectId);
  const { text, error, setText, saveText } = usePropertyInput(task, property);
  const isTitle = propertyId === 'title';

  if (isReadOnly && text === '') {
    return null;
  }
  return (
    <View>
      <GrowingTextInput
        aria-label={property.name}
        value={text}
        placeholder={isTitle ? property.name : t('detail.descriptionPlaceholder')}
        readOnly={isReadOnly}
        blurOnSubmit={isTitle}
        returnKeyType={isTitle ? 'done' : 'default'}
        onSubmitEditing={isTitle ? saveText : undefined}
        onChangeText={setText}
        onBlur={saveText}
        style={[
          styles.input,
          isTitle ? typography.heading : typography.body,
          { color: isTitle ? colors.text : colors.textBody },
        ]}
      />
      <InlineError message={error} />
    </View>
  );
}

const styles = StyleSheet.create({
  input: { minHeight: sizes.touchTarget, paddingTop: spacing.sm, paddingBottom: spacing.sm },
});
