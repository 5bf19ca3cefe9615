import type { ReactNode } from 'react';

import { AnonymousAvatar, Avatar } from '../../../components/Avatar';
import { useMemberLookup } from '../hooks/useMemberLookup';

export function MemberAvatar({
  userId,
  size,
}: {
  userId: string | null | undefined;
  size?: number;
}): ReactNode {
  const getMember = useMemberLookup();
  const { displayName, avatarUrl, isFormer } = getMember(userId);
  if (isFormer) return <AnonymousAvatar size={size} />;
  return <Avatar name={displayName} avatarUrl={avatarUrl} size={size} />;
}
