import { useNavigation } from '@react-navigation/native';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { Project, Task } from '../../../api/generated';
import { DropTarget } from '../../../components/drag';
import { IconButton } from '../../../components/IconButton';
import { PaneHeader } from '../../../components/PaneHeader';
import { QueryView } from '../../../components/QueryView';
import { useTheme } from '../../../theme';
import { useBackHandler } from '../../../utils/useBackHandler';
import { useAssignableMembers } from '../../projects/hooks/useAssignableMembers';
import { useProjectQuery } from '../../projects/hooks/useProjectQuery';
import { useMessageActions } from '../hooks/useMessageActions';
import { ConversationView } from './ConversationView';
import { ThreadView } from './ThreadView';

interface ProjectChatPaneProps {
  projectId: string;
  onClose: () => void;
}

/** The project's chat beside its board. A card that is dropped on it is shared as a message. */
export function ProjectChatPane({ projectId, onClose }: ProjectChatPaneProps): ReactNode {
  return (
    <QueryView query={useProjectQuery(projectId)} onBack={onClose}>
      {(project) => <ProjectChat key={project.id} project={project} onClose={onClose} />}
    </QueryView>
  );
}

function ProjectChat({ project, onClose }: { project: Project; onClose: () => void }) {
  const { t } = useTranslation('chat');
  const { colors } = useTheme();
  const navigation = useNavigation();
  const { conversationId } = project;
  const members = useAssignableMembers(project.id);
  const { sendMessage } = useMessageActions(conversationId);
  const [parentId, setParentId] = useState<string | null>(null);
  const isThreadOpen = parentId !== null;
  const closeThread = () => setParentId(null);
  useBackHandler(isThreadOpen, closeThread);

  function shareTask(task: Task) {
    const taskReferences = [{ projectId: task.projectId, taskId: task.id }];
    sendMessage(parentId, { text: '', files: [], taskReferences });
  }

  const closeProps = { onClose, closeLabel: t('projectPane.close') };
  return (
    <DropTarget
      accepts="task"
      label={t('projectPane.dropLabel')}
      onDrop={({ task }) => shareTask(task)}
      style={styles.fill}
    >
      {/* The conversation stays mounted under a thread, so that it keeps its scroll position. */}
      <View aria-hidden={isThreadOpen} style={styles.fill}>
        <PaneHeader
          title={t('projectPane.title', { name: project.name })}
          subtitle={t('memberCount', { count: members.length })}
          actions={
            <IconButton
              icon="information-circle-outline"
              label={t('projectPane.details')}
              onPress={() => navigation.navigate('ConversationDetails', { conversationId })}
            />
          }
          {...closeProps}
        />
        <ConversationView
          conversationId={conversationId}
          isCovered={isThreadOpen}
          onOpenThread={setParentId}
        />
      </View>
      {isThreadOpen && (
        <View style={[StyleSheet.absoluteFill, { backgroundColor: colors.surface }]}>
          <PaneHeader title={t('thread.title')} onBack={closeThread} {...closeProps} />
          <ThreadView conversationId={conversationId} parentId={parentId} />
        </View>
      )}
    </DropTarget>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
});
