import { FlashList } from '@shopify/flash-list';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import type { SearchResultType } from '../../../api/generated';
import { Button } from '../../../components/Button';
import { EmptyView } from '../../../components/EmptyView';
import { LIST_OVERRIDES } from '../../../components/listOverrides';
import { SectionLabel } from '../../../components/SectionLabel';
import { useRefreshControl } from '../../../components/useRefreshControl';
import { spacing } from '../../../theme';
import { useAnnouncement } from '../../../utils/useAnnouncement';
import { RESULT_TYPES, type SearchMatch } from '../services/results';
import { MatchRow } from './MatchRow';

export interface SearchProps {
  query: string;
  terms: string[];
  type?: SearchResultType;
  onChangeType?: (type: SearchResultType | undefined) => void;
  onSelect: (match: SearchMatch) => void;
}

interface MatchListProps extends SearchProps {
  matches: SearchMatch[];
  truncatedTypes: SearchResultType[];
  footer?: ReactNode;
  onEndReached?: () => void;
  onRefresh?: () => unknown;
}

/** Lists the matches of `type`, or without it those of each type under a heading. */
export function MatchList({
  query,
  terms,
  type,
  matches,
  truncatedTypes,
  footer,
  onChangeType,
  onSelect,
  onEndReached,
  onRefresh,
}: MatchListProps): ReactNode {
  const { t } = useTranslation('search');
  const refreshControl = useRefreshControl(onRefresh);
  useAnnouncement(t('resultCount', { count: matches.length }));

  if (matches.length === 0) {
    return (
      <EmptyView
        illustration="search"
        size="small"
        title={t('empty.title', { query })}
        hint={t('empty.hint')}
        action={
          type &&
          onChangeType && { label: t('empty.clearFilter'), onPress: () => onChangeType(undefined) }
        }
      />
    );
  }

  function renderHeading(headingType: SearchResultType) {
    const label = t(`types.${headingType}`);
    return (
      <SectionLabel
        label={label}
        action={
          truncatedTypes.includes(headingType) && (
            <Button
              variant="link"
              label={t('seeAll')}
              aria-label={t('seeAllLabel', { type: label })}
              onPress={() => onChangeType?.(headingType)}
            />
          )
        }
      />
    );
  }

  return (
    <FlashList
      // A new query starts at the top.
      key={query}
      data={type ? matches : insertHeadings(matches)}
      overrideProps={LIST_OVERRIDES}
      keyExtractor={(row) => (typeof row === 'string' ? row : row.type + row.id)}
      getItemType={(row) => (typeof row === 'string' ? 'heading' : row.type)}
      renderItem={({ item: row }) =>
        typeof row === 'string' ? (
          renderHeading(row)
        ) : (
          <MatchRow match={row} terms={terms} onSelect={onSelect} />
        )
      }
      ListFooterComponent={<>{footer}</>}
      maintainVisibleContentPosition={{ disabled: true }}
      keyboardDismissMode="on-drag"
      keyboardShouldPersistTaps="handled"
      refreshControl={refreshControl}
      onEndReached={onEndReached}
      contentContainerStyle={styles.content}
    />
  );
}

function insertHeadings(matches: SearchMatch[]): (SearchResultType | SearchMatch)[] {
  return RESULT_TYPES.flatMap((type) => {
    const group = matches.filter((match) => match.type === type);
    return group.length > 0 ? [type, ...group] : [];
  });
}

const styles = StyleSheet.create({
  content: { paddingBottom: spacing.lg },
});
