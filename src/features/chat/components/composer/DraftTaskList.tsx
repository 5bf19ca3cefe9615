import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';

import type { TaskReferenceIds } from '../../../../api/generated';
import { Chip } from '../../../../components/Chip';
import { useScopedTask } from '../../../../sync';
import { spacing } from '../../../../theme';

interface DraftTaskListProps {
  references: TaskReferenceIds[];
  onRemove: (taskId: string) => void;
}

export function DraftTaskList({ references, onRemove }: DraftTaskListProps): ReactNode {
  if (references.length === 0) return null;
  return (
    <ScrollView
      horizontal
      keyboardShouldPersistTaps="handled"
      showsHorizontalScrollIndicator={false}
      contentContainerStyle={styles.list}
    >
      {references.map((reference) => (
        <DraftTaskChip key={reference.taskId} {...reference} onRemove={onRemove} />
      ))}
    </ScrollView>
  );
}

function DraftTaskChip({
  projectId,
  taskId,
  onRemove,
}: TaskReferenceIds & Pick<DraftTaskListProps, 'onRemove'>) {
  const { t } = useTranslation('chat');
  const title = useScopedTask(projectId, taskId).data?.task?.title ?? t('reference.task');
  return (
    <View style={styles.chip}>
      <Chip
        label={title}
        aria-label={t('composer.removeTask', { title })}
        icon="checkbox-outline"
        trailingIcon="close"
        onPress={() => onRemove(taskId)}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  list: { gap: spacing.sm, paddingHorizontal: spacing.sm },
  chip: { maxWidth: 260 },
});
