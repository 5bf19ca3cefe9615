import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import type { Project } from '../../../api/generated';
import { sizes, spacing, useLayout } from '../../../theme';
import { Greeting } from './Greeting';
import { MyTasksCard } from './MyTasksCard';
import { RecentProjects } from './RecentProjects';
import { UnreadCard } from './UnreadCard';

interface DashboardProps {
  projects: Project[];
  onCreateTask: () => void;
}

export function Dashboard({ projects, onCreateTask }: DashboardProps): ReactNode {
  const { isExpanded } = useLayout();
  return (
    <View style={styles.dashboard}>
      <Greeting />
      <RecentProjects projects={projects} />
      <View style={[styles.cards, isExpanded && styles.columns]}>
        <View style={isExpanded && styles.doubleColumn}>
          <MyTasksCard onCreateTask={onCreateTask} />
        </View>
        <View style={isExpanded && styles.singleColumn}>
          <UnreadCard />
        </View>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  dashboard: { gap: spacing.lg, paddingBottom: sizes.floatingButtonClearance - spacing.lg },
  cards: { gap: spacing.lg },
  columns: { flexDirection: 'row' },
  // Spans two project columns and the gap between them.
  doubleColumn: { flexGrow: 2, flexBasis: spacing.lg },
  singleColumn: { flex: 1 },
});
