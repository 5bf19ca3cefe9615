import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Button } from '../../../components/Button';
import { Dialog } from '../../../components/Dialog';
import { InlineError } from '../../../components/InlineError';
import { type OutboxEntry, useIsStorageFull, useOutboxEntries } from '../../../sync';
import { sizes, spacing, useTheme } from '../../../theme';
import { FailedEntryCard } from './FailedEntryCard';

/** Keeps a failed change reachable when its task, message or page is off screen or gone. */
export function OutboxBanner(): ReactNode {
  const { t } = useTranslation('outbox');
  const { tones } = useTheme();
  const isStorageFull = useIsStorageFull();
  const failedEntries = useOutboxEntries(({ status }) => status === 'failed');
  if (failedEntries.length === 0 && !isStorageFull) {
    return null;
  }
  return (
    <View style={[styles.banner, { backgroundColor: tones.red.tint }]}>
      {isStorageFull && <InlineError message={t('storageFull')} />}
      {failedEntries.length > 0 && <FailedEntrySummary entries={failedEntries} />}
    </View>
  );
}

function FailedEntrySummary({ entries }: { entries: OutboxEntry[] }): ReactNode {
  const { t } = useTranslation('outbox');
  const [isReviewing, setIsReviewing] = useState(false);
  return (
    <>
      <InlineError message={t('failedCount', { count: entries.length })} />
      <Button variant="ghost" label={t('review')} onPress={() => setIsReviewing(true)} />
      {isReviewing && (
        <Dialog title={t('title')} onClose={() => setIsReviewing(false)}>
          {entries.map((entry) => (
            <FailedEntryCard key={entry.id} entry={entry} />
          ))}
        </Dialog>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  banner: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'center',
    minHeight: sizes.touchTarget,
    paddingHorizontal: spacing.lg,
  },
});
