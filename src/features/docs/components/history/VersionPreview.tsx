import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { PageVersion } from '../../../../api/generated';
import { AppText } from '../../../../components/AppText';
import { Button } from '../../../../components/Button';
import { QueryView } from '../../../../components/QueryView';
import { useToast } from '../../../../contexts/ToastContext';
import type { LocalPage } from '../../../../sync';
import { spacing, useLayout, useTheme } from '../../../../theme';
import { usePageVersion } from '../../hooks/usePageVersions';
import { useSavePage } from '../../hooks/useSavePage';
import { PageContent } from '../content/PageContent';
import { PageSkeleton } from '../PageSkeleton';

interface VersionPreviewProps {
  page: LocalPage;
  version: number;
  onRestored: () => void;
}

export function VersionPreview({ page, version, onRestored }: VersionPreviewProps): ReactNode {
  const { t } = useTranslation('docs');
  const { colors } = useTheme();
  const { isCompact } = useLayout();
  const { showToast } = useToast();
  const query = usePageVersion(page.id, version);
  const savePage = useSavePage();

  function restoreVersion({ title, contentJson }: PageVersion) {
    savePage({ ...page, title, contentJson });
    showToast({ message: t('history.restored'), tone: 'success' });
    onRestored();
  }

  return (
    <QueryView query={query} skeleton={<PageSkeleton />}>
      {(pageVersion) => (
        <>
          <PageContent page={pageVersion} spaceId={page.spaceId} />
          {version !== page.version && (
            <View
              style={[
                styles.footer,
                !isCompact && styles.wideFooter,
                { backgroundColor: colors.surface, borderTopColor: colors.divider },
              ]}
            >
              <AppText variant="secondary" style={styles.hint}>
                {t('history.restoreHint')}
              </AppText>
              <Button label={t('history.restore')} onPress={() => restoreVersion(pageVersion)} />
            </View>
          )}
        </>
      )}
    </QueryView>
  );
}

const styles = StyleSheet.create({
  footer: {
    gap: spacing.md,
    paddingHorizontal: spacing.xl,
    paddingVertical: spacing.md,
    borderTopWidth: 1,
  },
  wideFooter: { flexDirection: 'row', alignItems: 'center', justifyContent: 'space-between' },
  hint: { flexShrink: 1 },
});
