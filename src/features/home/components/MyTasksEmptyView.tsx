import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { EmptyView } from '../../../components/EmptyView';
import { NewTaskDialog } from './NewTaskDialog';

export function MyTasksEmptyView({ size }: { size?: 'small' }): ReactNode {
  const { t } = useTranslation('home');
  const [isCreating, setIsCreating] = useState(false);

  return (
    <>
      <EmptyView
        size={size}
        illustration="tasks"
        title={t('tasks.emptyTitle')}
        hint={t('tasks.emptyHint')}
        action={{
          variant: 'secondary',
          label: t('create.task'),
          onPress: () => setIsCreating(true),
        }}
      />
      {isCreating && <NewTaskDialog onClose={() => setIsCreating(false)} />}
    </>
  );
}
