import { useRef, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { DROP_LAYERS } from './types';
import { useDropZone } from './useDropZone';

/** Wraps a pane, so that a drop on it never reaches a list that is scrolled or drawn beneath it. */
export function DropBarrier({ children }: { children: ReactNode }): ReactNode {
  const viewRef = useRef<View>(null);
  useDropZone(viewRef, { layer: DROP_LAYERS.barrier, accepts: () => false });

  return (
    <View ref={viewRef} collapsable={false} style={styles.container}>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  container: { flex: 1 },
});
