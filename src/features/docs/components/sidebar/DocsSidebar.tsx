import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '../../../../components/AppText';
import { SearchField } from '../../../../components/SearchField';
import { spacing } from '../../../../theme';
import { useBackHandler } from '../../../../utils/useBackHandler';
import { SearchResults } from '../../../search/components/SearchResults';
import { usePageNavigation } from '../../hooks/usePageNavigation';
import { ActionRow } from './ActionRow';
import { PageTreeList, type PageTreeListProps } from './PageTreeList';

interface DocsSidebarProps extends Omit<PageTreeListProps, 'footer'> {
  /** Displayed below the tree. */
  emptyView?: ReactNode;
  onCreateSpace: () => void;
}

export function DocsSidebar({
  emptyView,
  onCreateSpace,
  ...treeProps
}: DocsSidebarProps): ReactNode {
  const { t } = useTranslation('docs');
  const { openPage } = usePageNavigation();
  const [query, setQuery] = useState('');
  const isSearching = query.trim() !== '';
  useBackHandler(isSearching, () => setQuery(''));

  return (
    <>
      <View style={styles.header}>
        <AppText role="heading" variant="title" style={styles.title}>
          {t('title')}
        </AppText>
        <SearchField label={t('searchDocs')} value={query} onChangeText={setQuery} />
      </View>
      {isSearching ? (
        <SearchResults
          query={query}
          type="page"
          onSelect={({ target }) => {
            if (target.type === 'page') openPage(target.spaceId, target.pageId);
          }}
        />
      ) : (
        <PageTreeList
          {...treeProps}
          footer={
            <>
              <ActionRow
                icon="add-circle-outline"
                label={t('space.new')}
                onPress={onCreateSpace}
                style={styles.footer}
              />
              {emptyView}
            </>
          }
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  header: { gap: spacing.lg, padding: spacing.lg, paddingBottom: spacing.sm },
  title: { marginLeft: spacing.xs },
  footer: { marginTop: spacing.sm },
});
