import { memo, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '../../../../components/AppText';
import { AvatarStack } from '../../../../components/AvatarStack';
import { Checkbox } from '../../../../components/Checkbox';
import { PendingMark } from '../../../../components/PendingMark';
import type { LocalTask } from '../../../../sync';
import { spacing, useTheme } from '../../../../theme';
import { DueDateLabel } from '../../../tasks/components/DueDateLabel';
import { PriorityPill } from '../../../tasks/components/PriorityPill';
import { useProjectView } from '../../hooks/ProjectViewContext';
import { hasCounters, TaskCounters } from '../TaskCounters';
import { TaskRowButton } from '../TaskRowButton';
import { ListGroupSegment } from './ListGroupSegment';

interface ListTaskRowProps {
  task: LocalTask;
  isSelected: boolean;
  /** Puts the details beside the title, in aligned columns, and not below it. */
  isSingleLine: boolean;
}

export const ListTaskRow = memo(function ListTaskRow({
  task,
  isSelected,
  isSingleLine,
}: ListTaskRowProps): ReactNode {
  const { t } = useTranslation('views');
  const { colors } = useTheme();
  const { statuses, canEdit, getMember, taskActions } = useProjectView();
  const isCompleted = task.completedAt !== null;
  const hasDetails = task.priority !== 'none' || task.dueDate !== null || hasCounters(task);

  return (
    <ListGroupSegment>
      <View
        testID="list-row"
        style={[styles.row, isSelected && { backgroundColor: colors.accentTint }]}
      >
        <Checkbox
          shape="circle"
          label={t('list.doneCheckbox', { title: task.title })}
          value={isCompleted}
          isDisabled={!canEdit}
          onChange={(value) => taskActions.setTaskCompleted(task.id, value, statuses)}
        />
        <TaskRowButton task={task} style={styles.button}>
          <View style={styles.texts}>
            <AppText
              variant={isCompleted ? 'body' : 'bodyStrong'}
              color={isCompleted ? 'textMuted' : 'text'}
              numberOfLines={isSingleLine ? 1 : 2}
              style={isCompleted && styles.completed}
            >
              {task.title}
            </AppText>
            {!isSingleLine && hasDetails && (
              <View style={styles.details}>
                <PriorityPill priority={task.priority} />
                <DueDateLabel task={task} />
                <TaskCounters task={task} />
              </View>
            )}
          </View>
          {task.localState && <PendingMark state={task.localState} />}
          {isSingleLine && (
            <>
              <TaskCounters task={task} />
              <PriorityPill priority={task.priority} />
              <View style={styles.dueDateColumn}>
                <DueDateLabel task={task} />
              </View>
            </>
          )}
          <View style={isSingleLine && styles.assigneeColumn}>
            <AvatarStack users={task.assigneeIds.map(getMember)} maxCount={2} />
          </View>
        </TaskRowButton>
      </View>
    </ListGroupSegment>
  );
});

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', paddingLeft: spacing.xs },
  button: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    minHeight: 56,
    paddingVertical: spacing.md,
    paddingRight: spacing.lg,
  },
  texts: { flex: 1, gap: 6 },
  completed: { textDecorationLine: 'line-through' },
  details: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', gap: spacing.sm },
  dueDateColumn: { minWidth: 92 },
  assigneeColumn: { alignItems: 'flex-end', minWidth: 76 },
});
