import { ImpactFeedbackStyle, impactAsync } from 'expo-haptics';
import { useEffect, useState, type ReactNode } from 'react';
import { View } from 'react-native';
import { useSharedValue } from 'react-native-reanimated';

import { useLayout } from '../../theme';
import { ReorderableRow } from './ReorderableRow';

/** Fits a ListRow with a subtitle. */
const BASE_ROW_HEIGHT = 64;

interface ReorderableListProps<Item> {
  items: readonly Item[];
  /** The drag handle is hidden from screen readers, so a row must offer another way to move. */
  renderItem: (item: Item, index: number) => ReactNode;
  /** The dropped order stays on screen until the returned promise settles. */
  onMove: (item: Item, index: number) => unknown;
  isDisabled?: boolean;
}

/** A short list, not virtualized, whose rows are dragged by a handle. */
export function ReorderableList<Item extends { id: string }>({
  items,
  renderItem,
  onMove,
  isDisabled = false,
}: ReorderableListProps<Item>): ReactNode {
  const rowHeight = BASE_ROW_HEIGHT * useLayout().fontScale;
  const displayedIds = useSharedValue(items.map(({ id }) => id));
  const [isMoving, setIsMoving] = useState(false);

  useEffect(() => {
    if (!isMoving) displayedIds.set(items.map(({ id }) => id));
  }, [displayedIds, isMoving, items]);

  async function dropItem(item: Item, index: number) {
    if (items[index] !== item) {
      await Promise.allSettled([onMove(item, index), impactAsync(ImpactFeedbackStyle.Light)]);
    }
    setIsMoving(false);
  }

  return (
    <View style={{ height: items.length * rowHeight }}>
      {items.map((item, index) => (
        <ReorderableRow
          key={item.id}
          id={item.id}
          index={index}
          displayedIds={displayedIds}
          height={rowHeight}
          isDisabled={isDisabled}
          onDragStart={() => setIsMoving(true)}
          onDrop={(dropIndex) => void dropItem(item, dropIndex)}
        >
          {renderItem(item, index)}
        </ReorderableRow>
      ))}
    </View>
  );
}
