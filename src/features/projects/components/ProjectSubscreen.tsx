import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import type { Project } from '../../../api/generated';
import { QueryView } from '../../../components/QueryView';
import { Screen } from '../../../components/Screen';
import type { LocalQueryResult } from '../../../sync';
import { sizes } from '../../../theme';
import { canConfigureProject } from '../services/canConfigureProject';
import type { ProjectRouteName } from '../services/projectRoutes';
import { AddButton, type AddButtonProps } from './AddButton';
import { ReadOnlyNotice } from './ReadOnlyNotice';

interface ProjectSubscreenProps<Data> {
  routeName: ProjectRouteName;
  query: LocalQueryResult<Data | null>;
  /** Displayed only to a user who can configure the project. */
  addButton?: AddButtonProps;
  pane?: ReactNode;
  children: (data: Data) => ReactNode;
}

/** The frame of the screens that list a project's statuses, fields and automations. */
export function ProjectSubscreen<Data extends { project: Project }>({
  routeName,
  query,
  addButton,
  pane,
  children,
}: ProjectSubscreenProps<Data>): ReactNode {
  const { t } = useTranslation('projects');
  const project = query.data?.project;

  return (
    <Screen
      title={t(`routes.${routeName}`)}
      subtitle={project?.name}
      maxWidth={sizes.listWidth}
      isScrollable
      onRefresh={query.refetch}
      actions={project && addButton && canConfigureProject(project) && <AddButton {...addButton} />}
      pane={pane}
    >
      <QueryView query={query}>
        {(data) => (
          <>
            <ReadOnlyNotice project={data.project} />
            {children(data)}
          </>
        )}
      </QueryView>
    </Screen>
  );
}
