import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '../../../../components/AppText';
import { Button } from '../../../../components/Button';
import { spacing, useTheme } from '../../../../theme';
import { usePageDraft } from '../../hooks/usePageDrafts';
import { usePageNavigation } from '../../hooks/usePageNavigation';
import { DiscardDraftDialog } from '../DiscardDraftDialog';

export function DraftNotice({ pageId }: { pageId: string }): ReactNode {
  const { t } = useTranslation('docs');
  const { tones } = useTheme();
  const { openEditor } = usePageNavigation();
  const draft = usePageDraft(pageId);
  const [isDiscarding, setIsDiscarding] = useState(false);
  if (!draft) return null;

  return (
    <View style={[styles.notice, { backgroundColor: tones.blue.tint }]}>
      <AppText variant="callout" weight="semibold" color="info" style={styles.message}>
        {t('drafts.notice')}
      </AppText>
      <View style={styles.actions}>
        <Button variant="ghost" label={t('discard')} onPress={() => setIsDiscarding(true)} />
        <Button
          variant="ghost"
          label={t('drafts.continue')}
          onPress={() => openEditor(draft.spaceId, pageId)}
        />
      </View>
      {isDiscarding && <DiscardDraftDialog draft={draft} onClose={() => setIsDiscarding(false)} />}
    </View>
  );
}

const styles = StyleSheet.create({
  notice: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'flex-end',
    paddingLeft: spacing.xl,
    paddingRight: spacing.sm,
  },
  message: { flexGrow: 1, flexShrink: 1, flexBasis: 240, paddingVertical: spacing.md },
  actions: { flexDirection: 'row', flexWrap: 'wrap', flexShrink: 1 },
});
