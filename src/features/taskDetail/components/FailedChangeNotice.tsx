import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Button } from '../../../components/Button';
import { InlineError } from '../../../components/InlineError';
import { getErrorText } from '../../../i18n';
import { useOutbox, useOutboxEntries } from '../../../sync';
import { radius, spacing, useTheme } from '../../../theme';

/** Offers Retry and Discard for the task's failed outbox entry, if it has one. */
export function FailedChangeNotice({ taskId }: { taskId: string }): ReactNode {
  const { t } = useTranslation('tasks');
  const { tones } = useTheme();
  const { retry, discard } = useOutbox();
  const [entry] = useOutboxEntries(
    ({ status, mutation }) => status === 'failed' && mutation.targetId === taskId,
  );
  if (!entry) {
    return null;
  }
  return (
    <View style={[styles.notice, { backgroundColor: tones.red.tint }]}>
      <InlineError message={t('detail.notSaved', { reason: getErrorText(entry.error) })} />
      <View style={styles.actions}>
        <Button variant="ghost" label={t('discard')} onPress={() => discard(entry.id)} />
        <Button variant="ghost" label={t('retry')} onPress={() => retry(entry.id)} />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  notice: {
    marginTop: spacing.sm,
    padding: spacing.md,
    paddingBottom: 0,
    borderRadius: radius.control,
  },
  actions: { flexDirection: 'row', justifyContent: 'flex-end' },
});
