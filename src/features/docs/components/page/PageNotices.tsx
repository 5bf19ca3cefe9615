import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '../../../../components/AppText';
import { Button } from '../../../../components/Button';
import { getErrorText } from '../../../../i18n';
import { useOutbox } from '../../../../sync';
import { spacing, useTheme, type Tone } from '../../../../theme';
import { useFailedSaves } from '../../hooks/useFailedSaves';
import { usePageDraft } from '../../hooks/usePageDrafts';
import { usePageNavigation } from '../../hooks/usePageNavigation';
import { isConflictedEntry, type PageDraft, type PageEntry } from '../../services/pageDrafts';
import { ConflictDialog } from '../ConflictDialog';
import { DiscardDraftDialog } from '../DiscardDraftDialog';

/** Points out the text of a page that exists only on this device. */
export function PageNotices({ pageId }: { pageId: string }): ReactNode {
  const draft = usePageDraft(pageId);
  const entry = useFailedSaves().failedEntries.find(({ mutation }) => mutation.targetId === pageId);

  if (entry && isConflictedEntry(entry)) return <ConflictNotice entry={entry} />;
  if (entry) return <FailureNotice entry={entry} />;
  return draft && <DraftNotice draft={draft} />;
}

function ConflictNotice({ entry }: { entry: PageEntry }) {
  const { t } = useTranslation('docs');
  const [isReviewing, setIsReviewing] = useState(false);
  return (
    <Notice tone="red" message={t('conflict.notice')}>
      <Button variant="ghost" label={t('conflict.review')} onPress={() => setIsReviewing(true)} />
      {isReviewing && <ConflictDialog entry={entry} onClose={() => setIsReviewing(false)} />}
    </Notice>
  );
}

function FailureNotice({ entry }: { entry: PageEntry }) {
  const { t } = useTranslation('docs');
  const { retry } = useOutbox();
  const { convertToDraft } = useFailedSaves();
  return (
    <Notice tone="red" message={t('conflict.saveFailed', { reason: getErrorText(entry.error) })}>
      <Button
        variant="ghost"
        label={t('conflict.keepAsDraft')}
        onPress={() => convertToDraft(entry)}
      />
      <Button variant="ghost" label={t('retry')} onPress={() => retry(entry.id)} />
    </Notice>
  );
}

function DraftNotice({ draft }: { draft: PageDraft }) {
  const { t } = useTranslation('docs');
  const { openEditor } = usePageNavigation();
  const [isDiscarding, setIsDiscarding] = useState(false);
  return (
    <Notice tone="blue" message={t('drafts.notice')}>
      <Button variant="ghost" label={t('discard')} onPress={() => setIsDiscarding(true)} />
      <Button
        variant="ghost"
        label={t('drafts.continue')}
        onPress={() => openEditor(draft.spaceId, draft.pageId)}
      />
      {isDiscarding && <DiscardDraftDialog draft={draft} onClose={() => setIsDiscarding(false)} />}
    </Notice>
  );
}

function Notice({ tone, message, children }: { tone: Tone; message: string; children: ReactNode }) {
  const { color, tint } = useTheme().tones[tone];
  return (
    <View style={[styles.notice, { backgroundColor: tint }]}>
      <AppText variant="callout" weight="semibold" style={[styles.message, { color }]}>
        {message}
      </AppText>
      <View style={styles.actions}>{children}</View>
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
