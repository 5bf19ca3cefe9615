import * as Clipboard from 'expo-clipboard';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '../../../components/AppText';
import { Button } from '../../../components/Button';
import { Card } from '../../../components/Card';
import { useToast } from '../../../contexts/ToastContext';
import { getErrorText } from '../../../i18n';
import { getEntryError, type OutboxEntry, useOutbox } from '../../../sync';
import { spacing } from '../../../theme';
import { getMutationText } from '../services/getMutationText';

export function FailedEntryCard({ entry }: { entry: OutboxEntry }): ReactNode {
  const { t } = useTranslation('outbox');
  const { showToast } = useToast();
  const { retry, discard } = useOutbox();
  const text = getMutationText(entry.mutation);

  async function copyText(): Promise<void> {
    await Clipboard.setStringAsync(text);
    showToast({ message: t('textCopied'), tone: 'success' });
  }

  return (
    <Card style={styles.card}>
      <AppText variant="label">{t(`changes.${entry.mutation.type}`)}</AppText>
      {text !== '' && (
        <AppText color="text" numberOfLines={4}>
          {text}
        </AppText>
      )}
      <AppText variant="secondary" color="danger">
        {getErrorText(getEntryError(entry))}
      </AppText>
      <View style={styles.actions}>
        <Button variant="link" label={t('retry')} onPress={() => retry(entry.id)} />
        {text !== '' && <Button variant="link" label={t('copyText')} onPress={copyText} />}
        <Button variant="link" label={t('discard')} onPress={() => discard(entry.id)} />
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.xs, padding: spacing.lg, paddingBottom: spacing.xs },
  actions: { flexDirection: 'row', flexWrap: 'wrap', columnGap: spacing.xl },
});
