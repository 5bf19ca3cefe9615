import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList, StyleSheet, View } from 'react-native';

import type { PageVersion } from '../../../../api/generated';
import { AppText } from '../../../../components/AppText';
import { PendingMark } from '../../../../components/PendingMark';
import { useRefreshControl } from '../../../../components/useRefreshControl';
import type { PendingState } from '../../../../sync';
import { sizes, spacing, useLayout, useTheme } from '../../../../theme';
import { formatRelativeTime } from '../../../../utils/dates';
import { MemberAvatar } from '../../../members/components/MemberAvatar';
import { useMemberLookup } from '../../../members/hooks/useMemberLookup';
import { parseBlocks } from '../../services/pageDocument';
import { pageMetrics } from '../../services/pageMetrics';
import { Block } from './Block';
import { PageContentContext, type PageContentOptions } from './PageContentContext';

/** Enough one-line blocks to fill a tablet in portrait on the first frame. */
const INITIAL_BLOCK_COUNT = 32;

interface PageContentProps extends PageContentOptions {
  page: PageVersion & PendingState;
  /** Shown in place of the content of a blank page. */
  blankText?: string;
  footer?: ReactElement;
  onRefresh?: () => unknown;
}

/** One version of a page, drawn with native components: its title, author and blocks. */
export function PageContent({
  page,
  blankText,
  footer,
  onRefresh,
  spaceId,
  onCheckItem,
}: PageContentProps): ReactNode {
  const colors = useTheme().contentColors;
  const { isCompact } = useLayout();
  const paddingHorizontal = isCompact ? pageMetrics.horizontalPadding : spacing.xxxl;
  const maxWidth = sizes.pageWidth + 2 * paddingHorizontal;
  const refreshControl = useRefreshControl(onRefresh);
  const blocks = parseBlocks(page.contentJson);
  const isBlank = blocks.every((node) => node.type === 'paragraph' && !node.content?.length);

  return (
    <PageContentContext value={{ spaceId, onCheckItem }}>
      <FlatList
        data={isBlank ? [] : blocks}
        initialNumToRender={INITIAL_BLOCK_COUNT}
        // On Android, clipped subviews break the selection of text.
        removeClippedSubviews={false}
        refreshControl={refreshControl}
        style={{ backgroundColor: colors.background }}
        contentContainerStyle={[styles.column, { maxWidth, paddingHorizontal }]}
        ListHeaderComponent={<PageHeading page={page} />}
        ListEmptyComponent={
          <AppText variant="page" color="textMuted" style={styles.block}>
            {blankText}
          </AppText>
        }
        ListFooterComponent={footer}
        renderItem={({ item: node, index }) => (
          <View style={node.type === 'heading' ? styles.headingBlock : styles.block}>
            <Block node={node} path={[index]} />
          </View>
        )}
      />
    </PageContentContext>
  );
}

function PageHeading({ page }: Pick<PageContentProps, 'page'>) {
  const { t } = useTranslation('docs');
  const getMember = useMemberLookup();
  return (
    <View style={styles.heading}>
      <AppText selectable role="heading" variant="display">
        {page.title}
      </AppText>
      <View style={styles.author}>
        <MemberAvatar userId={page.updatedBy} size={22} />
        <AppText variant="secondary" style={styles.authorText}>
          {t(page.version === 1 ? 'page.createdBy' : 'page.editedBy', {
            name: getMember(page.updatedBy).displayName,
            time: formatRelativeTime(page.updatedAt),
          })}
        </AppText>
        <PendingMark state={page.localState} hasLabel />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  column: {
    alignSelf: 'center',
    width: '100%',
    paddingTop: pageMetrics.topPadding,
    paddingBottom: pageMetrics.bottomPadding,
  },
  heading: { gap: spacing.lg, paddingBottom: spacing.xs },
  author: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  authorText: { flexShrink: 1 },
  block: { paddingTop: pageMetrics.blockGap },
  headingBlock: { paddingTop: pageMetrics.headingGap },
});
