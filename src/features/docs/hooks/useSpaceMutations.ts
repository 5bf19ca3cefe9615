import type { UseMutationResult } from '@tanstack/react-query';

import { createDocSpace, deleteDocSpace, updateDocSpace } from '../../../api/generated';
import { useWorkspace } from '../../../contexts/WorkspaceContext';
import { useListMutation } from '../../../sync';

export interface SpaceValues {
  name: string;
  icon: string;
}

/** Updates the space `spaceId`, or creates a space without one. */
export function useSaveSpace(spaceId?: string): UseMutationResult<unknown, Error, SpaceValues> {
  const { id: workspaceId } = useWorkspace();
  return useListMutation('docSpaces', (values: SpaceValues) =>
    spaceId
      ? updateDocSpace({ path: { spaceId }, body: values })
      : createDocSpace({ body: { workspaceId, ...values } }),
  );
}

export function useDeleteSpace(spaceId: string): () => Promise<unknown> {
  return useListMutation('docSpaces', () => deleteDocSpace({ path: { spaceId } })).mutateAsync;
}
