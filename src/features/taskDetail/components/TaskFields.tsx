import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { Project } from '../../../api/generated';
import { AppText } from '../../../components/AppText';
import { Button } from '../../../components/Button';
import type { LocalTask } from '../../../sync';
import { spacing } from '../../../theme';
import type { TaskProperty } from '../../tasks/services/taskProperties';
import { DescriptionLinks } from './DescriptionLinks';
import { FailedChangeNotice } from './FailedChangeNotice';
import { TaskAttachments } from './TaskAttachments';
import { TaskPropertyList } from './TaskPropertyList';
import { TaskTextField } from './TaskTextField';

export interface TaskFieldsProps {
  project: Project;
  task: LocalTask;
  properties: TaskProperty[];
}

export function TaskFields({ project, task, properties }: TaskFieldsProps): ReactNode {
  const { t } = useTranslation('tasks');
  const navigation = useNavigation();
  const isReadOnly = !project.permissions.canEditTasks;
  const { sourceConversationId: conversationId, sourceMessageId: messageId } = task;

  return (
    <View style={styles.fields}>
      <FailedChangeNotice taskId={task.id} />
      {project.archived && <AppText variant="secondary">{t('detail.archived')}</AppText>}
      <TaskTextField task={task} propertyId="title" isReadOnly={isReadOnly} />
      <TaskTextField task={task} propertyId="description" isReadOnly={isReadOnly} />
      <DescriptionLinks description={task.description} />
      <TaskPropertyList task={task} properties={properties} isReadOnly={isReadOnly} />
      {conversationId && messageId && (
        <Button
          variant="link"
          icon="chatbubble-outline"
          label={t('detail.sourceMessage')}
          onPress={() => navigation.navigate('Conversation', { conversationId, messageId })}
          style={styles.sourceLink}
        />
      )}
      <TaskAttachments task={task} isReadOnly={isReadOnly} />
    </View>
  );
}

const styles = StyleSheet.create({
  fields: { paddingHorizontal: spacing.lg, paddingTop: spacing.sm },
  sourceLink: { alignSelf: 'flex-start' },
});
