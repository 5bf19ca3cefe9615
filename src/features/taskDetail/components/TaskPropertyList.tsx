import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import type { Task } from '../../../api/generated';
import { AppText } from '../../../components/AppText';
import { Icon } from '../../../components/Icon';
import { sizes, spacing } from '../../../theme';
import { useMemberLookup } from '../../members/hooks/useMemberLookup';
import { useTaskActions } from '../../tasks/hooks/useTaskActions';
import { PROPERTY_ICONS, type TaskProperty } from '../../tasks/services/taskProperties';
import { PropertyEditor } from '../../tasks/components/properties/PropertyEditor';

/** Above this scale a label no longer fits its column, and moves above its value. */
const MAX_INLINE_FONT_SCALE = 1.3;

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
  const isInline = useWindowDimensions().fontScale <= MAX_INLINE_FONT_SCALE;

  return properties.map((property) => (
    <View key={property.id} style={isInline && styles.row}>
      <View aria-hidden style={[styles.label, isInline && styles.labelColumn]}>
        <Icon name={PROPERTY_ICONS[property.type]} size={17} color="textMuted" />
        <AppText variant="callout" color="textMuted" numberOfLines={2} style={styles.fill}>
          {property.name}
        </AppText>
      </View>
      <View style={isInline && styles.fill}>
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
    minHeight: sizes.touchTarget,
  },
  labelColumn: { width: '36%', maxWidth: 180 },
  fill: { flex: 1 },
});
