import type { ReactNode } from 'react';

import type { Conversation } from '../../../api/generated';
import { Badge } from '../../../components/Badge';
import { Icon } from '../../../components/Icon';

export function UnreadIndicator({ conversation }: { conversation: Conversation }): ReactNode {
  return conversation.isMuted ? (
    <Icon name="notifications-off-outline" size={16} color="textMuted" />
  ) : (
    <Badge count={conversation.unreadCount} />
  );
}
