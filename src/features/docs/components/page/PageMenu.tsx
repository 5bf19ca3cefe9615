import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Menu, type MenuProps } from '../../../../components/Menu';
import { buildMoveItems } from '../../../../components/reorder/buildMoveItems';
import { useClipboard } from '../../../../contexts/useClipboard';
import type { LocalPage } from '../../../../sync';
import { useDeletePage } from '../../hooks/useDeletePage';
import { useMovePage } from '../../hooks/useMovePage';
import { usePageNavigation } from '../../hooks/usePageNavigation';
import type { SpaceTree } from '../../hooks/useSpaceTree';
import { MovePageDialog } from './MovePageDialog';
import { RenamePageDialog } from './RenamePageDialog';

interface PageMenuProps extends SpaceTree, Pick<MenuProps, 'anchorRef' | 'isVisible' | 'onClose'> {
  page: LocalPage;
  openPageId: string | null;
  /** Called when the user deletes the open page or one of its ancestors. */
  onOpenPageDeleted: () => void;
}

/** Stays mounted while hidden, because it owns the dialogs that its items open. */
export function PageMenu({
  space,
  tree,
  page,
  openPageId,
  onOpenPageDeleted,
  ...menuProps
}: PageMenuProps): ReactNode {
  const { t } = useTranslation('docs');
  const { copyLink } = useClipboard();
  const { openNewPageEditor } = usePageNavigation();
  const [dialog, setDialog] = useState<'rename' | 'move' | null>(null);
  const movePage = useMovePage(page);
  const descendantCount = tree.listDescendants(page.id).length;
  const containsOpenPage = tree.getPath(openPageId).some(({ id }) => id === page.id);
  const closedPageId = containsOpenPage ? openPageId : null;
  const deletePage = useDeletePage(space.id, onOpenPageDeleted);

  const { spaceId, parentId } = page;
  const siblings = tree.getChildren(parentId);
  const moveItems = buildMoveItems(siblings.indexOf(page), siblings.length, (index) =>
    movePage({ parentId, index }),
  );
  // These requests bypass the outbox, so they would overtake the page's queued changes.
  const directRequest = { requiresConnection: true, isDisabled: page.localState === 'sending' };

  const items: MenuProps['items'] = [
    {
      label: t('page.addChild'),
      icon: 'add',
      isDisabled: !tree.canAddChild(page.id),
      description: tree.canAddChild(page.id) ? null : t('errors.page_nesting_too_deep'),
      onPress: () => openNewPageEditor(spaceId, page.id),
    },
    {
      ...directRequest,
      label: t('rename'),
      icon: 'create-outline',
      onPress: () => setDialog('rename'),
    },
    {
      label: t('copyLink'),
      icon: 'link-outline',
      onPress: () =>
        copyLink({ type: 'page', workspaceId: space.workspaceId, spaceId, pageId: page.id }),
    },
    {
      ...directRequest,
      label: t('page.moveTo'),
      icon: 'return-down-forward-outline',
      hasDividerAbove: true,
      onPress: () => setDialog('move'),
    },
    ...moveItems.map((item) => ({ ...item, ...directRequest })),
    {
      ...directRequest,
      label: t('delete'),
      icon: 'trash-outline',
      isDestructive: true,
      hasDividerAbove: true,
      onPress: () => deletePage({ pageId: page.id, descendantCount, closedPageId }),
    },
  ];

  return (
    <>
      <Menu title={page.title} items={items} {...menuProps} />
      {dialog === 'rename' && <RenamePageDialog page={page} onClose={() => setDialog(null)} />}
      {dialog === 'move' && (
        <MovePageDialog space={space} tree={tree} page={page} onClose={() => setDialog(null)} />
      )}
    </>
  );
}
