import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { SectionLabel } from '../../../components/SectionLabel';
import type { TaskGroupName } from '../services/groupTasks';

export function TaskGroupLabel({ name }: { name: TaskGroupName }): ReactNode {
  const { t } = useTranslation('home');
  return (
    <SectionLabel
      label={t(`tasks.groups.${name}`)}
      color={name === 'overdue' ? 'danger' : 'textMuted'}
      style={styles.label}
    />
  );
}

const styles = StyleSheet.create({
  label: { minHeight: 32 },
});
