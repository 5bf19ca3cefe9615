import type { StaticScreenProps } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { QueryView } from '../../../components/QueryView';
import { Screen } from '../../../components/Screen';
import { sizes } from '../../../theme';
import { ProjectSettings } from '../components/ProjectSettings';
import { useProjectQuery } from '../hooks/useProjectQuery';

export function ProjectSettingsScreen({
  route,
}: StaticScreenProps<{ projectId: string }>): ReactNode {
  const { t } = useTranslation('projects');
  const query = useProjectQuery(route.params.projectId);

  return (
    <Screen
      title={t('routes.ProjectSettings')}
      subtitle={query.data?.name}
      maxWidth={sizes.formWidth}
      isScrollable
      onRefresh={query.refetch}
    >
      <QueryView query={query}>{(project) => <ProjectSettings project={project} />}</QueryView>
    </Screen>
  );
}
