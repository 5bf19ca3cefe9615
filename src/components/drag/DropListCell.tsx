import { createContext, use, type ReactNode, type Ref } from 'react';
import { StyleSheet, type View, type ViewProps } from 'react-native';
import Animated from 'react-native-reanimated';

import { durations } from '../../theme';
import { getItemTranslation, type DropSlot } from './dropSlot';

export const ITEM_GAP = 10;

export const DropSlotContext = createContext<{ slot: DropSlot | null; isAnimated: boolean }>({
  slot: null,
  isAnimated: false,
});

type DropListCellProps = ViewProps & { index: number; ref?: Ref<View> };

/**
 * Translates a cell out of the drop slot without re-rendering its item.
 *
 * It uses a transition and not a shared value, so that a drop clears the translation in the same
 * commit that reorders the items.
 */
export function DropListCell({ index, style, ...viewProps }: DropListCellProps): ReactNode {
  const { slot, isAnimated } = use(DropSlotContext);
  return (
    <Animated.View
      {...viewProps}
      style={[
        style,
        styles.cell,
        {
          opacity: slot?.sourceIndex === index ? 0 : 1,
          transform: [{ translateY: slot ? getItemTranslation(slot, index) : 0 }],
          transitionProperty: 'transform',
          transitionDuration: isAnimated ? durations.fast : 0,
        },
      ]}
    />
  );
}

const styles = StyleSheet.create({
  cell: { paddingBottom: ITEM_GAP },
});
