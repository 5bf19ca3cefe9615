import { useCallback } from 'react';
import { useTranslation } from 'react-i18next';

import type { Member } from '../../../api/generated';
import { useWorkspaceList } from '../../../contexts/WorkspaceContext';

export type MemberIdentity = Pick<Member, 'userId' | 'displayName' | 'avatarUrl'>;

// Every row of a list calls the hook, so the index is built once per member list, not per caller.
const indexCache = new WeakMap<Member[], Map<string, Member>>();

function getMemberIndex(members: Member[]): Map<string, Member> {
  const index =
    indexCache.get(members) ?? new Map(members.map((member) => [member.userId, member]));
  indexCache.set(members, index);
  return index;
}

/** Returns `getMember`. A `userId` that is null or not in the workspace reads "Former member". */
export function useMemberLookup(): (userId: string | null | undefined) => MemberIdentity {
  const { t } = useTranslation('members');
  const { data: members } = useWorkspaceList('members');

  // The function's identity decides whether memoized rows render again.
  return useCallback(
    (nullableUserId) => {
      const userId = nullableUserId ?? '';
      if (!members) return { userId, displayName: '', avatarUrl: null };
      return (
        getMemberIndex(members).get(userId) ?? {
          userId,
          displayName: t('formerMember'),
          avatarUrl: null,
        }
      );
    },
    [members, t],
  );
}
