import { useMutation } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '../../../components/AppText';
import { Button } from '../../../components/Button';
import { Dialog } from '../../../components/Dialog';
import { SubmitButton } from '../../../components/SubmitButton';
import { spacing } from '../../../theme';
import { useFailedSaves } from '../hooks/useFailedSaves';
import type { PageEntry } from '../services/pageDrafts';

interface ConflictDialogProps {
  entry: PageEntry;
  /** Called for a dismissal. Either choice removes `entry`, and the dialog with it. */
  onClose: () => void;
}

export function ConflictDialog({ entry, onClose }: ConflictDialogProps): ReactNode {
  const { t } = useTranslation('docs');
  const { convertToDraft, overwritePage } = useFailedSaves();
  const overwrite = useMutation({ mutationFn: overwritePage });

  return (
    <Dialog title={t('conflict.title')} onClose={onClose}>
      <AppText>{t('conflict.message', { title: entry.mutation.title })}</AppText>
      <View style={styles.choice}>
        <Button
          variant="secondary"
          size="large"
          icon="refresh"
          label={t('conflict.reload')}
          onPress={() => convertToDraft(entry)}
        />
        <AppText variant="secondary" align="center">
          {t('conflict.reloadHint')}
        </AppText>
      </View>
      <View style={styles.choice}>
        <SubmitButton
          label={t('conflict.keepMine')}
          isLoading={overwrite.isPending}
          error={overwrite.error}
          onPress={() => overwrite.mutate(entry)}
        />
        <AppText variant="secondary" align="center">
          {t('conflict.keepMineHint')}
        </AppText>
      </View>
    </Dialog>
  );
}

const styles = StyleSheet.create({
  choice: { gap: spacing.sm },
});
