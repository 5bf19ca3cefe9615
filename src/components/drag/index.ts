export { Draggable } from './Draggable';
export { DragProvider } from './DragProvider';
export { DropBarrier } from './DropBarrier';
export { DropList } from './DropList';
export { DropTarget } from './DropTarget';
export type { DragPayload } from './types';
export { useAutoScroll } from './useAutoScroll';
