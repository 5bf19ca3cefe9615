import { CommonActions, useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import type { DocSpace } from '../../../api/generated';
import { EmptyView } from '../../../components/EmptyView';
import { QueryView } from '../../../components/QueryView';
import { SplitLayout } from '../../../components/SplitLayout';
import { useLayout } from '../../../theme';
import { usePageNavigation } from '../hooks/usePageNavigation';
import { useSpaceTrees, type SpaceTreeResult } from '../hooks/useSpaceTrees';
import type { PageParams } from '../services/pageTree';
import { PageBody } from './page/PageBody';
import { PageToolbar } from './page/PageToolbar';
import { DocsSidebar } from './sidebar/DocsSidebar';

interface DocsBrowserProps {
  spaces: DocSpace[];
  /** Defaults to the first page of the tree. */
  requestedPage: PageParams | undefined;
  onCreateSpace: () => void;
}

function findFirstPage(spaceTrees: SpaceTreeResult[]): PageParams | undefined {
  const [page] = spaceTrees.flatMap(({ tree }) => tree?.getChildren(null)[0] ?? []);
  return page && { spaceId: page.spaceId, pageId: page.id };
}

/** The tree of all spaces, beside the selected page when the window is wide enough. */
export function DocsBrowser({ spaces, requestedPage, onCreateSpace }: DocsBrowserProps): ReactNode {
  const navigation = useNavigation();
  const { isCompact } = useLayout();
  const spaceTrees = useSpaceTrees(spaces);
  const [firstSpaceTree] = spaceTrees;
  const selectedPage = requestedPage ?? (isCompact ? undefined : findFirstPage(spaceTrees));
  const hasNoPages = spaceTrees.every(({ tree }) => tree?.size === 0);
  const noPagesView = firstSpaceTree && <NoPagesView {...firstSpaceTree} />;
  const clearSelection = () => navigation.dispatch(CommonActions.setParams({ pageId: undefined }));

  return (
    <SplitLayout
      list={
        <DocsSidebar
          spaceTrees={spaceTrees}
          selectedPageId={selectedPage?.pageId ?? null}
          emptyView={isCompact && hasNoPages && noPagesView}
          onSelectionDeleted={clearSelection}
          onCreateSpace={onCreateSpace}
        />
      }
      detail={
        selectedPage ? (
          <>
            <PageToolbar {...selectedPage} onDeleted={clearSelection} />
            <PageBody {...selectedPage} onLeave={clearSelection} />
          </>
        ) : (
          noPagesView
        )
      }
    />
  );
}

function NoPagesView({ space, tree, error, refetch }: SpaceTreeResult) {
  const { t } = useTranslation('docs');
  const { openNewPageEditor } = usePageNavigation();
  return (
    <QueryView query={{ data: tree, error, refetch }}>
      {() => (
        <EmptyView
          illustration="docs"
          title={t('empty.noPagesTitle')}
          hint={t('empty.noPagesHint')}
          action={{ label: t('empty.createPage'), onPress: () => openNewPageEditor(space.id) }}
        />
      )}
    </QueryView>
  );
}
