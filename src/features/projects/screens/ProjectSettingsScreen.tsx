import type { StaticScreenProps } from '@react-navigation/native';
import type { ReactNode } from 'react';

import { QueryView } from '../../../components/QueryView';
import { sizes } from '../../../theme';
import { ProjectRouteFrame } from '../components/ProjectRouteFrame';
import { ProjectSettings } from '../components/ProjectSettings';
import { useProjectQuery } from '../hooks/useProjectQuery';

export function ProjectSettingsScreen({
  route,
}: StaticScreenProps<{ projectId: string }>): ReactNode {
  const query = useProjectQuery(route.params.projectId);

  return (
    <ProjectRouteFrame
      routeName="ProjectSettings"
      project={query.data}
      maxWidth={sizes.formWidth}
      isScrollable
      onRefresh={query.refetch}
    >
      <QueryView query={query}>{(project) => <ProjectSettings project={project} />}</QueryView>
    </ProjectRouteFrame>
  );
}
