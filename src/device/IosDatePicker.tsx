import DateTimePicker from '@react-native-community/datetimepicker';
import { parseISO } from 'date-fns/parseISO';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, ScrollView, StyleSheet, Text } from 'react-native';

import { sizes, spacing, typography, useTheme } from '../theme';
import { formatCalendarDate } from '../utils/dates';
import type { DatePickerProps } from './DeviceServices';

/**
 * The selection is confirmed with a button, because the calendar reports a change when the month
 * wheel turns, and none when the preselected day is tapped.
 */
export function IosDatePicker({ value, onChange }: DatePickerProps): ReactNode {
  const { t } = useTranslation();
  const { colors, isDark } = useTheme();
  const [selectedDate, setSelectedDate] = useState(() => (value ? parseISO(value) : new Date()));

  return (
    <ScrollView alwaysBounceVertical={false} contentContainerStyle={styles.content}>
      <DateTimePicker
        testID="calendar"
        mode="date"
        display="inline"
        value={selectedDate}
        accentColor={colors.accentText}
        themeVariant={isDark ? 'dark' : 'light'}
        onValueChange={(_event, date) => setSelectedDate(date)}
      />
      <Pressable
        role="button"
        onPress={() => onChange(formatCalendarDate(selectedDate))}
        style={({ pressed }) => [styles.button, pressed && styles.pressed]}
      >
        <Text style={[typography.bodyStrong, { color: colors.accentText }]}>{t('done')}</Text>
      </Pressable>
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  content: { alignItems: 'center' },
  button: {
    alignSelf: 'flex-end',
    justifyContent: 'center',
    minHeight: sizes.touchTarget,
    paddingHorizontal: spacing.lg,
  },
  pressed: { opacity: 0.65 },
});
