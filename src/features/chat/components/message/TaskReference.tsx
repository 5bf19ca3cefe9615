import { StackActions, useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { Project, TaskReferenceIds } from '../../../../api/generated';
import { AppText } from '../../../../components/AppText';
import { Card } from '../../../../components/Card';
import { Icon, type IconName } from '../../../../components/Icon';
import { PendingMark } from '../../../../components/PendingMark';
import { Touchable } from '../../../../components/Touchable';
import { usePopover } from '../../../../components/usePopover';
import { useScopedTask } from '../../../../sync';
import { sizes, spacing, useTheme } from '../../../../theme';
import { MemberAvatarStack } from '../../../members/components/MemberAvatarStack';
import { useProjectQuery } from '../../../projects/hooks/useProjectQuery';
import { DueDateLabel } from '../../../tasks/components/DueDateLabel';
import { StatusPicker } from '../../../tasks/components/StatusPicker';
import { StatusPill } from '../../../projects/components/StatusPill';
import { useTaskActions } from '../../../tasks/hooks/useTaskActions';

const VERTICAL_PADDING = 10;

/** A message holds only the task's ids; its data comes from the projects that the user can read. */
export function TaskReference({ projectId, taskId }: TaskReferenceIds): ReactNode {
  const { t } = useTranslation('chat');
  const { data: project } = useProjectQuery(projectId);
  if (project) return <ReadableTaskReference project={project} taskId={taskId} />;
  return project === null ? (
    <PlaceholderCard icon="lock-closed" text={t('noAccessView.title')} />
  ) : (
    <PlaceholderCard icon="time-outline" text={t('reference.loading')} />
  );
}

function ReadableTaskReference({ project, taskId }: { project: Project; taskId: string }) {
  const { t } = useTranslation('chat');
  const { colors } = useTheme();
  const navigation = useNavigation();
  const { data, error } = useScopedTask(project.id, taskId);
  const { updateTask } = useTaskActions(project.id);
  const { anchorRef, isVisible, open, close } = usePopover();
  if (!data && error) {
    return <PlaceholderCard icon="alert-circle-outline" text={t('reference.loadFailed')} />;
  }
  if (!data) return <PlaceholderCard icon="time-outline" text={t('reference.loading')} />;
  const { task, statuses } = data;
  if (!task) return <PlaceholderCard icon="trash-outline" text={t('reference.taskDeleted')} />;

  const status = statuses.find(({ id }) => id === task.statusId);
  // `navigate` would replace the Task route that this discussion is on.
  const openTask = () =>
    navigation.dispatch(StackActions.push('Task', { projectId: project.id, taskId }));
  return (
    <Card style={[styles.card, { borderColor: colors.border }]}>
      {/* A sibling of the status button: a screen reader cannot reach a button inside a button. */}
      <Touchable role="link" onPress={openTask} style={styles.title}>
        <AppText variant="callout" weight="semibold" color="text" numberOfLines={2}>
          {task.title}
        </AppText>
      </Touchable>
      <View style={styles.details}>
        {status && (
          <Touchable
            ref={anchorRef}
            aria-label={t('reference.status', { name: status.name })}
            onPress={project.permissions.canEditTasks ? open : openTask}
            style={styles.status}
          >
            <StatusPill status={status} />
          </Touchable>
        )}
        <DueDateLabel task={task} />
        <PendingMark state={task.localState} />
        <View style={styles.assignees}>
          <MemberAvatarStack userIds={task.assigneeIds} size={22} />
        </View>
      </View>
      <StatusPicker
        isVisible={isVisible}
        anchorRef={anchorRef}
        statuses={statuses}
        selectedId={task.statusId}
        onSelect={(statusId) => updateTask(taskId, { statusId })}
        onClose={close}
      />
    </Card>
  );
}

function PlaceholderCard({ icon, text }: { icon: IconName; text: string }) {
  const { colors } = useTheme();
  return (
    <Card style={[styles.placeholder, { borderColor: colors.border }]}>
      <Icon name={icon} size={16} color="textMuted" />
      <AppText variant="callout" color="textMuted">
        {text}
      </AppText>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { padding: 0, gap: 0 },
  // The title's target extends under the details, so a press anywhere else opens the task.
  title: {
    paddingTop: VERTICAL_PADDING,
    paddingHorizontal: spacing.md,
    paddingBottom: sizes.touchTarget - spacing.xs,
    marginBottom: -sizes.touchTarget,
  },
  details: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.md,
    paddingVertical: VERTICAL_PADDING,
    pointerEvents: 'box-none',
  },
  status: {
    justifyContent: 'center',
    minWidth: sizes.touchTarget,
    maxWidth: '100%',
    minHeight: sizes.touchTarget,
    marginVertical: -VERTICAL_PADDING,
  },
  assignees: { marginLeft: 'auto', pointerEvents: 'none' },
  placeholder: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm, padding: spacing.md },
});
