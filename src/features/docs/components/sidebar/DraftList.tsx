import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { IconButton } from '../../../../components/IconButton';
import { SectionLabel } from '../../../../components/SectionLabel';
import { spacing } from '../../../../theme';
import { usePageDrafts } from '../../hooks/usePageDrafts';
import { usePageNavigation } from '../../hooks/usePageNavigation';
import type { PageDraft } from '../../services/pageDrafts';
import { DiscardDraftDialog } from '../DiscardDraftDialog';
import { ActionRow } from './ActionRow';

/** The only way to a draft whose page is not in the tree: not yet created, or deleted since. */
export function DraftList(): ReactNode {
  const { t } = useTranslation('docs');
  const drafts = usePageDrafts();
  if (drafts.length === 0) return null;
  return (
    <View>
      <SectionLabel label={t('drafts.title')} style={styles.label} />
      {drafts.map((draft) => (
        <DraftRow key={draft.pageId} draft={draft} />
      ))}
    </View>
  );
}

function DraftRow({ draft }: { draft: PageDraft }) {
  const { t } = useTranslation('docs');
  const { openEditor } = usePageNavigation();
  const [isDiscarding, setIsDiscarding] = useState(false);
  const title = draft.title.trim() || t('untitled');

  return (
    <View style={styles.row}>
      <ActionRow
        icon="create-outline"
        label={title}
        color="textBody"
        aria-label={t('drafts.open', { title })}
        onPress={() => openEditor(draft.spaceId, draft.pageId)}
        style={styles.title}
      />
      <IconButton
        icon="trash-outline"
        size={17}
        color="textMuted"
        label={t('drafts.discard', { title })}
        onPress={() => setIsDiscarding(true)}
      />
      {isDiscarding && <DiscardDraftDialog draft={draft} onClose={() => setIsDiscarding(false)} />}
    </View>
  );
}

const styles = StyleSheet.create({
  label: { paddingLeft: spacing.md },
  row: { flexDirection: 'row', alignItems: 'center' },
  title: { flex: 1 },
});
