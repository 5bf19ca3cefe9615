import type { ReactNode, RefObject } from 'react';
import { useTranslation } from 'react-i18next';
import type { View } from 'react-native';

import type { MenuProps } from '../../../../components/Menu';
import type { Option } from '../../../../components/OptionList';
import { OptionPicker } from '../../../../components/OptionPicker';
import { StatusPill } from '../../../projects/components/StatusPill';
import type { TaskColumn, TaskMove } from '../../services/boardColumns';
import { ViewTaskMenu } from '../ViewTaskMenu';
import { AssigneeAvatar } from './AssigneeAvatar';

const AVATAR_SIZE = 28;

export interface CardMenuTarget {
  taskId: string;
  columnId: string;
  anchorRef: RefObject<View | null>;
  /** Shows the list of columns in place of the menu. */
  isPickingColumn?: boolean;
}

interface BoardCardMenuProps {
  target: CardMenuTarget;
  columns: TaskColumn[];
  onMove: (move: TaskMove) => void;
  onTargetChange: (target: CardMenuTarget | null) => void;
}

/** A card's menu, which offers every move that a drag does. */
export function BoardCardMenu({
  target,
  columns,
  onMove,
  onTargetChange,
}: BoardCardMenuProps): ReactNode {
  const { taskId, columnId: sourceColumnId, anchorRef, isPickingColumn } = target;
  const { t } = useTranslation('views');
  const sourceColumn = columns.find(({ id }) => id === sourceColumnId);
  const task = sourceColumn?.tasks.find(({ id }) => id === taskId);
  if (!sourceColumn || !task) return null;

  const closeMenu = () => onTargetChange(null);
  const isKanban = sourceColumn.kind === 'status';

  if (isPickingColumn) {
    const moveToColumn = (columnId: string) => {
      const column = columns.find(({ id }) => id === columnId);
      if (!column || column === sourceColumn) return;
      onMove({ task, sourceColumnId, column, insertionIndex: column.tasks.length });
    };
    return (
      <OptionPicker
        anchorRef={anchorRef}
        title={t(isKanban ? 'menu.moveTo' : 'menu.reassignTo')}
        options={columns.map(buildColumnOption)}
        selectedValues={[sourceColumnId]}
        onSelect={moveToColumn}
        onClose={closeMenu}
      />
    );
  }

  const index = sourceColumn.tasks.indexOf(task);
  const moveToIndex = (insertionIndex: number) =>
    onMove({ task, sourceColumnId, column: sourceColumn, insertionIndex });
  const moveItems: MenuProps['items'] = [
    {
      label: t(isKanban ? 'menu.moveTo' : 'menu.reassignTo'),
      icon: isKanban ? 'arrow-forward' : 'person-outline',
      onPress: () => onTargetChange({ ...target, isPickingColumn: true }),
    },
    isKanban &&
      index > 1 && {
        label: t('menu.moveToTop'),
        icon: 'arrow-up-circle-outline',
        onPress: () => moveToIndex(0),
      },
    isKanban &&
      index > 0 && {
        label: t('menu.moveUp'),
        icon: 'arrow-up',
        onPress: () => moveToIndex(index - 1),
      },
    isKanban &&
      index < sourceColumn.tasks.length - 1 && {
        label: t('menu.moveDown'),
        icon: 'arrow-down',
        onPress: () => moveToIndex(index + 1),
      },
  ];

  return (
    <ViewTaskMenu anchorRef={anchorRef} task={task} editItems={moveItems} onClose={closeMenu} />
  );
}

function buildColumnOption(column: TaskColumn): Option {
  const option = { value: column.id, label: column.name };
  return column.kind === 'status'
    ? { ...option, content: <StatusPill status={column.status} /> }
    : { ...option, leading: <AssigneeAvatar columnId={column.id} size={AVATAR_SIZE} /> };
}
