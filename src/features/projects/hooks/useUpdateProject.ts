import type { UseMutationResult } from '@tanstack/react-query';

import { updateProject, type ProjectPatch } from '../../../api/generated';
import { useListMutation } from '../../../sync';

export function useUpdateProject(
  projectId: string,
): UseMutationResult<unknown, Error, ProjectPatch> {
  return useListMutation('projects', (body: ProjectPatch) =>
    updateProject({ path: { projectId }, body }),
  );
}
