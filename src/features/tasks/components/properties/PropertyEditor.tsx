import { type ReactNode, useRef, useState } from 'react';
import { StyleSheet, type View } from 'react-native';

import type { TaskPatch } from '../../../../api/generated';
import { Checkbox } from '../../../../components/Checkbox';
import { Touchable } from '../../../../components/Touchable';
import { i18n } from '../../../../i18n';
import { sizes, spacing } from '../../../../theme';
import { formatPropertyValue } from '../../services/propertyText';
import {
  buildPropertyPatch,
  getPropertyValue,
  type PropertyType,
  type TaskValue,
} from '../../services/taskProperties';
import { PropertyInput } from './PropertyInput';
import { PropertyValue, type PropertyValueProps } from './PropertyValue';
import { ValuePicker } from './ValuePicker';

const PILL_TYPES: PropertyType[] = ['status', 'priority', 'select'];

interface PropertyEditorProps extends PropertyValueProps {
  isReadOnly: boolean;
  /** From `useTaskActions`. */
  updateTask: (taskId: string, patch: TaskPatch) => void;
}

/** Shows a value of any type and edits it in place. It subscribes to nothing until pressed. */
export function PropertyEditor({
  isReadOnly,
  updateTask,
  ...valueProps
}: PropertyEditorProps): ReactNode {
  const { task, property, getMember, isCompact } = valueProps;
  const anchorRef = useRef<View>(null);
  // An id in place of a flag, because a virtualized list reuses the cell for another task.
  const [editedTaskId, setEditedTaskId] = useState<string | null>(null);
  const isEditing = editedTaskId === task.id;
  const value = getPropertyValue(task, property.id);
  const stopEditing = (): void => setEditedTaskId(null);
  const saveValue = (nextValue: TaskValue): void =>
    updateTask(task.id, buildPropertyPatch(property.id, nextValue));

  if (property.type === 'checkbox') {
    return (
      <Checkbox
        label={property.name}
        value={value === true}
        isDisabled={isReadOnly}
        onChange={saveValue}
        style={!isCompact && styles.rowCheckbox}
      />
    );
  }
  if (isEditing && (property.type === 'text' || property.type === 'number')) {
    return (
      <PropertyInput task={task} property={property} isCompact={isCompact} onDone={stopEditing} />
    );
  }
  const valueText =
    formatPropertyValue(property, value, getMember) || i18n.t('value.empty', { ns: 'tasks' });
  return (
    <>
      <Touchable
        ref={anchorRef}
        aria-label={`${property.name}: ${valueText}`}
        aria-disabled={isReadOnly}
        onPress={isReadOnly ? undefined : () => setEditedTaskId(task.id)}
        style={[
          styles.control,
          isCompact ? styles.cell : styles.row,
          PILL_TYPES.includes(property.type) && styles.pill,
        ]}
      >
        <PropertyValue {...valueProps} />
      </Touchable>
      {isEditing && (
        <ValuePicker
          anchorRef={anchorRef}
          property={property}
          value={value}
          onChange={saveValue}
          onClose={stopEditing}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  control: { flexGrow: 1, justifyContent: 'center', minHeight: sizes.touchTarget },
  cell: { paddingHorizontal: spacing.md },
  row: { paddingVertical: spacing.xs },
  pill: { alignItems: 'flex-start' },
  rowCheckbox: { marginLeft: -spacing.md },
});
