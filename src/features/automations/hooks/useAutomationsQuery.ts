import { useQuery } from '@tanstack/react-query';

import { listAutomations, type Automation } from '../../../api/generated';
import type { LocalQueryResult } from '../../../sync';
import { useMemberLookup } from '../../members/hooks/useMemberLookup';
import { useProjectContentQuery } from '../../projects/hooks/useProjectContent';
import { getAutomationsQueryKey } from '../queryKeys';
import {
  buildAutomationProperties,
  type AutomationContext,
} from '../services/automationProperties';

export interface ProjectAutomations extends AutomationContext {
  automations: Automation[];
}

/** A project's automations, with everything that they refer to. */
export function useAutomationsQuery(
  projectId: string,
): LocalQueryResult<ProjectAutomations | null> {
  const getMember = useMemberLookup();
  const contentQuery = useProjectContentQuery(projectId);
  const listQuery = useQuery({
    queryKey: getAutomationsQueryKey(projectId),
    queryFn: async () => (await listAutomations({ query: { projectId } })).data.items,
  });
  const content = contentQuery.data;
  const data = content &&
    listQuery.data && {
      automations: listQuery.data,
      project: content.project,
      properties: buildAutomationProperties(projectId, content.statuses, content.fields),
      getMember,
    };
  return {
    data,
    error: contentQuery.error ?? listQuery.error,
    isPending: data === undefined,
    refetch: () => Promise.all([contentQuery.refetch(), listQuery.refetch()]),
  };
}
