import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { StyleProp, ViewStyle } from 'react-native';

import { SelectField } from '../../../../components/SelectField';
import { PROPERTY_ICONS, type TaskProperty } from '../../../tasks/services/taskProperties';

interface PropertySelectProps {
  label: string;
  properties: readonly TaskProperty[];
  value: string | null;
  placeholder?: string;
  onChange: (propertyId: string) => void;
  style?: StyleProp<ViewStyle>;
}

export function PropertySelect({ properties, ...selectProps }: PropertySelectProps): ReactNode {
  const { t } = useTranslation('automations');
  return (
    <SelectField
      isLabelHidden
      placeholder={t('builder.chooseField')}
      options={properties.map(({ id, name, type }) => ({
        value: id,
        label: name,
        icon: PROPERTY_ICONS[type],
      }))}
      {...selectProps}
    />
  );
}
