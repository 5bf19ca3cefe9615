import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList, StyleSheet, View } from 'react-native';

import { spacing } from '../theme';
import { matchesSearchQuery } from '../utils/text';
import { AppText } from './AppText';
import { MenuRow, type MenuRowContent } from './MenuRow';
import { SearchField } from './SearchField';

const SEARCH_MIN_OPTION_COUNT = 9;

export interface Option<Value extends string = string> extends MenuRowContent {
  value: Value;
  /** Searched, but not displayed. */
  keywords?: string;
}

export interface OptionListProps<Value extends string> {
  options: readonly Option<Value>[];
  selectedValues: readonly Value[];
  /** Receives the pressed option's value, whether or not it was selected. */
  onSelect: (value: Value) => void;
  isMultiple?: boolean;
  /** By default, only a long list has a search field. */
  isSearchable?: boolean;
  /** Aligns the list with the content of a padded container, such as a dialog. */
  isFlush?: boolean;
}

export function OptionList<Value extends string>({
  options,
  selectedValues,
  onSelect,
  isMultiple = false,
  isSearchable,
  isFlush = false,
}: OptionListProps<Value>): ReactNode {
  const { t } = useTranslation();
  const [query, setQuery] = useState('');
  const matchingOptions = options.filter((option) =>
    matchesSearchQuery([option.label, option.description, option.keywords].join(' '), query),
  );

  return (
    <View style={[styles.container, isFlush && styles.flush]}>
      {(isSearchable ?? options.length >= SEARCH_MIN_OPTION_COUNT) && (
        <SearchField
          label={t('search')}
          value={query}
          onChangeText={setQuery}
          containerStyle={styles.search}
        />
      )}
      <FlatList
        data={matchingOptions}
        keyExtractor={(option) => option.value}
        keyboardShouldPersistTaps="handled"
        alwaysBounceVertical={false}
        style={styles.list}
        contentContainerStyle={styles.rows}
        ListEmptyComponent={
          <AppText color="textMuted" align="center" style={styles.empty}>
            {t('input.noMatches')}
          </AppText>
        }
        renderItem={({ item }) => {
          const isSelected = selectedValues.includes(item.value);
          return (
            <MenuRow
              item={item}
              role={isMultiple ? 'checkbox' : 'radio'}
              aria-checked={isSelected}
              isSelected={isSelected}
              onPress={() => onSelect(item.value)}
            />
          );
        }}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  container: { flexShrink: 1 },
  flush: { margin: -spacing.md },
  search: { marginHorizontal: spacing.md, marginTop: spacing.md },
  list: { flexGrow: 0, maxHeight: 400 },
  rows: { padding: spacing.sm },
  empty: { padding: spacing.lg },
});
