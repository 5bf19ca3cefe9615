import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { AppText } from '../components/AppText';
import { Icon } from '../components/Icon';
import { IconButton } from '../components/IconButton';
import { Touchable } from '../components/Touchable';
import { useWorkspace } from '../contexts/WorkspaceContext';
import { NotificationButton } from '../features/notifications/components/NotificationButton';
import { ProfileButton } from '../features/profile/components/ProfileButton';
import { WorkspaceSwitcher } from '../features/workspaces/components/WorkspaceSwitcher';
import { MAX_BAR_FONT_SCALE, radius, sizes, spacing, useLayout, useTheme } from '../theme';

export function AppBar({ isSearchOpen = false }: { isSearchOpen?: boolean }): ReactNode {
  const { colors } = useTheme();
  const insets = useSafeAreaInsets();
  return (
    <View
      role="banner"
      style={[
        styles.bar,
        { backgroundColor: colors.surface, borderBottomColor: colors.divider },
        { paddingTop: insets.top, paddingLeft: insets.left, paddingRight: insets.right },
      ]}
    >
      <View style={styles.row}>
        <View style={styles.switcher}>
          <WorkspaceSwitcher />
        </View>
        {!isSearchOpen && <SearchButton />}
        <NotificationButton />
        <ProfileButton />
      </View>
    </View>
  );
}

function SearchButton(): ReactNode {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const { isExpanded } = useLayout();
  const navigation = useNavigation();
  const { canUseDocs } = useWorkspace().permissions;
  const label = t(canUseDocs ? 'navigation.search' : 'navigation.guestSearch');
  const openSearch = () => navigation.navigate('Search', undefined, { pop: true });

  if (!isExpanded) return <IconButton icon="search" label={label} onPress={openSearch} />;
  return (
    <Touchable
      aria-label={label}
      onPress={openSearch}
      style={[styles.search, { backgroundColor: colors.background, borderColor: colors.border }]}
    >
      <Icon name="search" size={18} color="textMuted" />
      <AppText
        color="textMuted"
        numberOfLines={1}
        maxFontSizeMultiplier={MAX_BAR_FONT_SCALE}
        style={styles.searchLabel}
      >
        {label}
      </AppText>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  bar: { borderBottomWidth: 1 },
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
    minHeight: sizes.headerHeight - 1,
    paddingLeft: spacing.lg,
    paddingRight: spacing.md,
  },
  switcher: { flex: 1, flexDirection: 'row' },
  search: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    width: 340,
    minHeight: sizes.touchTarget,
    marginRight: spacing.sm,
    paddingHorizontal: spacing.md,
    borderRadius: radius.control,
    borderWidth: 1,
  },
  searchLabel: { flexShrink: 1 },
});
