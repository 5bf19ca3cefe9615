import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '../../../components/AppText';
import { Button } from '../../../components/Button';
import { Card } from '../../../components/Card';
import { useClipboard } from '../../../contexts/useClipboard';
import { getErrorText } from '../../../i18n';
import { type OutboxEntry, useOutbox } from '../../../sync';
import { spacing } from '../../../theme';
import { getMutationText } from '../services/getMutationText';

export function FailedEntryCard({ entry }: { entry: OutboxEntry }): ReactNode {
  const { t } = useTranslation('outbox');
  const { copyText } = useClipboard();
  const { retry, discard } = useOutbox();
  const text = getMutationText(entry.mutation);

  return (
    <Card style={styles.card}>
      <AppText variant="label">{t(`changes.${entry.mutation.type}`)}</AppText>
      {text !== '' && (
        <AppText color="text" numberOfLines={4}>
          {text}
        </AppText>
      )}
      <AppText variant="secondary" color="danger">
        {getErrorText(entry.error)}
      </AppText>
      <View style={styles.actions}>
        <Button variant="link" label={t('retry')} onPress={() => retry(entry.id)} />
        {text !== '' && (
          <Button variant="link" label={t('copyText')} onPress={() => copyText(text)} />
        )}
        <Button variant="link" label={t('discard')} onPress={() => discard(entry.id)} />
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.xs, padding: spacing.lg, paddingBottom: spacing.xs },
  actions: { flexDirection: 'row', flexWrap: 'wrap', columnGap: spacing.xl },
});
