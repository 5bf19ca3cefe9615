import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { AppText } from '../../../components/AppText';
import { Avatar } from '../../../components/Avatar';
import { Badge } from '../../../components/Badge';
import { Icon } from '../../../components/Icon';
import { Logo } from '../../../components/Logo';
import { Menu, type MenuProps } from '../../../components/Menu';
import { Touchable } from '../../../components/Touchable';
import { usePopover } from '../../../components/usePopover';
import { useWorkspace, useWorkspaceSelection } from '../../../contexts/WorkspaceContext';
import { useListQuery } from '../../../sync';
import { MAX_BAR_FONT_SCALE, sizes, spacing } from '../../../theme';

export function WorkspaceSwitcher(): ReactNode {
  const { t } = useTranslation('workspaces');
  const navigation = useNavigation();
  const workspace = useWorkspace();
  const { selectWorkspace } = useWorkspaceSelection();
  const workspaces = useListQuery('workspaces').data ?? [];
  const inviteCount = useListQuery('invites').data?.length ?? 0;
  const { anchorRef, isVisible, open, close } = usePopover();

  const items: MenuProps['items'] = [
    ...workspaces.map(({ id, name }) => ({
      label: name,
      leading: <Avatar name={name} shape="square" size={32} />,
      isSelected: id === workspace.id,
      onPress: () => selectWorkspace(id),
    })),
    {
      label: t('settings.members'),
      icon: 'people-outline',
      hasDividerAbove: true,
      onPress: () => navigation.navigate('Members', undefined, { pop: true }),
    },
    {
      label: t('settings.title'),
      icon: 'settings-outline',
      onPress: () => navigation.navigate('WorkspaceSettings', undefined, { pop: true }),
    },
    {
      label: t('switcher.all'),
      description: inviteCount > 0 ? t('switcher.pendingInvites', { count: inviteCount }) : null,
      icon: 'grid-outline',
      onPress: () => selectWorkspace(null),
    },
  ];

  return (
    <>
      <Touchable
        ref={anchorRef}
        aria-label={t('switcher.label', { name: workspace.name })}
        aria-expanded={isVisible}
        onPress={open}
        style={styles.button}
      >
        <Logo />
        <AppText
          variant="section"
          numberOfLines={1}
          maxFontSizeMultiplier={MAX_BAR_FONT_SCALE}
          style={styles.name}
        >
          {workspace.name}
        </AppText>
        <Icon name="chevron-down" size={16} color="textMuted" />
        <Badge count={inviteCount} />
      </Touchable>
      <Menu
        isVisible={isVisible}
        anchorRef={anchorRef}
        title={t('switcher.title')}
        width={300}
        items={items}
        onClose={close}
      />
    </>
  );
}

const styles = StyleSheet.create({
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    flexShrink: 1,
    gap: spacing.sm,
    minHeight: sizes.touchTarget,
  },
  name: { flexShrink: 1 },
});
