import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, type StyleProp, StyleSheet, View, type ViewStyle } from 'react-native';

import { SearchQuerySchema } from '../../../api/generated/schemas.gen';
import { EmptyView } from '../../../components/EmptyView';
import { InlineError } from '../../../components/InlineError';
import { useOpenLink } from '../../../contexts/LinkContext';
import { useWorkspace } from '../../../contexts/WorkspaceContext';
import { useIsOnline } from '../../../sync';
import { spacing } from '../../../theme';
import type { WorkspaceLinkTarget } from '../../../utils/links';
import { countCodePoints } from '../../../utils/text';
import { useDebouncedValue } from '../hooks/useDebouncedValue';
import { parseTerms } from '../services/matching';
import { getLinkTarget, type SearchMatch } from '../services/results';
import { CacheResults } from './CacheResults';
import type { SearchProps } from './MatchList';
import { ServerResults } from './ServerResults';

const DEBOUNCE_DELAY_MS = 200;
const MAX_QUERY_LENGTH = SearchQuerySchema.properties.query.maxLength;

interface SearchResultsProps extends Pick<SearchProps, 'query' | 'type' | 'onChangeType'> {
  /** Replaces the default action, which opens `target`. */
  onSelect?: (result: { target: WorkspaceLinkTarget }) => void;
  style?: StyleProp<ViewStyle>;
}

/** Searches the server as `query` is typed, or the device's cache while offline. */
export function SearchResults({
  query: typedQuery,
  type,
  onChangeType,
  onSelect,
  style,
}: SearchResultsProps): ReactNode {
  const { t } = useTranslation('search');
  const navigation = useNavigation();
  const openLink = useOpenLink();
  const workspaceId = useWorkspace().id;
  const Results = useIsOnline() ? ServerResults : CacheResults;
  const query = useDebouncedValue(typedQuery.trim(), DEBOUNCE_DELAY_MS);
  const terms = parseTerms(query);

  function selectMatch(match: SearchMatch) {
    const target = getLinkTarget(match, workspaceId);
    Keyboard.dismiss();
    if (onSelect) onSelect({ target });
    else if (match.type === 'member') navigation.navigate('Members', { searchQuery: match.title });
    else openLink(target);
  }

  if (terms.length === 0) {
    return (
      <EmptyView
        illustration="search"
        size="small"
        title={t('prompt.title')}
        hint={t('prompt.hint')}
      />
    );
  }
  return (
    <View style={[styles.container, style]}>
      {countCodePoints(query) > MAX_QUERY_LENGTH ? (
        <InlineError message={t('queryTooLong', { maxLength: MAX_QUERY_LENGTH })} />
      ) : (
        <Results
          key={type}
          query={query}
          terms={terms}
          type={type}
          onChangeType={onChangeType}
          onSelect={selectMatch}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  container: { flex: 1, paddingHorizontal: spacing.md },
});
