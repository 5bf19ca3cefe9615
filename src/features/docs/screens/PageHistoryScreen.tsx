import { useNavigation, type StaticScreenProps } from '@react-navigation/native';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { PaneHeader } from '../../../components/PaneHeader';
import { QueryView } from '../../../components/QueryView';
import { Screen } from '../../../components/Screen';
import { usePageContent } from '../../../sync';
import { useLayout } from '../../../theme';
import { useBackHandler } from '../../../utils/useBackHandler';
import { VersionBrowser } from '../components/history/VersionBrowser';
import type { PageParams } from '../services/pageTree';

export function PageHistoryScreen({ route: { params } }: StaticScreenProps<PageParams>): ReactNode {
  const { t } = useTranslation('docs');
  const navigation = useNavigation();
  const { isCompact } = useLayout();
  const query = usePageContent(params.spaceId, params.pageId);
  const [selectedVersion, setSelectedVersion] = useState<number | null>(null);

  const isListHidden = isCompact && selectedVersion !== null;
  const goBack = () => (isListHidden ? setSelectedVersion(null) : navigation.goBack());
  useBackHandler(isListHidden, goBack);

  return (
    <Screen
      header={
        <PaneHeader title={t('history.title')} subtitle={query.data?.title} onBack={goBack} />
      }
    >
      <QueryView query={query}>
        {(page) => (
          <VersionBrowser
            page={page}
            selectedVersion={selectedVersion}
            onSelect={setSelectedVersion}
          />
        )}
      </QueryView>
    </Screen>
  );
}
