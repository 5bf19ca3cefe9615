import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { Task } from '../../../../api/generated';
import { AppText } from '../../../../components/AppText';
import { Icon } from '../../../../components/Icon';
import { sizes, spacing } from '../../../../theme';
import { useMemberLookup } from '../../../members/hooks/useMemberLookup';
import { useTaskActions } from '../../hooks/useTaskActions';
import { PROPERTY_ICONS, type TaskProperty } from '../../services/taskProperties';
import { PropertyEditor } from '../properties/PropertyEditor';

interface TaskPropertyListProps {
  task: Task;
  properties: TaskProperty[];
  isReadOnly: boolean;
}

export function TaskPropertyList({
  task,
  properties,
  isReadOnly,
}: TaskPropertyListProps): ReactNode {
  const { t } = useTranslation('tasks');
  const getMember = useMemberLookup();
  const { updateTask } = useTaskActions(task.projectId);

  return properties.map((property) => (
    <View key={property.id} style={styles.row}>
      <View aria-hidden style={styles.label}>
        <Icon name={PROPERTY_ICONS[property.type]} size={17} color="textMuted" />
        <AppText variant="callout" color="textMuted" numberOfLines={2} style={styles.fill}>
          {property.name}
        </AppText>
      </View>
      <View style={styles.fill}>
        <PropertyEditor
          task={task}
          property={property}
          placeholder={t('value.empty')}
          isReadOnly={isReadOnly}
          getMember={getMember}
          updateTask={updateTask}
        />
      </View>
    </View>
  ));
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'flex-start', gap: spacing.md },
  label: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    width: '36%',
    maxWidth: 180,
    minHeight: sizes.touchTarget,
  },
  fill: { flex: 1 },
});
