import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '../../../../components/AppText';
import { Checkbox } from '../../../../components/Checkbox';
import { sizes } from '../../../../theme';
import type { NodePath } from '../../services/pageDocument';
import { pageMetrics } from '../../services/pageMetrics';
import { usePageContentOptions } from './PageContentContext';

interface MarkedItemRowProps {
  marker: string;
  children: ReactNode;
}

export function MarkedItemRow({ marker, children }: MarkedItemRowProps): ReactNode {
  return (
    <View role="listitem" style={styles.row}>
      <AppText variant="page" align="right" style={styles.marker}>
        {marker}
      </AppText>
      <View style={styles.content}>{children}</View>
    </View>
  );
}

interface TaskItemRowProps {
  label: string;
  isChecked: boolean;
  path: NodePath;
  children: ReactNode;
}

export function TaskItemRow({ label, isChecked, path, children }: TaskItemRowProps): ReactNode {
  const { onCheckItem } = usePageContentOptions();
  return (
    <View role="listitem" style={styles.row}>
      <Checkbox
        label={label}
        value={isChecked}
        isDisabled={!onCheckItem}
        onChange={(value) => onCheckItem?.(path, value)}
        style={styles.checkbox}
      />
      <View style={[styles.content, styles.taskContent]}>{children}</View>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'flex-start' },
  marker: { minWidth: pageMetrics.markerWidth, paddingRight: pageMetrics.markerGap },
  checkbox: { marginLeft: pageMetrics.markerWidth - sizes.touchTarget },
  content: { flex: 1, gap: pageMetrics.listGap },
  taskContent: { paddingVertical: pageMetrics.taskItemPadding },
});
