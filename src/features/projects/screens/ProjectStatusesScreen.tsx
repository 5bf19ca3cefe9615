import type { StaticScreenProps } from '@react-navigation/native';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { AppText } from '../../../components/AppText';
import { ProjectSubscreen } from '../components/ProjectSubscreen';
import { StatusDialog } from '../components/StatusDialog';
import { StatusList } from '../components/StatusList';
import { useProjectContentQuery } from '../hooks/useProjectContent';
import { MAX_STATUS_COUNT } from '../services/projectLimits';

export function ProjectStatusesScreen({
  route,
}: StaticScreenProps<{ projectId: string }>): ReactNode {
  const { projectId } = route.params;
  const { t } = useTranslation('projects');
  const query = useProjectContentQuery(projectId);
  const [isCreating, setIsCreating] = useState(false);

  return (
    <ProjectSubscreen
      routeName="ProjectStatuses"
      query={query}
      addButton={{
        label: t('statuses.newTitle'),
        isDisabled: query.data?.statuses.length === MAX_STATUS_COUNT,
        onPress: () => setIsCreating(true),
      }}
    >
      {(content) => (
        <>
          <StatusList {...content} />
          <AppText variant="secondary">{t('statuses.hint')}</AppText>
          {isCreating && (
            <StatusDialog projectId={projectId} onClose={() => setIsCreating(false)} />
          )}
        </>
      )}
    </ProjectSubscreen>
  );
}
