import { useMemberLookup } from '../../members/hooks/useMemberLookup';

export function useMemberName(): (userId: string | null) => string {
  const getMember = useMemberLookup();
  return (userId) => getMember(userId).displayName;
}
