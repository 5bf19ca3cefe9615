import { useNavigation } from '@react-navigation/native';
import { range } from 'es-toolkit';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';

import type { Project } from '../../../api/generated';
import { usePreloadedTasks } from '../../../sync';
import { spacing, useLayout } from '../../../theme';
import { ProjectListItem } from '../../projects/components/ProjectListItem';
import { SectionHeading } from './SectionHeading';

const RECENT_PROJECT_COUNT = 3;
/** Narrower than a phone, so that the next card shows at the edge. */
const CAROUSEL_ITEM_WIDTH = 272;

interface RecentProjectsProps {
  projects: Project[];
}

export function RecentProjects({ projects }: RecentProjectsProps): ReactNode {
  const { t } = useTranslation('home');
  const navigation = useNavigation();
  const { isCompact } = useLayout();
  const recentProjects = projects.slice(0, RECENT_PROJECT_COUNT);

  return (
    <View style={styles.section}>
      <SectionHeading
        title={t('recentProjects')}
        onSeeAll={() => navigation.navigate('Projects')}
      />
      {isCompact && projects.length > 1 ? (
        <ProjectCarousel projects={recentProjects} />
      ) : (
        <ProjectColumns
          projects={recentProjects}
          columnCount={isCompact ? 1 : RECENT_PROJECT_COUNT}
        />
      )}
    </View>
  );
}

function ProjectColumns({
  projects,
  columnCount,
}: RecentProjectsProps & { columnCount: number }): ReactNode {
  return (
    <View style={styles.columns}>
      {range(columnCount).map((index) => (
        <View key={index} style={styles.column}>
          {projects[index] && <RecentProject project={projects[index]} />}
        </View>
      ))}
    </View>
  );
}

function ProjectCarousel({ projects }: RecentProjectsProps): ReactNode {
  const { gutter } = useLayout();
  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      snapToInterval={CAROUSEL_ITEM_WIDTH + spacing.md}
      decelerationRate="fast"
      style={{ marginHorizontal: -gutter }}
      contentContainerStyle={[styles.carousel, { paddingHorizontal: gutter }]}
    >
      {projects.map((project) => (
        <View key={project.id} style={styles.carouselItem}>
          <RecentProject project={project} />
        </View>
      ))}
    </ScrollView>
  );
}

function RecentProject({ project }: { project: Project }): ReactNode {
  usePreloadedTasks(project.id);
  return <ProjectListItem project={project} />;
}

const styles = StyleSheet.create({
  section: { gap: spacing.xs, marginTop: -spacing.xs },
  columns: { flexDirection: 'row', gap: spacing.lg },
  column: { flex: 1 },
  carousel: { gap: spacing.md },
  carouselItem: { width: CAROUSEL_ITEM_WIDTH },
});
