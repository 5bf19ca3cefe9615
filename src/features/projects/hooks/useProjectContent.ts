import { useMutation, type UseMutationResult } from '@tanstack/react-query';

import type { Project } from '../../../api/generated';
import { useTaskScope, type LocalQueryResult, type LocalTaskScope } from '../../../sync';
import { useProjectQuery } from './useProjectQuery';

export interface ProjectContent extends LocalTaskScope {
  project: Project;
}

/** A project with its tasks, statuses and fields. `data` is null without access. */
export function useProjectContentQuery(projectId: string): LocalQueryResult<ProjectContent | null> {
  const projectQuery = useProjectQuery(projectId);
  const scopeQuery = useTaskScope(projectId);
  const project = projectQuery.data;
  const data = project && scopeQuery.data && { project, ...scopeQuery.data };
  return {
    data,
    error: projectQuery.error ?? scopeQuery.error,
    isPending: data === undefined,
    refetch: () => Promise.all([projectQuery.refetch(), scopeQuery.refetch()]),
  };
}

/** A request that stays pending until the project's statuses and fields show its result. */
export function useProjectContentMutation<Variables = void>(
  projectId: string,
  sendRequest: (variables: Variables) => Promise<unknown>,
): UseMutationResult<unknown, Error, Variables> {
  const { refetch } = useTaskScope(projectId);
  return useMutation({ mutationFn: sendRequest, onSuccess: () => refetch() });
}
