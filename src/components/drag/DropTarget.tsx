import { useRef, useState, type ReactNode } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';

import { spacing, useTheme } from '../../theme';
import { DropPlaceholder } from './DropPlaceholder';
import { DROP_LAYERS, type DragPayload } from './types';
import { useDropZone } from './useDropZone';

type PayloadOfKind<Kind> = Extract<DragPayload, { kind: Kind }>;

interface DropTargetProps<Kind> {
  accepts: Kind;
  /** Shown over `children` while an accepted payload hovers. */
  label: string;
  onDrop: (payload: PayloadOfKind<Kind>) => void;
  style?: StyleProp<ViewStyle>;
  children: ReactNode;
}

/** An area that accepts one kind of payload, with no position inside it. */
export function DropTarget<Kind extends DragPayload['kind']>({
  accepts,
  label,
  onDrop,
  style,
  children,
}: DropTargetProps<Kind>): ReactNode {
  const { colors } = useTheme();
  const viewRef = useRef<View>(null);
  const [isHovered, setIsHovered] = useState(false);
  const isAccepted = (payload: DragPayload): payload is PayloadOfKind<Kind> =>
    payload.kind === accepts;

  useDropZone(viewRef, {
    layer: DROP_LAYERS.target,
    accepts: isAccepted,
    onHover: () => setIsHovered(true),
    onLeave: () => setIsHovered(false),
    onDrop: ({ session: { payload } }) => {
      if (isAccepted(payload)) onDrop(payload);
    },
  });

  return (
    <View ref={viewRef} collapsable={false} style={style}>
      {children}
      {isHovered && (
        <View style={[styles.overlay, { backgroundColor: colors.surface }]}>
          <DropPlaceholder label={label} style={styles.placeholder} />
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  overlay: {
    position: 'absolute',
    inset: 0,
    padding: spacing.md,
    opacity: 0.94,
    pointerEvents: 'none',
  },
  placeholder: { flex: 1, alignItems: 'center', justifyContent: 'center' },
});
