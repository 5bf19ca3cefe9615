import type { ReactNode } from 'react';

import type { Project } from '../../../api/generated';
import { QueryView } from '../../../components/QueryView';
import type { LocalQueryResult } from '../../../sync';
import { ProjectRouteFrame, type ProjectRouteFrameProps } from './ProjectRouteFrame';
import { ReadOnlyNotice } from './ReadOnlyNotice';

interface ProjectSubscreenProps<Data> extends Pick<
  ProjectRouteFrameProps,
  'routeName' | 'addButton' | 'pane'
> {
  query: LocalQueryResult<Data | null>;
  children: (data: Data) => ReactNode;
}

/** The scrolling screen of a project's statuses, fields or automations, with its query states. */
export function ProjectSubscreen<Data extends { project: Project }>({
  query,
  children,
  ...frameProps
}: ProjectSubscreenProps<Data>): ReactNode {
  return (
    <ProjectRouteFrame
      project={query.data?.project}
      isScrollable
      onRefresh={query.refetch}
      {...frameProps}
    >
      <QueryView query={query}>
        {(data) => (
          <>
            <ReadOnlyNotice project={data.project} />
            {children(data)}
          </>
        )}
      </QueryView>
    </ProjectRouteFrame>
  );
}
