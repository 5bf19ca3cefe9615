import { addDays } from 'date-fns/addDays';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { MenuRow } from '../../../../components/MenuRow';
import { Popover, type PopoverProps } from '../../../../components/Popover';
import { useDeviceServices } from '../../../../device/DeviceServicesContext';
import { spacing } from '../../../../theme';
import { formatCalendarDate } from '../../../../utils/dates';

/** The width that iOS's inline calendar needs, with padding. */
const CALENDAR_WIDTH = 344;

const SHORTCUTS = [
  { labelKey: 'dates.today', icon: 'today-outline', dayOffset: 0 },
  { labelKey: 'dates.tomorrow', icon: 'sunny-outline', dayOffset: 1 },
  { labelKey: 'value.nextWeek', icon: 'arrow-forward-circle-outline', dayOffset: 7 },
] as const;

interface DateValuePickerProps extends Omit<PopoverProps, 'children'> {
  value: string | null;
  onChange: (date: string | null) => void;
}

/** Shortcuts come first, because Android's calendar is a dialog that covers everything else. */
export function DateValuePicker({
  value,
  onChange,
  ...popoverProps
}: DateValuePickerProps): ReactNode {
  const { t } = useTranslation('tasks');
  const { DatePicker } = useDeviceServices();
  const [isCalendarOpen, setIsCalendarOpen] = useState(false);

  function selectDate(date: string | null): void {
    popoverProps.onClose();
    onChange(date);
  }

  return (
    <Popover width={isCalendarOpen ? CALENDAR_WIDTH : undefined} {...popoverProps}>
      <View style={styles.content}>
        {isCalendarOpen ? (
          <DatePicker value={value} onChange={selectDate} onDismiss={popoverProps.onClose} />
        ) : (
          <>
            {SHORTCUTS.map(({ labelKey, icon, dayOffset }) => (
              <MenuRow
                key={labelKey}
                item={{ label: t(labelKey), icon }}
                onPress={() => selectDate(formatCalendarDate(addDays(new Date(), dayOffset)))}
              />
            ))}
            <MenuRow
              item={{ label: t('value.pickDate'), icon: 'calendar-outline' }}
              onPress={() => setIsCalendarOpen(true)}
            />
            {value !== null && (
              <MenuRow
                item={{ label: t('clear'), icon: 'close-circle-outline' }}
                onPress={() => selectDate(null)}
              />
            )}
          </>
        )}
      </View>
    </Popover>
  );
}

const styles = StyleSheet.create({
  content: { flexShrink: 1, padding: spacing.sm },
});
