import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';

import { QueryView } from '../../../../components/QueryView';
import { SplitLayout } from '../../../../components/SplitLayout';
import type { LocalPage } from '../../../../sync';
import { useLayout } from '../../../../theme';
import { usePageVersions } from '../../hooks/usePageVersions';
import { VersionList } from './VersionList';
import { VersionPreview } from './VersionPreview';
import { PageSkeleton } from '../PageSkeleton';

interface VersionBrowserProps {
  page: LocalPage;
  selectedVersion: number | null;
  onSelect: (version: number) => void;
}

/** The versions beside a preview. When compact, a selected version replaces the list. */
export function VersionBrowser({
  page,
  selectedVersion,
  onSelect,
}: VersionBrowserProps): ReactNode {
  const navigation = useNavigation();
  const { isCompact } = useLayout();
  const query = usePageVersions(page);
  const version = selectedVersion ?? page.serverVersion ?? page.version;

  const preview = (
    <VersionPreview page={page} version={version} onRestored={() => navigation.goBack()} />
  );
  if (isCompact && selectedVersion !== null) return preview;

  return (
    <QueryView query={query} skeleton={<PageSkeleton hasSidebar />}>
      {(versions) => (
        <SplitLayout
          list={
            <VersionList
              versions={versions}
              selectedVersion={isCompact ? null : version}
              onSelect={onSelect}
              onEndReached={() =>
                query.hasNextPage && query.fetchNextPage({ cancelRefetch: false })
              }
              onRefresh={query.refetch}
            />
          }
          detail={preview}
        />
      )}
    </QueryView>
  );
}
