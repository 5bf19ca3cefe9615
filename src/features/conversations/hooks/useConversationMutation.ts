import { useMutation, type UseMutationResult } from '@tanstack/react-query';

import { useRefreshList } from '../../../sync';

/** A request that stays pending until the conversation list shows its result. */
export function useConversationMutation<Result, Variables = void>(
  mutationFn: (variables: Variables) => Promise<Result>,
): UseMutationResult<Result, Error, Variables> {
  const refreshList = useRefreshList();
  return useMutation({ mutationFn, onSuccess: () => refreshList('conversations') });
}
