import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import type { Project } from '../../../api/generated';
import { IconButton } from '../../../components/IconButton';
import { SegmentedControl } from '../../../components/SegmentedControl';
import { radius, spacing, useLayout, useTheme } from '../../../theme';
import { FilterControl } from './filter/FilterControl';

const WIDE_TOOLBAR_MIN_WIDTH = 600;

const VIEWS = [
  { value: 'kanban', icon: 'albums-outline' },
  { value: 'table', icon: 'grid-outline' },
  { value: 'list', icon: 'list-outline' },
  { value: 'people', icon: 'people-outline' },
] as const;

interface ViewToolbarProps {
  projectId: string;
  view: Project['defaultView'];
  width: number;
  onViewChange: (view: Project['defaultView']) => void;
  /** Undefined when the project is read-only, or the "+" button floats over the view. */
  onAddTask: (() => void) | undefined;
}

export function ViewToolbar({
  projectId,
  view,
  width,
  onViewChange,
  onAddTask,
}: ViewToolbarProps): ReactNode {
  const { t } = useTranslation('views');
  const { colors } = useTheme();
  const { isCompact, gutter } = useLayout();
  const { fontScale } = useWindowDimensions();
  const isWide = width >= WIDE_TOOLBAR_MIN_WIDTH * fontScale;

  return (
    <View
      style={[styles.toolbar, isCompact && styles.compactToolbar, { paddingHorizontal: gutter }]}
    >
      <SegmentedControl
        label={t('viewSwitch.label')}
        options={VIEWS.map(({ value, icon }) => ({
          value,
          label: t(`viewSwitch.${value}`),
          icon: isWide ? icon : undefined,
        }))}
        value={view}
        onChange={onViewChange}
        style={isWide ? styles.wideSwitch : styles.narrowSwitch}
      />
      {!isCompact && <FilterControl projectId={projectId} isLabelHidden={!isWide} />}
      {onAddTask && (
        <IconButton
          icon="add"
          size={26}
          color="onAccent"
          label={t('newTask.title')}
          onPress={onAddTask}
          style={[styles.addButton, { backgroundColor: colors.accent }]}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  toolbar: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm, paddingBottom: spacing.md },
  compactToolbar: { paddingTop: spacing.md },
  wideSwitch: { marginRight: 'auto' },
  narrowSwitch: { flexGrow: 1, flexShrink: 1 },
  addButton: { borderRadius: radius.full },
});
