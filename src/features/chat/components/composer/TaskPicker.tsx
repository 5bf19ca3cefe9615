import { orderBy } from 'es-toolkit';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { Conversation, TaskReferenceIds } from '../../../../api/generated';
import { EmptyView } from '../../../../components/EmptyView';
import { OptionList, type Option } from '../../../../components/OptionList';
import { Popover, type PopoverProps } from '../../../../components/Popover';
import { QueryView } from '../../../../components/QueryView';
import { SelectField } from '../../../../components/SelectField';
import { useTaskScope, type LocalTaskScope } from '../../../../sync';
import { spacing } from '../../../../theme';
import { useProjectSelection } from '../../hooks/useProjectSelection';
import { NoProjectsView } from '../NoProjectsView';

interface TaskPickerProps extends Pick<PopoverProps, 'anchorRef' | 'onClose'> {
  conversation: Conversation;
  onSelect: (reference: TaskReferenceIds) => void;
}

export function TaskPicker({
  conversation,
  anchorRef,
  onSelect,
  onClose,
}: TaskPickerProps): ReactNode {
  const { t } = useTranslation('chat');
  const { project, fieldProps } = useProjectSelection(conversation);

  function selectTask(reference: TaskReferenceIds) {
    onClose();
    onSelect(reference);
  }

  return (
    <Popover anchorRef={anchorRef} title={t('taskPicker.title')} width={360} onClose={onClose}>
      {project ? (
        <View style={styles.content}>
          <SelectField
            {...fieldProps}
            label={t('project.label')}
            isLabelHidden
            style={styles.field}
          />
          <TaskOptionList projectId={project.id} onSelect={selectTask} />
        </View>
      ) : (
        <NoProjectsView />
      )}
    </Popover>
  );
}

function TaskOptionList({
  projectId,
  onSelect,
}: { projectId: string } & Pick<TaskPickerProps, 'onSelect'>) {
  const { t } = useTranslation('chat');
  return (
    <QueryView query={useTaskScope(projectId)}>
      {(scope) =>
        scope.tasks.length === 0 ? (
          <EmptyView size="small" illustration="tasks" title={t('taskPicker.empty')} />
        ) : (
          <OptionList
            isSearchable
            options={buildTaskOptions(scope)}
            selectedValues={[]}
            onSelect={(taskId) => onSelect({ projectId, taskId })}
          />
        )
      }
    </QueryView>
  );
}

function buildTaskOptions({ tasks, statuses }: LocalTaskScope): Option[] {
  return orderBy(tasks, ['updatedAt'], ['desc']).map((task) => ({
    value: task.id,
    label: task.title,
    description: statuses.find(({ id }) => id === task.statusId)?.name,
    icon: task.completedAt ? 'checkmark-circle' : 'ellipse-outline',
  }));
}

const styles = StyleSheet.create({
  // A fixed height keeps the search field in place while the results change.
  content: { height: 460, flexShrink: 1 },
  field: { marginHorizontal: spacing.md, marginTop: spacing.md },
});
