import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '../../../components/AppText';
import { InlineError } from '../../../components/InlineError';
import { spacing } from '../../../theme';

interface ChipFieldProps {
  role: 'radiogroup' | 'group';
  label: string;
  hint?: string;
  error?: string;
  children: ReactNode;
}

export function ChipField({ role, label, hint, error, children }: ChipFieldProps): ReactNode {
  return (
    <View style={styles.field}>
      <AppText variant="bodyStrong">{label}</AppText>
      <View role={role} aria-label={label} style={styles.chips}>
        {children}
      </View>
      {hint !== undefined && <AppText variant="secondary">{hint}</AppText>}
      <InlineError message={error} />
    </View>
  );
}

const styles = StyleSheet.create({
  field: { gap: spacing.xs },
  chips: { flexDirection: 'row', flexWrap: 'wrap', columnGap: spacing.sm },
});
