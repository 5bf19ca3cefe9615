import { useCallback } from 'react';
import { useTranslation } from 'react-i18next';

import type { Member } from '../../../api/generated';
import { useMemberIndex } from '../../../contexts/WorkspaceContext';

export type MemberIdentity = Pick<Member, 'userId' | 'displayName' | 'avatarUrl'> & {
  isFormer?: boolean;
};

/** Returns `getMember`. A `userId` that is null or not in the workspace reads "Former member". */
export function useMemberLookup(): (userId: string | null | undefined) => MemberIdentity {
  const { t } = useTranslation('members');
  const memberIndex = useMemberIndex();

  // The function's identity decides whether memoized rows render again.
  return useCallback(
    (nullableUserId) => {
      const userId = nullableUserId ?? '';
      if (!memberIndex) return { userId, displayName: '', avatarUrl: null };
      return (
        memberIndex.get(userId) ?? {
          userId,
          displayName: t('formerMember'),
          isFormer: true,
          avatarUrl: null,
        }
      );
    },
    [memberIndex, t],
  );
}
