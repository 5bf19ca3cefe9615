import type { StaticScreenProps } from '@react-navigation/native';
import { useState, type ComponentProps, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { QueryView } from '../../../components/QueryView';
import { Screen } from '../../../components/Screen';
import { useWorkspace, useWorkspaceList } from '../../../contexts/WorkspaceContext';
import { usePageContent } from '../../../sync';
import { PageForm } from '../components/editing/PageForm';
import { usePageDraftCollection } from '../hooks/usePageDrafts';
import { useSpaceTree, type SpaceTree } from '../hooks/useSpaceTree';
import { EMPTY_CONTENT_JSON } from '../services/pageDocument';
import type { PageParams } from '../services/pageTree';
import { PageSkeleton } from '../components/PageSkeleton';

type PageEditorScreenProps = StaticScreenProps<PageParams & { parentId?: string; isNew?: boolean }>;

const BLANK_PAGE = { version: null, title: '', contentJson: EMPTY_CONTENT_JSON };

export function PageEditorScreen({ route }: PageEditorScreenProps): ReactNode {
  const { spaceId, pageId, parentId = null, isNew } = route.params;
  const { id: workspaceId } = useWorkspace();
  const { getDraft } = usePageDraftCollection();
  const [localDraft] = useState(() => {
    const blankDraft = { ...BLANK_PAGE, workspaceId, spaceId, pageId, parentId };
    return getDraft(pageId) ?? (isNew ? blankDraft : undefined);
  });

  // A draft outlives its space, and is then saved into the first one that remains.
  const { data: spaces = [] } = useWorkspaceList('docSpaces');
  const isOrphaned = localDraft !== undefined && !spaces.some(({ id }) => id === spaceId);
  const query = useSpaceTree(isOrphaned ? (spaces[0]?.id ?? spaceId) : spaceId);

  if (!query.data) return <UnloadedEditor query={query} />;
  if (localDraft) return <PageForm {...query.data} defaultDraft={localDraft} />;
  return <SavedPageForm {...query.data} pageId={pageId} />;
}

function SavedPageForm({ space, tree, pageId }: SpaceTree & { pageId: string }) {
  const query = usePageContent(space.id, pageId);
  if (!query.data) return <UnloadedEditor query={query} />;
  const { spaceId, parentId, version, title, contentJson } = query.data;
  const { workspaceId } = space;
  const draft = { workspaceId, spaceId, pageId, parentId, version, title, contentJson };
  return <PageForm space={space} tree={tree} defaultDraft={draft} />;
}

/** The loading, error, offline and "No access" states of a `query` that has no data. */
function UnloadedEditor({ query }: Pick<ComponentProps<typeof QueryView>, 'query'>) {
  const { t } = useTranslation('docs');
  return (
    <Screen title={t('edit')}>
      <QueryView query={query} skeleton={<PageSkeleton />}>
        {() => null}
      </QueryView>
    </Screen>
  );
}
