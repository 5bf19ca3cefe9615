import type { StaticScreenProps } from '@react-navigation/native';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { EmptyView } from '../../../components/EmptyView';
import { QueryView } from '../../../components/QueryView';
import { Screen } from '../../../components/Screen';
import { useWorkspaceList } from '../../../contexts/WorkspaceContext';
import { DocsBrowser } from '../components/DocsBrowser';
import { SpaceDialog } from '../components/sidebar/SpaceDialog';
import type { PageParams } from '../services/pageTree';
import { PageSkeleton } from '../components/PageSkeleton';

type DocsScreenProps = StaticScreenProps<Partial<PageParams> | undefined>;

export function DocsScreen({ route }: DocsScreenProps): ReactNode {
  const { t } = useTranslation('docs');
  const query = useWorkspaceList('docSpaces');
  const [isCreatingSpace, setIsCreatingSpace] = useState(false);
  const { spaceId, pageId } = route.params ?? {};
  const hasSidebar = query.isLoading || Boolean(query.data?.length);
  const openSpaceDialog = () => setIsCreatingSpace(true);

  return (
    // The sidebar, and its skeleton, take the place of the screen's title.
    <Screen title={hasSidebar ? undefined : t('title')}>
      <QueryView query={query} skeleton={<PageSkeleton hasSidebar />}>
        {(spaces) =>
          spaces.length > 0 ? (
            <DocsBrowser
              spaces={spaces}
              requestedPage={spaceId && pageId ? { spaceId, pageId } : undefined}
              onCreateSpace={openSpaceDialog}
            />
          ) : (
            <EmptyView
              illustration="docs"
              title={t('empty.noSpacesTitle')}
              hint={t('empty.noSpacesHint')}
              action={{
                label: t('space.create'),
                requiresConnection: true,
                onPress: openSpaceDialog,
              }}
            />
          )
        }
      </QueryView>
      {isCreatingSpace && <SpaceDialog onClose={() => setIsCreatingSpace(false)} />}
    </Screen>
  );
}
