import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '../../../../components/Button';
import { IconButton } from '../../../../components/IconButton';
import { usePopover } from '../../../../components/usePopover';
import { usePageNavigation } from '../../hooks/usePageNavigation';
import { useSpaceTree } from '../../hooks/useSpaceTree';
import type { PageParams } from '../../services/pageTree';
import { BreadcrumbBar } from '../BreadcrumbBar';
import { PageMenu } from './PageMenu';

interface PageToolbarProps extends PageParams {
  onBack?: () => void;
  onDeleted: () => void;
}

export function PageToolbar({ spaceId, pageId, onBack, onDeleted }: PageToolbarProps): ReactNode {
  const { t } = useTranslation('docs');
  const navigation = useNavigation();
  const { openPage, openEditor } = usePageNavigation();
  const { anchorRef, isVisible, open, close } = usePopover();
  const { data: spaceTree } = useSpaceTree(spaceId);
  const page = spaceTree?.tree.getPage(pageId);

  return (
    <BreadcrumbBar
      spaceName={spaceTree?.space.name}
      ancestors={spaceTree?.tree.getPath(page?.parentId ?? null) ?? []}
      onSelectAncestor={(ancestor) => openPage(spaceId, ancestor.id)}
      leading={onBack && <IconButton icon="arrow-back" label={t('back')} onPress={onBack} />}
    >
      {spaceTree && page && (
        <>
          <IconButton
            icon="time-outline"
            label={t('history.title')}
            onPress={() => navigation.navigate('PageHistory', { spaceId, pageId })}
          />
          <IconButton
            ref={anchorRef}
            icon="ellipsis-horizontal"
            label={t('page.actions')}
            aria-expanded={isVisible}
            onPress={open}
          />
          <Button
            icon="create-outline"
            label={t('edit')}
            onPress={() => openEditor(spaceId, pageId)}
          />
          <PageMenu
            {...spaceTree}
            page={page}
            anchorRef={anchorRef}
            isVisible={isVisible}
            onClose={close}
            openPageId={pageId}
            onOpenPageDeleted={onDeleted}
          />
        </>
      )}
    </BreadcrumbBar>
  );
}
