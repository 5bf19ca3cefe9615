import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { SectionLabel } from '../../../components/SectionLabel';
import type { TaskGroupName } from '../services/groupTasks';

interface TaskGroupLabelProps {
  name: TaskGroupName;
  isDense?: boolean;
}

export function TaskGroupLabel({ name, isDense = false }: TaskGroupLabelProps): ReactNode {
  const { t } = useTranslation('home');
  return (
    <SectionLabel
      label={t(`tasks.groups.${name}`)}
      color={name === 'overdue' ? 'danger' : 'textMuted'}
      style={isDense && styles.dense}
    />
  );
}

const styles = StyleSheet.create({
  dense: { minHeight: 32 },
});
