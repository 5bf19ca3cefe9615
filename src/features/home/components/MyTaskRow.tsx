import { useNavigation } from '@react-navigation/native';
import { memo, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '../../../components/AppText';
import { Checkbox } from '../../../components/Checkbox';
import { PendingMark } from '../../../components/PendingMark';
import { Touchable } from '../../../components/Touchable';
import { useToast } from '../../../contexts/ToastContext';
import type { LocalTask } from '../../../sync';
import { spacing, useIsLargeText, useLayout } from '../../../theme';
import { useProjectQuery } from '../../projects/hooks/useProjectQuery';
import { DueDateLabel } from '../../tasks/components/DueDateLabel';
import { PriorityPill } from '../../tasks/components/PriorityPill';
import { useTaskActions } from '../../tasks/hooks/useTaskActions';

export const MyTaskRow = memo(function MyTaskRow({ task }: { task: LocalTask }): ReactNode {
  const { t } = useTranslation('home');
  const navigation = useNavigation();
  const { isCompact } = useLayout();
  const isLargeText = useIsLargeText();
  const hasDueDateColumn = !isCompact && !isLargeText;
  const { showToast } = useToast();
  const { id: taskId, projectId, statusId, title } = task;
  const { data: project } = useProjectQuery(projectId);
  const { setTaskCompleted, updateTask } = useTaskActions(projectId);
  if (!project) return null;

  const completeTask = () => {
    setTaskCompleted(taskId, true, project.statuses);
    showToast({
      message: t('tasks.completed', { title }),
      tone: 'success',
      action: { label: t('undo'), onPress: () => updateTask(taskId, { statusId }) },
    });
  };

  return (
    <View style={styles.row}>
      <Checkbox
        shape="circle"
        label={t('tasks.complete', { title })}
        value={false}
        onChange={completeTask}
      />
      <Touchable
        onPress={() => navigation.navigate('Task', { projectId, taskId })}
        style={styles.content}
      >
        <View style={styles.texts}>
          <AppText variant="bodyStrong" numberOfLines={2}>
            {title}
          </AppText>
          <View style={styles.subtitle}>
            {isLargeText && <PriorityPill priority={task.priority} />}
            {!hasDueDateColumn && <DueDateLabel task={task} />}
            <AppText
              variant="secondary"
              numberOfLines={1}
              style={!isLargeText && styles.projectName}
            >
              {project.name}
            </AppText>
          </View>
        </View>
        <PendingMark state={task.localState} />
        {!isLargeText && (
          <View>
            <PriorityPill priority={task.priority} />
          </View>
        )}
        {hasDueDateColumn && (
          <View style={styles.dueDateColumn}>
            <DueDateLabel task={task} />
          </View>
        )}
      </Touchable>
    </View>
  );
});

const styles = StyleSheet.create({
  // The margin aligns the checkbox's icon, not its touch target, with the heading.
  row: { flexDirection: 'row', alignItems: 'center', gap: 2, marginLeft: -10 },
  content: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    minHeight: 60,
    paddingVertical: spacing.sm,
  },
  texts: { flex: 1 },
  subtitle: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: spacing.md },
  projectName: { flexGrow: 1, flexShrink: 1, flexBasis: 80 },
  dueDateColumn: { minWidth: 92 },
});
