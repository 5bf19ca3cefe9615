import type { ReactNode } from 'react';

import type { DatePickerProps } from '../../src/device/DeviceServices';
import { fontFamilies, radius, spacing, typography, useTheme } from '../../src/theme';

export function BrowserDatePicker({ value, onChange }: DatePickerProps): ReactNode {
  const { colors, isDark } = useTheme();
  return (
    <input
      type="date"
      aria-label="Date"
      data-testid="date-picker"
      // While the year is being typed, the input reports years such as 0002.
      min="1000-01-01"
      max="9999-12-31"
      required
      defaultValue={value ?? ''}
      onChange={({ target }) => target.validity.valid && onChange(target.value)}
      style={{
        padding: spacing.md,
        border: `1px solid ${colors.border}`,
        borderRadius: radius.control,
        background: colors.background,
        color: colors.text,
        colorScheme: isDark ? 'dark' : 'light',
        fontFamily: fontFamilies.regular,
        fontSize: typography.body.fontSize,
      }}
    />
  );
}
