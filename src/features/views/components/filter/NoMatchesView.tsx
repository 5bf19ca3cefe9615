import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { EmptyView } from '../../../../components/EmptyView';
import { useProjectView } from '../../hooks/ProjectViewContext';
import { useTaskFilter } from '../../hooks/useTaskFilter';

export function NoMatchesView(): ReactNode {
  const { t } = useTranslation('views');
  const { projectId } = useProjectView();
  const { clearFilter } = useTaskFilter(projectId);
  return (
    <EmptyView
      illustration="search"
      title={t('empty.noMatches')}
      hint={t('empty.noMatchesHint')}
      secondaryAction={{ label: t('filter.clear'), onPress: clearFilter }}
    />
  );
}
