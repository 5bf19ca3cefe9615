import { useEffect } from 'react';

import { useWorkspace, useWorkspaceList } from '../../../contexts/WorkspaceContext';
import { usePreference } from '../../../sync';
import { buildConversationSections } from '../services/conversationSections';

/** Without `requestedId`, returns the previous selection, or else the first listed conversation. */
export function useSelectedConversationId(requestedId: string | undefined): string | undefined {
  const workspace = useWorkspace();
  const { data: conversations = [] } = useWorkspaceList('conversations');
  const [previousId, setPreviousId] = usePreference(`selectedConversationId/${workspace.id}`, '');

  const listedIds = buildConversationSections(conversations, workspace.permissions.canUseChannels)
    .flatMap((section) => section.data)
    .map(({ id }) => id);
  const selectedId = requestedId ?? (listedIds.includes(previousId) ? previousId : listedIds[0]);

  useEffect(() => {
    if (selectedId) setPreviousId(selectedId);
  }, [selectedId, setPreviousId]);
  return selectedId;
}
