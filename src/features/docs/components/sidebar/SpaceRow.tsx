import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { DocSpace } from '../../../../api/generated';
import { AppText } from '../../../../components/AppText';
import { ConfirmDialog } from '../../../../components/ConfirmDialog';
import { Icon } from '../../../../components/Icon';
import { IconButton } from '../../../../components/IconButton';
import { Menu } from '../../../../components/Menu';
import { Touchable } from '../../../../components/Touchable';
import { usePopover } from '../../../../components/usePopover';
import { sizes, spacing } from '../../../../theme';
import { usePageNavigation } from '../../hooks/usePageNavigation';
import { useDeleteSpace } from '../../hooks/useSpaceMutations';
import { SpaceDialog } from './SpaceDialog';

interface SpaceRowProps {
  space: DocSpace;
  /** Undefined until the pages have loaded. */
  pageCount: number | undefined;
  onDeleted: () => void;
}

export function SpaceRow({ space, pageCount, onDeleted }: SpaceRowProps): ReactNode {
  const { t } = useTranslation('docs');
  const { openNewPageEditor } = usePageNavigation();
  const { anchorRef, isVisible, open, close } = usePopover();
  const [dialog, setDialog] = useState<'edit' | 'delete' | null>(null);
  const deleteSpace = useDeleteSpace(space.id);
  const { name } = space;

  return (
    <View style={styles.row}>
      <Touchable
        ref={anchorRef}
        aria-label={t('space.actions', { name })}
        aria-expanded={isVisible}
        onPress={open}
        style={styles.title}
      >
        <AppText variant="callout">{space.icon}</AppText>
        <AppText variant="label" numberOfLines={1} style={styles.name}>
          {name}
        </AppText>
        <Icon name="ellipsis-horizontal" size={14} color="textMuted" />
      </Touchable>
      <IconButton
        icon="add"
        color="textMuted"
        label={t('space.addPage', { name })}
        onPress={() => openNewPageEditor(space.id)}
      />
      <Menu
        title={name}
        anchorRef={anchorRef}
        isVisible={isVisible}
        onClose={close}
        items={[
          {
            label: t('space.edit'),
            icon: 'create-outline',
            requiresConnection: true,
            onPress: () => setDialog('edit'),
          },
          space.permissions.canDelete && {
            label: t('space.delete'),
            icon: 'trash-outline',
            isDestructive: true,
            isDisabled: pageCount === undefined,
            requiresConnection: true,
            onPress: () => setDialog('delete'),
          },
        ]}
      />
      {dialog === 'edit' && <SpaceDialog space={space} onClose={() => setDialog(null)} />}
      <ConfirmDialog
        isVisible={dialog === 'delete'}
        title={t('space.deleteTitle', { name })}
        message={t('space.deleteMessage', { count: pageCount ?? 0 })}
        confirmLabel={t('space.delete')}
        isDestructive
        requiresConnection
        onConfirm={() => deleteSpace().then(onDeleted)}
        onClose={() => setDialog(null)}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', justifyContent: 'space-between' },
  title: {
    flexShrink: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    minHeight: sizes.touchTarget,
    paddingHorizontal: spacing.md,
  },
  name: { flexShrink: 1 },
});
