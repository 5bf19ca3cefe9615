import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet } from 'react-native';

import { AppText } from '../../../../components/AppText';
import { EmptyView } from '../../../../components/EmptyView';
import { IconTile } from '../../../../components/IconTile';
import { spacing } from '../../../../theme';
import { useChatContext } from '../../ChatContext';

/** The only thread without rows is a task's discussion, which has room for just a few lines. */
export function EmptyTimeline({ isThread }: { isThread: boolean }): ReactNode {
  const { t } = useTranslation('chat');
  const { canPost } = useChatContext();
  if (!isThread) {
    return (
      <EmptyView
        size="small"
        illustration="chat"
        title={t('timeline.emptyTitle')}
        hint={canPost ? t('timeline.emptyHint') : undefined}
      />
    );
  }
  return (
    <ScrollView alwaysBounceVertical={false} contentContainerStyle={styles.thread}>
      <IconTile icon="chatbubbles" tone="orange" />
      <AppText variant="bodyStrong">{t('thread.emptyTitle')}</AppText>
      {canPost && (
        <AppText variant="secondary" align="center">
          {t('thread.emptyHint')}
        </AppText>
      )}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  thread: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.xs,
    paddingHorizontal: spacing.xl,
  },
});
