import { useMutation, type UseMutationResult } from '@tanstack/react-query';

import { useRefreshList } from '../../../sync';

/** A request that stays pending until the project list shows its result. */
export function useProjectMutation<Result, Variables = void>(
  sendRequest: (variables: Variables) => Promise<Result>,
): UseMutationResult<Result, Error, Variables> {
  const refreshList = useRefreshList();
  return useMutation({ mutationFn: sendRequest, onSuccess: () => refreshList('projects') });
}
