import { useNavigation } from '@react-navigation/native';
import { memo, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { Project } from '../../../api/generated';
import { AppText } from '../../../components/AppText';
import { Card } from '../../../components/Card';
import { Icon } from '../../../components/Icon';
import { LockIcon } from '../../../components/LockIcon';
import { ProgressBar } from '../../../components/ProgressBar';
import { spacing } from '../../../theme';
import { MemberAvatarStack } from '../../members/components/MemberAvatarStack';

export const ProjectListItem = memo(function ProjectListItem({
  project,
}: {
  project: Project;
}): ReactNode {
  const { t } = useTranslation('projects');
  const navigation = useNavigation();
  const { archived, completedTaskCount, taskCount } = project;
  const progressText =
    taskCount === 0 ? t('list.noTasks') : t('list.progress', { completedTaskCount, taskCount });

  return (
    <Card
      onPress={() => navigation.navigate('Project', { projectId: project.id })}
      style={styles.card}
    >
      <View style={styles.summary}>
        <View style={styles.row}>
          <AppText
            variant="section"
            color={archived ? 'textBody' : 'accentText'}
            numberOfLines={1}
            style={styles.name}
          >
            {project.name}
          </AppText>
          {project.isPrivate && <LockIcon />}
        </View>
        <AppText
          variant="callout"
          color={project.description ? 'textBody' : 'textMuted'}
          numberOfLines={1}
        >
          {project.description || t('list.noDescription')}
        </AppText>
      </View>
      <ProgressBar
        fraction={taskCount === 0 ? 0 : completedTaskCount / taskCount}
        label={progressText}
        color={archived ? 'textMuted' : 'success'}
      />
      <View style={styles.row}>
        <Icon name={archived ? 'archive-outline' : 'checkmark-done'} size={14} color="textMuted" />
        <AppText variant="secondary" style={styles.progressText}>
          {progressText}
        </AppText>
        <MemberAvatarStack userIds={project.memberIds} />
      </View>
    </Card>
  );
});

const styles = StyleSheet.create({
  card: { flexGrow: 1, gap: spacing.sm, paddingVertical: spacing.md },
  summary: { marginBottom: spacing.sm },
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.xs + 2 },
  name: { flexShrink: 1 },
  progressText: { flex: 1 },
});
