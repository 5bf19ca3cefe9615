import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';

import { Button } from '../../../components/Button';
import { OptionPicker } from '../../../components/OptionPicker';
import { SearchField } from '../../../components/SearchField';
import { usePopover } from '../../../components/usePopover';
import { spacing } from '../../../theme';
import { PROJECT_FILTERS, type ProjectFilter } from '../services/filterProjects';

interface ProjectListToolbarProps {
  searchQuery: string;
  filter: ProjectFilter;
  onSearchQueryChange: (searchQuery: string) => void;
  onFilterChange: (filter: ProjectFilter) => void;
  style?: StyleProp<ViewStyle>;
}

export function ProjectListToolbar({
  searchQuery,
  filter,
  onSearchQueryChange,
  onFilterChange,
  style,
}: ProjectListToolbarProps): ReactNode {
  const { t } = useTranslation('projects');
  const { anchorRef, isVisible, open, close } = usePopover();

  return (
    <View style={[styles.toolbar, style]}>
      <SearchField
        label={t('list.search')}
        value={searchQuery}
        onChangeText={onSearchQueryChange}
        containerStyle={styles.searchField}
      />
      <Button
        ref={anchorRef}
        variant="secondary"
        icon="filter"
        label={t(`list.filters.${filter}.label`)}
        onPress={open}
      />
      <OptionPicker
        isVisible={isVisible}
        anchorRef={anchorRef}
        title={t('list.filterTitle')}
        options={PROJECT_FILTERS.map((value) => ({
          value,
          label: t(`list.filters.${value}.label`),
        }))}
        selectedValues={[filter]}
        onSelect={onFilterChange}
        onClose={close}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  toolbar: { flexDirection: 'row', gap: spacing.sm },
  searchField: { flex: 1 },
});
