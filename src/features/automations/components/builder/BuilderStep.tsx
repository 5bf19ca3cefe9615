import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '../../../../components/AppText';
import { Card } from '../../../../components/Card';
import { InlineError } from '../../../../components/InlineError';
import { radius, spacing, useTheme } from '../../../../theme';
import type { TaskProperty } from '../../../tasks/services/taskProperties';

export interface StepProps<Clause> {
  clause: Clause;
  properties: TaskProperty[];
  error?: string;
  onChange: (clause: Clause) => void;
}

interface BuilderStepProps {
  stepNumber: number;
  title: string;
  titleNote?: string;
  action?: ReactNode;
  error?: string;
  children: ReactNode;
}

export function BuilderStep({
  stepNumber,
  title,
  titleNote,
  action,
  error,
  children,
}: BuilderStepProps): ReactNode {
  const { colors } = useTheme();
  return (
    <Card style={styles.card}>
      <View style={styles.header}>
        <View style={[styles.badge, { backgroundColor: colors.accentFill }]}>
          <AppText variant="caption" weight="bold" color="onAccent" maxFontSizeMultiplier={1.3}>
            {stepNumber}
          </AppText>
        </View>
        <AppText role="heading" variant="bodyStrong" style={styles.title}>
          {title}
          {titleNote !== undefined && <AppText color="textMuted"> {titleNote}</AppText>}
        </AppText>
        <View style={styles.action}>{action}</View>
      </View>
      {children}
      <InlineError message={error} />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.sm, padding: spacing.md },
  header: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm, marginBottom: 2 },
  badge: {
    alignItems: 'center',
    justifyContent: 'center',
    width: 24,
    height: 24,
    borderRadius: radius.full,
  },
  title: { flex: 1 },
  // The action's touch target overlaps the card's padding, so the header keeps its height.
  action: { margin: -10 },
});
