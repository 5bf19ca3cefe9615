import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { EmptyView } from '../../../components/EmptyView';

interface MyTasksEmptyViewProps {
  size?: 'small';
  onCreateTask: () => void;
}

export function MyTasksEmptyView({ size, onCreateTask }: MyTasksEmptyViewProps): ReactNode {
  const { t } = useTranslation('home');

  return (
    <EmptyView
      size={size}
      illustration="tasks"
      title={t('tasks.emptyTitle')}
      hint={t('tasks.emptyHint')}
      action={{ variant: 'secondary', label: t('create.task'), onPress: onCreateTask }}
    />
  );
}
