import { memo, useRef, type RefObject } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '../../../../components/AppText';
import { Icon } from '../../../../components/Icon';
import { IconButton } from '../../../../components/IconButton';
import { PendingMark } from '../../../../components/PendingMark';
import { Touchable } from '../../../../components/Touchable';
import type { LocalPage } from '../../../../sync';
import { radius, sizes, spacing, useTheme } from '../../../../theme';
import { usePageNavigation } from '../../hooks/usePageNavigation';
import type { PageTreeEntry } from '../../services/pageTree';

const LEVEL_INDENT = spacing.lg;
/** The part of the disclosure button's touch target that lies inside the row. */
const DISCLOSURE_WIDTH = sizes.touchTarget - spacing.sm;

interface PageRowProps extends PageTreeEntry<LocalPage> {
  isExpanded: boolean;
  isSelected: boolean;
  onToggle: (pageId: string) => void;
  onLongPress: (page: LocalPage, anchorRef: RefObject<View | null>) => void;
}

export const PageRow = memo(function PageRow({
  page,
  level,
  hasChildren,
  isExpanded,
  isSelected,
  onToggle,
  onLongPress,
}: PageRowProps) {
  const { t } = useTranslation('docs');
  const { colors } = useTheme();
  const { openPage } = usePageNavigation();
  const anchorRef = useRef<View>(null);
  const color = isSelected ? 'accentText' : 'textBody';
  const indent = (level - 1) * LEVEL_INDENT;
  const openMenu = () => onLongPress(page, anchorRef);

  return (
    <View style={[styles.row, isSelected && { backgroundColor: colors.accentTint }]}>
      <Touchable
        ref={anchorRef}
        aria-label={page.title}
        aria-selected={isSelected}
        onPress={() => openPage(page.spaceId, page.id)}
        onLongPress={openMenu}
        accessibilityActions={[{ name: 'openMenu', label: t('moreActions') }]}
        onAccessibilityAction={openMenu}
        style={[styles.link, { paddingLeft: indent + DISCLOSURE_WIDTH }]}
      >
        <Icon name="document-text-outline" size={17} color={color} />
        <AppText color={color} numberOfLines={1} style={styles.title}>
          {page.title}
        </AppText>
        <PendingMark state={page.localState} />
      </Touchable>
      {hasChildren && (
        <IconButton
          icon={isExpanded ? 'chevron-down' : 'chevron-forward'}
          size={15}
          color={color}
          label={t(isExpanded ? 'page.collapse' : 'page.expand', { title: page.title })}
          aria-expanded={isExpanded}
          onPress={() => onToggle(page.id)}
          style={[styles.disclosure, { left: indent + DISCLOSURE_WIDTH - sizes.touchTarget }]}
        />
      )}
    </View>
  );
});

const styles = StyleSheet.create({
  row: { justifyContent: 'center', borderRadius: radius.control },
  link: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    minHeight: sizes.touchTarget,
    paddingRight: spacing.md,
  },
  title: { flex: 1, marginVertical: spacing.xs },
  disclosure: { position: 'absolute', paddingLeft: spacing.md },
});
