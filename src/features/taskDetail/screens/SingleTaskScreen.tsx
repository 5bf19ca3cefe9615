import { type StaticScreenProps, useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Screen } from '../../../components/Screen';
import { SurfaceContext } from '../../../components/SurfaceContext';
import { useScopedTask } from '../../../sync';
import { radius, spacing, useLayout, useTheme } from '../../../theme';
import { useProjectQuery } from '../../projects/hooks/useProjectQuery';
import { TaskBody } from '../components/TaskBody';
import { TaskHeaderActions } from '../components/TaskHeaderActions';

export function SingleTaskScreen({
  route,
}: StaticScreenProps<{ projectId: string; taskId: string }>): ReactNode {
  const { projectId, taskId } = route.params;
  const { t } = useTranslation('tasks');
  const { colors } = useTheme();
  const { isCompact, gutter } = useLayout();
  const navigation = useNavigation();
  const { data: project } = useProjectQuery(projectId);
  const task = useScopedTask(projectId, taskId).data?.task;
  const cardStyle = [
    styles.card,
    { marginHorizontal: gutter, backgroundColor: colors.surface, borderColor: colors.divider },
  ];

  return (
    <Screen
      title={project?.name ?? t('task')}
      actions={task && <TaskHeaderActions task={task} onDeleted={() => navigation.goBack()} />}
    >
      <View style={[styles.fill, !isCompact && cardStyle]}>
        <SurfaceContext value={isCompact ? 'background' : 'surface'}>
          <TaskBody projectId={projectId} taskId={taskId} isSideBySide={!isCompact} />
        </SurfaceContext>
      </View>
    </Screen>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  card: { marginBottom: spacing.xl, borderRadius: radius.card, borderWidth: 1, overflow: 'hidden' },
});
