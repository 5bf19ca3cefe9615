import { Children, type PropsWithChildren, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { Card } from './Card';
import { Divider } from './Divider';
import { SectionLabel } from './SectionLabel';

/** A card of rows with dividers between them, as on the settings screens. */
export function ListSection({ title, children }: PropsWithChildren<{ title?: string }>): ReactNode {
  const hasTitle = title !== undefined;
  return (
    <Card style={styles.card}>
      {hasTitle && <SectionLabel label={title} />}
      {Children.map(Children.toArray(children), (row, index) => (
        <>
          {(hasTitle || index > 0) && <Divider />}
          {row}
        </>
      ))}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { paddingVertical: 0 },
});
