import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import type { Task } from '../../../../api/generated';
import { AppText } from '../../../../components/AppText';
import { AvatarStack } from '../../../../components/AvatarStack';
import { Pill } from '../../../../components/Pill';
import { spacing } from '../../../../theme';
import type { MemberIdentity } from '../../../members/hooks/useMemberLookup';
import { isTaskOverdue } from '../../services/dueDates';
import { formatPropertyValue } from '../../services/propertyText';
import {
  getPropertyValue,
  getValueIds,
  isValueEmpty,
  type TaskProperty,
} from '../../services/taskProperties';
import { PriorityPill } from '../PriorityPill';
import { StatusPill } from '../../../projects/components/StatusPill';

export interface PropertyValueProps {
  task: Task;
  property: TaskProperty;
  /** From `useMemberLookup`. A prop, so that hundreds of cells share one subscription. */
  getMember: (userId: string) => MemberIdentity;
  /** Displayed for an empty value. */
  placeholder?: string;
  /** Shows people as avatars only. */
  isCompact?: boolean;
}

export function PropertyValue({
  task,
  property,
  getMember,
  placeholder,
  isCompact,
}: PropertyValueProps): ReactNode {
  const value = getPropertyValue(task, property.id);
  if (isValueEmpty(property, value)) {
    return placeholder ? <AppText color="textMuted">{placeholder}</AppText> : null;
  }
  switch (property.type) {
    case 'status': {
      const status = property.statuses.find(({ id }) => id === value);
      return status && <StatusPill status={status} />;
    }
    case 'priority':
      return <PriorityPill priority={task.priority} />;
    case 'select':
      return <Pill label={String(value)} />;
    case 'assignees':
    case 'person': {
      const members = getValueIds(value).map((userId) => getMember(userId));
      const names = members.map(({ displayName }) =>
        members.length > 1 ? displayName.split(' ')[0] : displayName,
      );
      return (
        <View style={styles.members}>
          <AvatarStack users={members} size={26} />
          {!isCompact && (
            <AppText color="text" numberOfLines={1} style={styles.names}>
              {names.join(', ')}
            </AppText>
          )}
        </View>
      );
    }
    default:
      return (
        <AppText
          variant={isCompact ? 'callout' : 'body'}
          color={property.id === 'dueDate' && isTaskOverdue(task) ? 'danger' : 'text'}
          align={isCompact && property.type === 'number' ? 'right' : undefined}
          numberOfLines={isCompact ? 1 : undefined}
        >
          {formatPropertyValue(property, value, getMember)}
        </AppText>
      );
  }
}

const styles = StyleSheet.create({
  members: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  names: { flexShrink: 1 },
});
