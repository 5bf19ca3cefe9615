import { isEqual } from 'es-toolkit';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Chip } from '../../../../components/Chip';
import { useUser } from '../../../../contexts/SessionContext';
import { spacing } from '../../../../theme';
import { useTaskFilter } from '../../hooks/useTaskFilter';
import type { PropertyCondition } from '../../services/taskFilter';

/** One-tap toggles for the most common conditions. */
export function FilterPresets({ projectId }: { projectId: string }): ReactNode {
  const { t } = useTranslation('views');
  const user = useUser();
  const { filter, setCondition } = useTaskFilter(projectId);
  const presets = [
    { label: t('filter.myTasks'), propertyId: 'assigneeIds', choice: user.id },
    { label: t('filter.overdue'), propertyId: 'dueDate', choice: 'past' },
    { label: t('filter.highPriority'), propertyId: 'priority', choice: 'high' },
  ];

  return (
    <View style={styles.presets}>
      {presets.map(({ label, propertyId, choice }) => {
        const condition: PropertyCondition = { type: 'choices', choices: [choice] };
        const isSelected = isEqual(filter.conditionsByPropertyId[propertyId], condition);
        return (
          <Chip
            key={propertyId}
            label={label}
            isSelected={isSelected}
            onPress={() => setCondition(propertyId, isSelected ? null : condition)}
          />
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  presets: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    columnGap: spacing.sm,
    paddingHorizontal: spacing.lg,
    paddingBottom: spacing.xs,
  },
});
