import { FlashList } from '@shopify/flash-list';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import type { Project } from '../../../api/generated';
import { useRefreshControl } from '../../../components/useRefreshControl';
import { sizes, useLayout } from '../../../theme';
import { ProjectListItem } from './ProjectListItem';

const CARD_GAP = 14;

interface ProjectGridProps {
  projects: readonly Project[];
  onRefresh: () => unknown;
}

export function ProjectGrid({ projects, onRefresh }: ProjectGridProps): ReactNode {
  const { gridColumnCount, gutter } = useLayout();
  const refreshControl = useRefreshControl(onRefresh);

  return (
    <FlashList
      data={projects}
      numColumns={gridColumnCount}
      keyExtractor={(project) => project.id}
      renderItem={({ item }) => (
        <View style={styles.cell}>
          <ProjectListItem project={item} />
        </View>
      )}
      // The default would scroll a project that moves to the top of the list out of view.
      maintainVisibleContentPosition={{ disabled: true }}
      keyboardShouldPersistTaps="handled"
      refreshControl={refreshControl}
      contentContainerStyle={{
        paddingHorizontal: gutter - CARD_GAP / 2,
        paddingBottom: sizes.floatingButtonClearance,
      }}
    />
  );
}

const styles = StyleSheet.create({
  cell: { flex: 1, paddingHorizontal: CARD_GAP / 2, paddingBottom: CARD_GAP },
});
