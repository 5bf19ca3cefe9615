import { useMutation, type UseMutationResult } from '@tanstack/react-query';

import { useRefreshList } from '../../../sync';

/** A request that stays pending until the automation list shows its result. */
export function useAutomationMutation<Variables = void>(
  sendRequest: (variables: Variables) => Promise<unknown>,
): UseMutationResult<unknown, Error, Variables> {
  const refreshList = useRefreshList();
  return useMutation({ mutationFn: sendRequest, onSuccess: () => refreshList('automations') });
}
