import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';

import { Button } from '../../../../components/Button';
import { Divider } from '../../../../components/Divider';
import { PaneHeader } from '../../../../components/PaneHeader';
import { SearchField } from '../../../../components/SearchField';
import { spacing } from '../../../../theme';
import { useBackHandler } from '../../../../utils/useBackHandler';
import type { TaskProperty } from '../../../tasks/services/taskProperties';
import { useTaskFilter } from '../../hooks/useTaskFilter';
import { countActiveCriteria, getCondition } from '../../services/taskFilter';
import { ConditionEditor } from './ConditionEditor';
import { FilterPresets } from './FilterPresets';
import { FilterPropertyRow } from './FilterPropertyRow';

/** The search field covers these. */
const SEARCHED_PROPERTY_IDS = ['title', 'description'];

interface FilterPanelProps {
  projectId: string;
  properties: TaskProperty[];
  onClose: () => void;
}

export function FilterPanel({ projectId, properties, onClose }: FilterPanelProps): ReactNode {
  const { t } = useTranslation('views');
  const { filter, setText, clearFilter } = useTaskFilter(projectId);
  const [editedPropertyId, setEditedPropertyId] = useState<string | null>(null);
  const editedProperty = properties.find(({ id }) => id === editedPropertyId);
  const closeEditor = () => setEditedPropertyId(null);
  useBackHandler(editedProperty !== undefined, closeEditor);

  return (
    <>
      {editedProperty ? (
        <>
          <PaneHeader
            title={editedProperty.name}
            onBack={closeEditor}
            style={styles.editorHeader}
          />
          <ConditionEditor property={editedProperty} />
        </>
      ) : (
        <>
          <SearchField
            label={t('filter.search')}
            value={filter.text}
            onChangeText={setText}
            containerStyle={styles.search}
          />
          <ScrollView keyboardShouldPersistTaps="handled" style={styles.properties}>
            <FilterPresets projectId={projectId} />
            {properties
              .filter(({ id }) => !SEARCHED_PROPERTY_IDS.includes(id))
              .map((property) => (
                <FilterPropertyRow
                  key={property.id}
                  property={property}
                  condition={getCondition(filter, property)}
                  onPress={() => setEditedPropertyId(property.id)}
                />
              ))}
          </ScrollView>
        </>
      )}
      <Divider />
      <View style={styles.footer}>
        <Button
          variant="link"
          label={t('filter.clear')}
          isDisabled={countActiveCriteria(filter, properties) === 0}
          onPress={clearFilter}
        />
        <Button label={t('done')} onPress={onClose} />
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  editorHeader: { minHeight: 52, paddingLeft: spacing.xl },
  search: { margin: spacing.lg, marginBottom: spacing.sm },
  properties: { flexGrow: 0, maxHeight: 400, marginBottom: spacing.sm },
  footer: {
    flexDirection: 'row',
    justifyContent: 'space-between',
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md,
  },
});
