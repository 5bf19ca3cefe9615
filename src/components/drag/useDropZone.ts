import { use, useEffect, useId, type RefObject } from 'react';
import type { View } from 'react-native';

import { DragContext } from './DragContext';
import { measureView } from './measureView';
import type { DropZone } from './types';

/** Registers the view as a drop zone of the enclosing `DragProvider`, if there is one. */
export function useDropZone(
  viewRef: RefObject<View | null>,
  zone: Omit<DropZone, 'getRect'>,
): void {
  const controller = use(DragContext)?.controller;
  const zoneId = useId();

  useEffect(
    () => controller?.registerZone(zoneId, { ...zone, getRect: () => measureView(viewRef) }),
    [controller, viewRef, zone, zoneId],
  );
}
