import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '../../../../components/AppText';
import { IconButton } from '../../../../components/IconButton';
import { radius, spacing, useTheme } from '../../../../theme';
import type { TaskColumn } from '../../services/boardColumns';
import { AssigneeAvatar } from './AssigneeAvatar';

const AVATAR_SIZE = 36;

interface BoardColumnHeaderProps {
  column: TaskColumn;
  /** Undefined when the project is read-only. */
  onAdd: (() => void) | undefined;
}

export function BoardColumnHeader({ column, onAdd }: BoardColumnHeaderProps): ReactNode {
  const { t } = useTranslation('views');
  const { tones } = useTheme();
  const name = (
    <AppText role="heading" variant="bodyStrong" numberOfLines={1} style={styles.shrinkable}>
      {column.name}
    </AppText>
  );

  return (
    <View style={styles.header}>
      {column.kind === 'status' ? (
        <>
          <View style={[styles.dot, { backgroundColor: tones[column.status.color].hue }]} />
          {name}
          <AppText color="textMuted">{t('number', { value: column.tasks.length })}</AppText>
        </>
      ) : (
        <>
          <AssigneeAvatar columnId={column.id} size={AVATAR_SIZE} />
          <View style={[styles.shrinkable, styles.assigneeTexts]}>
            {name}
            <AppText variant="secondary" numberOfLines={1}>
              {t('board.openCount', {
                count: column.tasks.filter((task) => task.completedAt === null).length,
              })}
            </AppText>
          </View>
        </>
      )}
      {onAdd && (
        <IconButton
          icon="add"
          color="textMuted"
          label={t('addTaskTo', { name: column.name })}
          onPress={onAdd}
          style={styles.addButton}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    minHeight: 52,
    paddingLeft: spacing.xs,
  },
  dot: { width: 10, height: 10, borderRadius: radius.full },
  shrinkable: { flexShrink: 1 },
  assigneeTexts: { paddingVertical: spacing.lg, paddingLeft: 2 },
  addButton: { marginLeft: 'auto', marginRight: -6 },
});
