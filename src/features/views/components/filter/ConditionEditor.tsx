import { xor } from 'es-toolkit';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { OptionList } from '../../../../components/OptionList';
import { SearchField } from '../../../../components/SearchField';
import { TextField } from '../../../../components/TextField';
import { spacing } from '../../../../theme';
import { NUMBER_KEYBOARD_TYPE } from '../../../tasks/components/properties/PropertyInput';
import { parsePropertyInput } from '../../../tasks/services/propertyText';
import type { TaskProperty } from '../../../tasks/services/taskProperties';
import { useFilterChoices } from '../../hooks/useFilterChoices';
import { useTaskFilter } from '../../hooks/useTaskFilter';
import { getCondition } from '../../services/taskFilter';

/** Edits the filter's condition on one property. Each change applies at once. */
export function ConditionEditor({ property }: { property: TaskProperty }): ReactNode {
  const { t } = useTranslation('views');
  const { filter, setCondition } = useTaskFilter(property.projectId);
  const options = useFilterChoices(property);
  const condition = getCondition(filter, property);

  switch (condition.type) {
    case 'choices':
      return (
        <OptionList
          isMultiple
          options={options}
          selectedValues={condition.choices}
          onSelect={(choice) =>
            setCondition(property.id, { ...condition, choices: xor(condition.choices, [choice]) })
          }
        />
      );
    case 'text':
      return (
        <View style={styles.fields}>
          <SearchField
            label={t('filter.contains')}
            value={condition.text}
            onChangeText={(text) => setCondition(property.id, { ...condition, text })}
            containerStyle={styles.field}
          />
        </View>
      );
    case 'range':
      return (
        <View style={styles.fields}>
          {(['min', 'max'] as const).map((bound) => (
            <TextField
              key={bound}
              label={t(`filter.${bound}`)}
              value={condition[bound]}
              error={parsePropertyInput(property, condition[bound]).error}
              keyboardType={NUMBER_KEYBOARD_TYPE}
              onChangeText={(text) => setCondition(property.id, { ...condition, [bound]: text })}
              containerStyle={styles.field}
            />
          ))}
        </View>
      );
  }
}

const styles = StyleSheet.create({
  fields: { flexDirection: 'row', gap: spacing.md, padding: spacing.lg },
  field: { flex: 1 },
});
