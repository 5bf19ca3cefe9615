import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import type { Project } from '../../../api/generated';
import { sizes, spacing } from '../../../theme';
import { Greeting } from './Greeting';
import { MyTasksCard } from './MyTasksCard';
import { RecentProjects } from './RecentProjects';

export function Dashboard({ projects }: { projects: Project[] }): ReactNode {
  return (
    <View style={styles.dashboard}>
      <Greeting />
      <RecentProjects projects={projects} />
      <MyTasksCard />
    </View>
  );
}

const styles = StyleSheet.create({
  dashboard: { gap: spacing.lg, paddingBottom: sizes.floatingButtonClearance - spacing.lg },
});
