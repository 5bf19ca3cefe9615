import type { ReactNode } from 'react';

import { AvatarStack } from '../../../components/AvatarStack';
import { useMemberLookup } from '../hooks/useMemberLookup';

interface MemberAvatarStackProps {
  userIds: readonly string[];
  size?: number;
}

export function MemberAvatarStack({ userIds, ...stackProps }: MemberAvatarStackProps): ReactNode {
  const getMember = useMemberLookup();
  return <AvatarStack users={userIds.map(getMember)} {...stackProps} />;
}
