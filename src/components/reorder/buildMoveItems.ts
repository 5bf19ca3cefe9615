import { i18n } from '../../i18n';
import type { MenuItem } from '../Menu';

/** Returns "Move up" and "Move down" for the item at `index`, without a move past either end. */
export function buildMoveItems(
  index: number,
  itemCount: number,
  onMove: (targetIndex: number) => unknown,
): MenuItem[] {
  const moves = [
    { label: i18n.t('moveUp'), icon: 'arrow-up', targetIndex: index - 1 },
    { label: i18n.t('moveDown'), icon: 'arrow-down', targetIndex: index + 1 },
  ] as const;
  return moves
    .filter(({ targetIndex }) => targetIndex >= 0 && targetIndex < itemCount)
    .map(({ label, icon, targetIndex }) => ({ label, icon, onPress: () => onMove(targetIndex) }));
}
