import { useEffect, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { useToast } from '../contexts/ToastContext';
import { useUnknownSenderRefresh } from '../features/members/hooks/useUnknownSenderRefresh';
import { useNotificationEffects } from '../features/notifications/hooks/useNotificationEffects';
import { useIsOnline } from '../sync';
import { useAnnouncement } from '../utils/useAnnouncement';

/** A component of its own, so that the queries of these hooks do not render the navigator again. */
export function WorkspaceEffects(): ReactNode {
  const { t } = useTranslation();
  // Every mounted screen has its own banner, so the banner cannot announce itself.
  useAnnouncement(useIsOnline() ? null : t('connection.banner'));
  useUnknownSenderRefresh();
  useNotificationEffects();

  // A toast's action, such as Undo, must not outlive its workspace or its user.
  const { dismissActionToast } = useToast();
  useEffect(() => dismissActionToast, [dismissActionToast]);
  return null;
}
