import { useEffect, useEffectEvent, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { useToast } from '../../../contexts/ToastContext';
import { getErrorText } from '../../../i18n';
import { useFailedSaves } from '../hooks/useFailedSaves';
import { isConflictedEntry, isRefusedEntry, type PageEntry } from '../services/pageDrafts';
import { ConflictDialog } from './ConflictDialog';

/**
 * Asks about a version conflict, and turns a refused page back into a draft. It is mounted once
 * for the workspace, because a save queued offline can fail while any screen is open.
 */
export function FailedSaveHandler(): ReactNode {
  const { t } = useTranslation('docs');
  const { showToast } = useToast();
  const { failedEntries, convertToDraft } = useFailedSaves();
  // A retry replaces the entry's object, so its next conflict asks again.
  const [dismissedEntries, setDismissedEntries] = useState<PageEntry[]>([]);

  const recoverEntry = useEffectEvent((entry: PageEntry) => {
    convertToDraft(entry);
    const values = { title: entry.mutation.title, reason: getErrorText(entry.error) };
    showToast({ message: t('drafts.refused', values), tone: 'error' });
  });
  const refusedEntry = failedEntries.find(isRefusedEntry);
  useEffect(() => {
    if (refusedEntry) recoverEntry(refusedEntry);
  }, [refusedEntry]);

  const conflictedEntry = failedEntries.find(
    (entry) => isConflictedEntry(entry) && !dismissedEntries.includes(entry),
  );
  if (!conflictedEntry) return null;
  return (
    <ConflictDialog
      key={conflictedEntry.id}
      entry={conflictedEntry}
      onClose={() => setDismissedEntries([...dismissedEntries, conflictedEntry])}
    />
  );
}
