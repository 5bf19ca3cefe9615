import type { ReactNode } from 'react';

import type { Message } from '../../../../api/generated';
import { IconTile } from '../../../../components/IconTile';
import { MemberAvatar } from '../../../members/components/MemberAvatar';

export const AVATAR_SIZE = 34;

export function MessageAvatar({ message }: { message: Message }): ReactNode {
  switch (message.kind) {
    case 'automation':
      return <IconTile icon="flash" tone="orange" size={AVATAR_SIZE} />;
    case 'discussion':
      return <IconTile icon="chatbubbles" tone="blue" size={AVATAR_SIZE} />;
    case 'user':
      return <MemberAvatar userId={message.senderId} size={AVATAR_SIZE} />;
  }
}
