import type { UseMutationResult } from '@tanstack/react-query';

import { updateProject, type ProjectPatch } from '../../../api/generated';
import { useProjectMutation } from './useProjectMutation';

export function useUpdateProject(
  projectId: string,
): UseMutationResult<unknown, Error, ProjectPatch> {
  return useProjectMutation((body: ProjectPatch) => updateProject({ path: { projectId }, body }));
}
