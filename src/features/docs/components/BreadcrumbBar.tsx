import { Fragment, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '../../../components/AppText';
import { Touchable } from '../../../components/Touchable';
import type { LocalPage } from '../../../sync';
import { MAX_BAR_FONT_SCALE, sizes, spacing, useLayout, useTheme } from '../../../theme';

interface BreadcrumbBarProps {
  spaceName: string | undefined;
  ancestors: LocalPage[];
  /** Without it, the ancestors are plain text. */
  onSelectAncestor?: (page: LocalPage) => void;
  leading?: ReactNode;
  /** The actions at the end of the bar. */
  children?: ReactNode;
}

export function BreadcrumbBar({
  spaceName,
  ancestors,
  onSelectAncestor,
  leading,
  children,
}: BreadcrumbBarProps): ReactNode {
  const { colors } = useTheme();
  const { isCompact, isExpanded } = useLayout();
  const visibleAncestors = isExpanded ? ancestors : ancestors.slice(-1);
  const isAbbreviated = ancestors.length > (isCompact ? 0 : visibleAncestors.length);

  return (
    <View style={[styles.bar, { borderBottomColor: colors.divider }]}>
      {leading}
      <View style={[styles.path, !leading && styles.indented]}>
        <Segment text={isAbbreviated ? '…' : spaceName} />
        {visibleAncestors.map((page) => (
          <Fragment key={page.id}>
            <AppText aria-hidden variant="callout" color="textMuted">
              /
            </AppText>
            {onSelectAncestor ? (
              <Touchable role="link" onPress={() => onSelectAncestor(page)} style={styles.link}>
                <Segment text={page.title} />
              </Touchable>
            ) : (
              <Segment text={page.title} />
            )}
          </Fragment>
        ))}
      </View>
      {children}
    </View>
  );
}

function Segment({ text }: { text: string | undefined }) {
  return (
    <AppText
      variant="callout"
      color="textMuted"
      numberOfLines={1}
      maxFontSizeMultiplier={MAX_BAR_FONT_SCALE}
      style={styles.segment}
    >
      {text}
    </AppText>
  );
}

const styles = StyleSheet.create({
  bar: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
    minHeight: sizes.headerHeight,
    paddingLeft: spacing.xs,
    paddingRight: spacing.lg,
    borderBottomWidth: 1,
  },
  path: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    overflow: 'hidden',
  },
  indented: { paddingLeft: spacing.xl },
  link: {
    flexShrink: 1,
    justifyContent: 'center',
    minWidth: sizes.touchTarget,
    minHeight: sizes.touchTarget,
  },
  segment: { flexShrink: 1, minWidth: spacing.lg },
});
