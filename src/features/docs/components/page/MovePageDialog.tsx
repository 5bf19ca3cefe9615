import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { AppText } from '../../../../components/AppText';
import { Dialog } from '../../../../components/Dialog';
import { Icon } from '../../../../components/Icon';
import { OptionList, type Option } from '../../../../components/OptionList';
import type { LocalPage } from '../../../../sync';
import { spacing } from '../../../../theme';
import { useMovePage } from '../../hooks/useMovePage';
import type { SpaceTree } from '../../hooks/useSpaceTree';

interface MovePageDialogProps extends SpaceTree {
  page: LocalPage;
  onClose: () => void;
}

export function MovePageDialog({ space, tree, page, onClose }: MovePageDialogProps): ReactNode {
  const { t } = useTranslation('docs');
  const movePage = useMovePage(page);
  const currentValue = page.parentId ?? space.id;

  const topLevelOption: Option = {
    value: space.id,
    label: t('move.topLevel', { name: space.name }),
    leading: <AppText aria-hidden>{space.icon}</AppText>,
  };
  const pageOptions = tree
    .listMoveTargets(page.id)
    .map(({ page: target, level, refusal }): Option => ({
      value: target.id,
      label: target.title,
      isDisabled: refusal !== undefined,
      description: refusal && t(`move.${refusal}`),
      leading: (
        <Icon
          name="document-text-outline"
          color="textMuted"
          style={{ marginLeft: level * spacing.lg }}
        />
      ),
    }));

  function selectParent(value: string) {
    if (value !== currentValue) movePage({ parentId: value === space.id ? null : value });
    onClose();
  }

  return (
    <Dialog title={t('move.title', { title: page.title })} isScrollable={false} onClose={onClose}>
      <OptionList
        isFlush
        options={[topLevelOption, ...pageOptions]}
        selectedValues={[currentValue]}
        onSelect={selectParent}
      />
    </Dialog>
  );
}
