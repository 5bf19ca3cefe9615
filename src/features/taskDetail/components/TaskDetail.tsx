import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { PaneHeader } from '../../../components/PaneHeader';
import { useScopedTask } from '../../../sync';
import { useProjectQuery } from '../../projects/hooks/useProjectQuery';
import { TaskBody } from './TaskBody';
import { TaskHeaderActions } from './TaskHeaderActions';

interface TaskDetailProps {
  projectId: string;
  taskId: string;
  onClose: () => void;
}

/** A task as the content of a side pane. */
export function TaskDetail({ projectId, taskId, onClose }: TaskDetailProps): ReactNode {
  const { t } = useTranslation('tasks');
  const { data: project } = useProjectQuery(projectId);
  const task = useScopedTask(projectId, taskId).data?.task;
  return (
    <View style={styles.pane}>
      <PaneHeader
        title={project?.name ?? t('task')}
        titleVariant="label"
        actions={task && <TaskHeaderActions task={task} onDeleted={onClose} />}
        closeLabel={t('detail.close')}
        onClose={onClose}
      />
      <TaskBody projectId={projectId} taskId={taskId} onBack={onClose} />
    </View>
  );
}

const styles = StyleSheet.create({
  pane: { flex: 1 },
});
