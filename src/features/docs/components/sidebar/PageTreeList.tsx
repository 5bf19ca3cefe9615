import { FlashList } from '@shopify/flash-list';
import { useState, type ReactElement, type ReactNode, type RefObject } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, type View } from 'react-native';

import { LIST_OVERRIDES } from '../../../../components/listOverrides';
import { Skeleton } from '../../../../components/Skeleton';
import { useRefreshControl } from '../../../../components/useRefreshControl';
import { useRefreshList, type LocalPage } from '../../../../sync';
import { spacing } from '../../../../theme';
import { useExpandedPages } from '../../hooks/useExpandedPages';
import { usePageNavigation } from '../../hooks/usePageNavigation';
import type { SpaceTreeResult } from '../../hooks/useSpaceTrees';
import type { PageTreeEntry } from '../../services/pageTree';
import { PageMenu } from '../page/PageMenu';
import { ActionRow } from './ActionRow';
import { DraftList } from './DraftList';
import { PageRow } from './PageRow';
import { SpaceRow } from './SpaceRow';

type Row = { key: string } & (
  | { type: 'space' | 'placeholder'; result: SpaceTreeResult }
  | { type: 'page'; entry: PageTreeEntry<LocalPage> }
);

interface MenuTarget {
  pageId: string;
  anchorRef: RefObject<View | null>;
  isVisible: boolean;
}

export interface PageTreeListProps {
  spaceTrees: SpaceTreeResult[];
  selectedPageId: string | null;
  footer: ReactElement;
  /** Called when the user deletes the selected page, one of its ancestors or its space. */
  onSelectionDeleted: () => void;
}

function buildRows(result: SpaceTreeResult, expandedIds: ReadonlySet<string>): Row[] {
  const { space, tree } = result;
  const spaceRow: Row = { key: space.id, type: 'space', result };
  const entries = tree?.listDescendants(null, (page) => expandedIds.has(page.id)) ?? [];
  if (entries.length === 0) {
    return [spaceRow, { key: `${space.id}/placeholder`, type: 'placeholder', result }];
  }
  return [spaceRow, ...entries.map((entry): Row => ({ key: entry.page.id, type: 'page', entry }))];
}

export function PageTreeList({
  spaceTrees,
  selectedPageId,
  footer,
  onSelectionDeleted,
}: PageTreeListProps): ReactNode {
  const refreshList = useRefreshList();
  const refreshControl = useRefreshControl(() =>
    Promise.all([refreshList('docSpaces'), ...spaceTrees.map(({ refetch }) => refetch())]),
  );
  const selectedPathIds = spaceTrees
    .flatMap(({ tree }) => tree?.getPath(selectedPageId) ?? [])
    .map(({ id }) => id);
  const { expandedIds, toggleExpanded } = useExpandedPages(selectedPathIds.slice(0, -1));

  // The list recycles its rows, so their menu and its dialogs live here.
  const [menuTarget, setMenuTarget] = useState<MenuTarget | null>(null);
  const openMenu = (page: LocalPage, anchorRef: MenuTarget['anchorRef']) =>
    setMenuTarget({ pageId: page.id, anchorRef, isVisible: true });

  function renderMenu({ pageId, anchorRef, isVisible }: MenuTarget) {
    const { space, tree } = spaceTrees.find((result) => result.tree?.getPage(pageId)) ?? {};
    const page = tree?.getPage(pageId);
    if (!space || !tree || !page) return null;
    return (
      <PageMenu
        space={space}
        tree={tree}
        page={page}
        anchorRef={anchorRef}
        isVisible={isVisible}
        onClose={() => setMenuTarget({ pageId, anchorRef, isVisible: false })}
        openPageId={selectedPageId}
        onOpenPageDeleted={onSelectionDeleted}
      />
    );
  }

  function renderRow(row: Row) {
    switch (row.type) {
      case 'space':
        return (
          <SpaceRow
            key={row.key}
            space={row.result.space}
            pageCount={row.result.tree?.size}
            onDeleted={() => row.result.tree?.getPage(selectedPageId) && onSelectionDeleted()}
          />
        );
      case 'placeholder':
        return <PagesPlaceholder {...row.result} />;
      case 'page':
        return (
          <PageRow
            {...row.entry}
            isExpanded={expandedIds.has(row.key)}
            isSelected={row.key === selectedPageId}
            onToggle={toggleExpanded}
            onLongPress={openMenu}
          />
        );
    }
  }

  return (
    <>
      <FlashList
        data={spaceTrees.flatMap((result) => buildRows(result, expandedIds))}
        overrideProps={LIST_OVERRIDES}
        keyExtractor={(row) => row.key}
        getItemType={(row) => row.type}
        renderItem={({ item }) => renderRow(item)}
        // The default would scroll to follow a row that is moved down.
        maintainVisibleContentPosition={{ disabled: true }}
        refreshControl={refreshControl}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={styles.rows}
        ListHeaderComponent={DraftList}
        ListFooterComponent={footer}
      />
      {menuTarget && renderMenu(menuTarget)}
    </>
  );
}

function PagesPlaceholder({ space, tree, error, refetch }: SpaceTreeResult) {
  const { t } = useTranslation('docs');
  const { openNewPageEditor } = usePageNavigation();
  if (tree) {
    return (
      <ActionRow
        icon="add"
        label={t('space.addFirstPage')}
        onPress={() => openNewPageEditor(space.id)}
      />
    );
  }
  if (error) {
    return (
      <ActionRow
        icon="refresh"
        color="danger"
        label={t('space.loadFailed')}
        onPress={() => refetch()}
      />
    );
  }
  return <Skeleton count={1} />;
}

const styles = StyleSheet.create({
  rows: { paddingHorizontal: spacing.sm, paddingBottom: spacing.xxl },
});
