import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { ConfirmDialog } from '../../../components/ConfirmDialog';
import { useSession } from '../../../contexts/SessionContext';
import { useOutboxEntries } from '../../../sync';

export function SignOutDialog({ onClose }: { onClose: () => void }): ReactNode {
  const { t } = useTranslation('profile');
  const { signOut } = useSession();
  // A queued read marker is not something that the user wrote.
  const unsentCount = useOutboxEntries().filter(
    ({ mutation }) => mutation.type !== 'conversation.read',
  ).length;

  return (
    <ConfirmDialog
      title={t('signOut.title')}
      message={unsentCount > 0 ? t('signOut.unsent', { count: unsentCount }) : t('signOut.message')}
      confirmLabel={t('signOut.action')}
      isDestructive={unsentCount > 0}
      onConfirm={signOut}
      onClose={onClose}
    />
  );
}
