import type { PropsWithChildren, ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { Card } from '../../../components/Card';
import { spacing } from '../../../theme';
import { SectionHeading, type SectionHeadingProps } from './SectionHeading';

export function SectionCard({
  children,
  ...headingProps
}: PropsWithChildren<SectionHeadingProps>): ReactNode {
  return (
    <Card role="region" aria-label={headingProps.title} style={styles.card}>
      <SectionHeading {...headingProps} />
      {children}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { paddingTop: spacing.xs, paddingBottom: 0 },
});
