import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { EmptyView } from '../../../components/EmptyView';

export function NoProjectsView(): ReactNode {
  const { t } = useTranslation('chat');
  return (
    <EmptyView
      size="small"
      illustration="projects"
      title={t('project.emptyTitle')}
      hint={t('project.emptyHint')}
    />
  );
}
