import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import type { Status } from '../../../api/generated';
import { OptionPicker } from '../../../components/OptionPicker';
import type { PopoverProps } from '../../../components/Popover';
import { buildStatusOptions } from '../../projects/components/StatusPill';

interface StatusPickerProps extends Omit<PopoverProps, 'children'> {
  statuses: Status[];
  selectedId: string;
  onSelect: (statusId: string) => void;
}

export function StatusPicker({
  statuses,
  selectedId,
  ...pickerProps
}: StatusPickerProps): ReactNode {
  const { t } = useTranslation('tasks');
  return (
    <OptionPicker
      title={t('properties.statusId')}
      options={buildStatusOptions(statuses)}
      selectedValues={[selectedId]}
      {...pickerProps}
    />
  );
}
