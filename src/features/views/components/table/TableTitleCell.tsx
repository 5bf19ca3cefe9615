import { useRecyclingState } from '@shopify/flash-list';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { AppText } from '../../../../components/AppText';
import { PendingMark } from '../../../../components/PendingMark';
import type { LocalTask } from '../../../../sync';
import { spacing } from '../../../../theme';
import { PropertyInput } from '../../../tasks/components/properties/PropertyInput';
import type { TaskProperty } from '../../../tasks/services/taskProperties';
import { TaskCounters } from '../TaskCounters';
import { TaskRowButton } from '../TaskRowButton';
import { TableCell } from './TableCell';

const COUNTERS_MIN_WIDTH = 300;

interface TableTitleCellProps {
  task: LocalTask;
  property: TaskProperty;
  width: number;
}

/** A press opens the task, so the title's inline editor starts from the row's menu. */
export function TableTitleCell({ task, property, width }: TableTitleCellProps): ReactNode {
  const { t } = useTranslation();
  const [isEditing, setIsEditing] = useRecyclingState(false, [task.id]);

  return (
    <TableCell role="rowheader" width={width}>
      {isEditing ? (
        <PropertyInput
          isCompact
          task={task}
          property={property}
          onDone={() => setIsEditing(false)}
        />
      ) : (
        <TaskRowButton
          task={task}
          editItems={[
            { label: t('rename'), icon: 'create-outline', onPress: () => setIsEditing(true) },
          ]}
          style={styles.button}
        >
          <AppText
            variant="callout"
            weight="semibold"
            color="text"
            numberOfLines={2}
            style={styles.title}
          >
            {task.title}
          </AppText>
          {task.localState && <PendingMark state={task.localState} />}
          {width >= COUNTERS_MIN_WIDTH && <TaskCounters task={task} />}
        </TaskRowButton>
      )}
    </TableCell>
  );
}

const styles = StyleSheet.create({
  button: {
    flexGrow: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.xs,
  },
  title: { flex: 1 },
});
