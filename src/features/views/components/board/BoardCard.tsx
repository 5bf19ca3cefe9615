import { memo, useRef, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Card } from '../../../../components/Card';
import { Draggable } from '../../../../components/drag';
import type { LocalTask } from '../../../../sync';
import { spacing, useTheme } from '../../../../theme';
import { ProjectViewContext, useProjectView } from '../../hooks/ProjectViewContext';
import type { TaskColumn } from '../../services/boardColumns';
import { BoardCardContent } from './BoardCardContent';
import type { CardMenuTarget } from './BoardCardMenu';

interface BoardCardProps {
  task: LocalTask;
  columnId: string;
  columnKind: TaskColumn['kind'];
  isSelected: boolean;
  onOpenMenu: (target: CardMenuTarget) => void;
}

export const BoardCard = memo(function BoardCard({
  task,
  columnId,
  columnKind,
  isSelected,
  onOpenMenu,
}: BoardCardProps): ReactNode {
  const { t } = useTranslation('views');
  const { colors } = useTheme();
  const projectView = useProjectView();
  const anchorRef = useRef<View>(null);
  const openMenu = () => onOpenMenu({ taskId: task.id, columnId, anchorRef });
  const content = <BoardCardContent task={task} columnKind={columnKind} />;

  return (
    <Draggable
      testID={`card-${task.id}`}
      payload={{ kind: 'task', task, sourceColumnId: columnId }}
      renderPreview={() => (
        <ProjectViewContext value={projectView}>
          <Card style={styles.card}>{content}</Card>
        </ProjectViewContext>
      )}
      isDragDisabled={!projectView.canEdit}
      onLongPress={openMenu}
    >
      <View ref={anchorRef} collapsable={false}>
        <Card
          testID="board-card"
          onPress={() => projectView.openTask(task.id)}
          accessibilityActions={[{ name: 'openMenu', label: t('board.cardMenu') }]}
          onAccessibilityAction={openMenu}
          style={[styles.card, isSelected && { borderColor: colors.accent }]}
        >
          {content}
        </Card>
      </View>
    </Draggable>
  );
});

const styles = StyleSheet.create({
  card: { gap: spacing.sm, padding: spacing.md - 1 },
});
