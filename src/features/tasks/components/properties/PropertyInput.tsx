import { without } from 'es-toolkit';
import { use, useEffect, type ReactNode } from 'react';
import { Platform, StyleSheet, TextInput, View } from 'react-native';

import type { Task } from '../../../../api/generated';
import { InlineError } from '../../../../components/InlineError';
import { MAX_FONT_SCALE, radius, sizes, spacing, typography, useTheme } from '../../../../theme';
import { usePropertyInput } from '../../hooks/usePropertyInput';
import type { TaskProperty } from '../../services/taskProperties';
import { CellErrorContext } from './CellErrorContext';

// iOS's decimal pad has no minus sign and no return key.
export const NUMBER_KEYBOARD_TYPE = Platform.OS === 'ios' ? 'numbers-and-punctuation' : 'numeric';

interface PropertyInputProps {
  task: Task;
  /** A text or number property. */
  property: TaskProperty;
  /** Fills a table cell, and leaves its error to `CellErrorContext`. */
  isCompact?: boolean;
  /** Called after a blur with valid text. */
  onDone: () => void;
}

export function PropertyInput({
  task,
  property,
  isCompact,
  onDone,
}: PropertyInputProps): ReactNode {
  const { colors } = useTheme();
  const { text, error, setText, saveText } = usePropertyInput(task, property);
  const isNumber = property.type === 'number';
  const setCellErrors = use(CellErrorContext);

  useEffect(() => {
    if (!error || !setCellErrors) return;
    const cellError = { taskId: task.id, propertyId: property.id, message: error };
    setCellErrors((cellErrors) => [...cellErrors, cellError]);
    return () => setCellErrors((cellErrors) => without(cellErrors, cellError));
  }, [error, property.id, setCellErrors, task.id]);

  return (
    <View style={styles.container}>
      <TextInput
        autoFocus
        aria-label={property.name}
        value={text}
        // A single-line input would drop a description's line breaks.
        multiline={property.id === 'description'}
        keyboardType={isNumber ? NUMBER_KEYBOARD_TYPE : 'default'}
        maxFontSizeMultiplier={MAX_FONT_SCALE}
        onChangeText={setText}
        onBlur={() => saveText() && onDone()}
        style={[
          styles.input,
          isCompact ? styles.cellInput : styles.rowInput,
          isCompact && isNumber && styles.numberInput,
          {
            color: colors.text,
            backgroundColor: colors.background,
            borderColor: error ? colors.danger : colors.accent,
          },
        ]}
      />
      {error && !isCompact && (
        <View style={styles.rowError}>
          <InlineError message={error} />
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  container: { flexGrow: 1 },
  input: { ...typography.input, minHeight: sizes.touchTarget, paddingHorizontal: 10 },
  rowInput: { borderWidth: 1, borderRadius: radius.control, marginLeft: -11 },
  cellInput: { flexGrow: 1, borderWidth: 2 },
  numberInput: { textAlign: 'right' },
  rowError: { paddingVertical: spacing.xs },
});
