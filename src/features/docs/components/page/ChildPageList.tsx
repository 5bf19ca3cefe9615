import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { ListRow } from '../../../../components/ListRow';
import { ListSection } from '../../../../components/ListSection';
import type { LocalPage } from '../../../../sync';
import { spacing } from '../../../../theme';
import { formatRelativeTime } from '../../../../utils/dates';
import { usePageNavigation } from '../../hooks/usePageNavigation';

/** The list is a footer and so is not virtualized; it grows by this many rows on request. */
const ROW_BATCH_SIZE = 20;

export function ChildPageList({ pages }: { pages: LocalPage[] }): ReactNode {
  const { t } = useTranslation('docs');
  const { openPage } = usePageNavigation();
  const [rowCount, setRowCount] = useState(ROW_BATCH_SIZE);
  if (pages.length === 0) return null;

  return (
    <View style={styles.section}>
      <ListSection title={t('page.children')}>
        {pages.slice(0, rowCount).map((page) => (
          <ListRow
            key={page.id}
            icon="document-text-outline"
            title={page.title}
            subtitle={t('page.updated', { time: formatRelativeTime(page.updatedAt) })}
            hasChevron
            onPress={() => openPage(page.spaceId, page.id)}
          />
        ))}
        {pages.length > rowCount && (
          <ListRow
            title={t('page.showMore')}
            onPress={() => setRowCount(rowCount + ROW_BATCH_SIZE)}
          />
        )}
      </ListSection>
    </View>
  );
}

const styles = StyleSheet.create({
  section: { marginTop: spacing.xxxl },
});
