import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';

import { AppText } from '../../../../components/AppText';
import { Chip } from '../../../../components/Chip';
import type { IconName } from '../../../../components/Icon';
import { spacing, useLayout } from '../../../../theme';
import { useAnnouncement } from '../../../../utils/useAnnouncement';
import { useProjectView } from '../../hooks/ProjectViewContext';
import { useConditionSummary } from '../../hooks/useConditionSummary';
import { useTaskFilter } from '../../hooks/useTaskFilter';
import { getActiveConditions, type ActiveCondition } from '../../services/taskFilter';

interface ActiveFilterBarProps {
  visibleCount: number;
  totalCount: number;
}

/** Shows why tasks are hidden, since the filter is restored when the project is next opened. */
export function ActiveFilterBar({ visibleCount, totalCount }: ActiveFilterBarProps): ReactNode {
  const { t } = useTranslation('views');
  const { gutter } = useLayout();
  const { projectId, properties } = useProjectView();
  const { filter, setText, setCondition } = useTaskFilter(projectId);
  const text = filter.text.trim();
  const countText = t('filter.resultCount', { visibleCount, totalCount });
  useAnnouncement(countText);

  return (
    <View style={[styles.bar, { paddingRight: gutter }]}>
      <ScrollView
        horizontal
        style={styles.scrollView}
        showsHorizontalScrollIndicator={false}
        contentContainerStyle={[styles.chips, { paddingLeft: gutter }]}
      >
        {text !== '' && <RemovableChip icon="search" label={text} onRemove={() => setText('')} />}
        {getActiveConditions(filter, properties).map(({ property, condition }) => (
          <ConditionChip
            key={property.id}
            property={property}
            condition={condition}
            onRemove={() => setCondition(property.id, null)}
          />
        ))}
      </ScrollView>
      <AppText variant="secondary">{countText}</AppText>
    </View>
  );
}

function ConditionChip({
  property,
  condition,
  onRemove,
}: ActiveCondition & { onRemove: () => void }) {
  const { t } = useTranslation('views');
  const summary = useConditionSummary({ property, condition });
  return (
    <RemovableChip
      label={t('filter.condition', { name: property.name, summary })}
      onRemove={onRemove}
    />
  );
}

interface RemovableChipProps {
  icon?: IconName;
  label: string;
  onRemove: () => void;
}

function RemovableChip({ icon, label, onRemove }: RemovableChipProps) {
  const { t } = useTranslation('views');
  return (
    <View style={styles.chip}>
      <Chip
        icon={icon}
        label={label}
        aria-label={t('filter.remove', { label })}
        trailingIcon="close"
        onPress={onRemove}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  bar: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    marginTop: -spacing.xs,
    marginBottom: spacing.sm,
  },
  scrollView: { flex: 1 },
  chips: { gap: spacing.sm },
  chip: { maxWidth: 280 },
});
