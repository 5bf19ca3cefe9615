import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { Task } from '../../../api/generated';
import { AppText } from '../../../components/AppText';
import { Icon } from '../../../components/Icon';
import { spacing } from '../../../theme';
import { formatDueDate } from '../../../utils/dates';
import { isTaskOverdue } from '../services/dueDates';

/** Renders nothing for a task without a due date. */
export function DueDateLabel({ task }: { task: Pick<Task, 'dueDate' | 'completedAt'> }): ReactNode {
  const { t } = useTranslation('tasks');
  if (!task.dueDate) {
    return null;
  }
  const date = formatDueDate(task.dueDate);
  const isOverdue = isTaskOverdue(task);
  const openColor = isOverdue ? 'danger' : 'textMuted';
  const color = task.completedAt ? 'success' : openColor;
  return (
    <View
      accessible
      aria-label={t(isOverdue ? 'due.overdue' : 'due.open', { date })}
      style={styles.label}
    >
      <Icon
        name={task.completedAt ? 'checkmark-circle' : 'calendar-outline'}
        size={14}
        color={color}
      />
      <AppText variant="secondary" color={color} numberOfLines={1} style={styles.text}>
        {date}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  label: { flexDirection: 'row', alignItems: 'center', gap: spacing.xs, flexShrink: 1 },
  text: { flexShrink: 1 },
});
