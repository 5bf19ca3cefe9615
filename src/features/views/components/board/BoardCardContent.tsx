import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '../../../../components/AppText';
import { AvatarStack } from '../../../../components/AvatarStack';
import { PendingMark } from '../../../../components/PendingMark';
import { Pill } from '../../../../components/Pill';
import type { LocalTask } from '../../../../sync';
import { spacing } from '../../../../theme';
import { DueDateLabel } from '../../../tasks/components/DueDateLabel';
import { PriorityPill } from '../../../tasks/components/PriorityPill';
import { StatusPill } from '../../../projects/components/StatusPill';
import { formatPropertyValue } from '../../../tasks/services/propertyText';
import { getPropertyValue, type TaskProperty } from '../../../tasks/services/taskProperties';
import { useProjectView } from '../../hooks/ProjectViewContext';
import type { TaskColumn } from '../../services/boardColumns';
import { hasCounters, TaskCounters } from '../TaskCounters';

const MAX_FIELD_COUNT = 2;
const AVATAR_SIZE = 24;

interface BoardCardContentProps {
  task: LocalTask;
  /** The card omits what its column already states. */
  columnKind: TaskColumn['kind'];
}

export function BoardCardContent({ task, columnKind }: BoardCardContentProps): ReactNode {
  const { statuses, properties, getMember } = useProjectView();
  const isKanban = columnKind === 'status';
  const status = isKanban ? undefined : statuses.find(({ id }) => id === task.statusId);
  const assigneeIds = isKanban ? task.assigneeIds : [];
  const filledFields = isKanban
    ? properties.filter(({ id }) => id in task.customValues).slice(0, MAX_FIELD_COUNT)
    : [];
  const hasPills = status !== undefined || task.priority !== 'none' || filledFields.length > 0;
  const hasFooter = task.dueDate !== null || hasCounters(task) || assigneeIds.length > 0;

  return (
    <>
      <AppText variant="bodyStrong" numberOfLines={3} style={styles.title}>
        {task.title}
      </AppText>
      {hasPills && (
        <View style={styles.pills}>
          {status && <StatusPill status={status} />}
          <PriorityPill priority={task.priority} />
          {filledFields.map((property, index) => (
            // An index key lets a recycled card reuse its views.
            <FieldPill key={index} task={task} property={property} />
          ))}
        </View>
      )}
      {hasFooter && (
        <View style={styles.footer}>
          <View style={styles.details}>
            <DueDateLabel task={task} />
            <TaskCounters task={task} />
          </View>
          <AvatarStack users={assigneeIds.map(getMember)} size={AVATAR_SIZE} maxCount={2} />
        </View>
      )}
      {task.localState && (
        // The clock is out of the flow, so that a card keeps its size while a move is being sent.
        <View style={task.localState === 'sending' && styles.cornerMark}>
          <PendingMark state={task.localState} hasLabel={task.localState === 'failed'} />
        </View>
      )}
    </>
  );
}

function FieldPill({ task, property }: { task: LocalTask; property: TaskProperty }) {
  const { getMember } = useProjectView();
  if (property.type === 'checkbox') return <Pill icon="checkmark" label={property.name} />;
  const valueText = formatPropertyValue(property, getPropertyValue(task, property.id), getMember);
  return (
    <Pill label={property.type === 'select' ? valueText : `${property.name} · ${valueText}`} />
  );
}

const styles = StyleSheet.create({
  title: { paddingRight: spacing.xs },
  pills: { flexDirection: 'row', flexWrap: 'wrap', gap: 6 },
  footer: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm, marginTop: 2 },
  details: {
    flex: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    columnGap: spacing.sm,
    rowGap: spacing.xs,
  },
  cornerMark: { position: 'absolute', top: 7, right: 7 },
});
