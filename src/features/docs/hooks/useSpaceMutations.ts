import { useMutation, type UseMutationResult } from '@tanstack/react-query';

import { createDocSpace, deleteDocSpace, updateDocSpace } from '../../../api/generated';
import { useWorkspace } from '../../../contexts/WorkspaceContext';
import { useRefreshList } from '../../../sync';

export interface SpaceValues {
  name: string;
  icon: string;
}

/** Updates the space `spaceId`, or creates a space without one. */
export function useSaveSpace(spaceId?: string): UseMutationResult<unknown, Error, SpaceValues> {
  const { id: workspaceId } = useWorkspace();
  const refreshList = useRefreshList();
  return useMutation({
    mutationFn: (values: SpaceValues) =>
      spaceId
        ? updateDocSpace({ path: { spaceId }, body: values })
        : createDocSpace({ body: { workspaceId, ...values } }),
    onSuccess: () => refreshList('docSpaces'),
  });
}

export function useDeleteSpace(spaceId: string): () => Promise<void> {
  const refreshList = useRefreshList();
  return async () => {
    await deleteDocSpace({ path: { spaceId } });
    await refreshList('docSpaces');
  };
}
