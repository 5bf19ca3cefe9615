import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';

import type { SearchResultType } from '../../../api/generated';
import { Screen } from '../../../components/Screen';
import { SearchField } from '../../../components/SearchField';
import { useWorkspace } from '../../../contexts/WorkspaceContext';
import { sizes, spacing, useLayout } from '../../../theme';
import { SearchResults } from '../components/SearchResults';
import { TypeFilter } from '../components/TypeFilter';

export function SearchScreen(): ReactNode {
  const { t } = useTranslation('search');
  const { gutter, isCompact } = useLayout();
  const workspaceName = useWorkspace().name;
  const [query, setQuery] = useState('');
  const [type, setType] = useState<SearchResultType>();

  return (
    <Screen title={t('title')} maxWidth={sizes.listWidth}>
      <SearchField
        autoFocus
        label={t('fieldLabel', { workspaceName })}
        value={query}
        onChangeText={setQuery}
        containerStyle={{ marginHorizontal: gutter, marginTop: isCompact ? spacing.md : 0 }}
      />
      <TypeFilter value={type} onChange={setType} />
      <SearchResults
        query={query}
        type={type}
        onChangeType={setType}
        style={{ paddingHorizontal: gutter }}
      />
    </Screen>
  );
}
