import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { NoAccessView } from '../../../../components/NoAccessView';
import { QueryView } from '../../../../components/QueryView';
import { usePageContent, type LocalPage } from '../../../../sync';
import { useSavePage } from '../../hooks/useSavePage';
import { useSpaceTree } from '../../hooks/useSpaceTree';
import { setTaskItemChecked } from '../../services/pageDocument';
import type { PageParams } from '../../services/pageTree';
import { PageContent } from '../content/PageContent';
import { ChildPageList } from './ChildPageList';
import { DraftNotice } from './DraftNotice';
import { PageSkeleton } from '../PageSkeleton';

interface PageBodyProps extends PageParams {
  /** Leaves a page that does not exist or cannot be read. */
  onLeave: () => void;
}

export function PageBody(props: PageBodyProps): ReactNode {
  const { spaceId, pageId, onLeave } = props;
  const query = useSpaceTree(spaceId);
  return (
    <QueryView query={query} skeleton={<PageSkeleton />} onBack={onLeave}>
      {({ tree }) =>
        tree.getPage(pageId) ? (
          <LoadedPage key={pageId} {...props} childPages={tree.getChildren(pageId)} />
        ) : (
          <NoAccessView onBack={onLeave} />
        )
      }
    </QueryView>
  );
}

function LoadedPage({
  spaceId,
  pageId,
  childPages,
  onLeave,
}: PageBodyProps & { childPages: LocalPage[] }) {
  const { t } = useTranslation('docs');
  const query = usePageContent(spaceId, pageId);
  const savePage = useSavePage();

  return (
    <>
      <DraftNotice pageId={pageId} />
      <QueryView query={query} skeleton={<PageSkeleton />} onBack={onLeave}>
        {(page) => (
          <PageContent
            page={page}
            spaceId={spaceId}
            blankText={t('page.blank')}
            footer={<ChildPageList pages={childPages} />}
            onRefresh={query.refetch}
            onCheckItem={(path, isChecked) =>
              savePage({
                ...page,
                contentJson: setTaskItemChecked(page.contentJson, path, isChecked),
              })
            }
          />
        )}
      </QueryView>
    </>
  );
}
