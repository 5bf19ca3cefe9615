import type { StaticScreenProps } from '@react-navigation/native';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { EmptyView } from '../../../components/EmptyView';
import { ProjectSubscreen } from '../../projects/components/ProjectSubscreen';
import { useProjectContentQuery } from '../../projects/hooks/useProjectContent';
import { canConfigureProject } from '../../projects/services/canConfigureProject';
import { MAX_FIELD_COUNT } from '../../projects/services/projectLimits';
import { FieldDialog } from '../components/FieldDialog';
import { FieldList } from '../components/FieldList';

export function ProjectFieldsScreen({
  route,
}: StaticScreenProps<{ projectId: string }>): ReactNode {
  const { projectId } = route.params;
  const { t } = useTranslation('fields');
  const query = useProjectContentQuery(projectId);
  const [isCreating, setIsCreating] = useState(false);
  const startCreating = () => setIsCreating(true);
  const emptyAction = { label: t('addFirst'), requiresConnection: true, onPress: startCreating };

  return (
    <ProjectSubscreen
      routeName="ProjectFields"
      query={query}
      addButton={{
        label: t('newField'),
        isDisabled: query.data?.fields.length === MAX_FIELD_COUNT,
        onPress: startCreating,
      }}
    >
      {(content) => (
        <>
          {content.fields.length > 0 ? (
            <FieldList {...content} />
          ) : (
            <EmptyView
              illustration="fields"
              title={t('emptyTitle')}
              hint={t('emptyHint')}
              action={canConfigureProject(content.project) ? emptyAction : undefined}
            />
          )}
          {isCreating && (
            <FieldDialog
              projectId={projectId}
              tasks={content.tasks}
              onClose={() => setIsCreating(false)}
            />
          )}
        </>
      )}
    </ProjectSubscreen>
  );
}
