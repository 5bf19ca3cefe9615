function isDragActive(): boolean {
  return document.querySelector('[data-testid="drag-preview"]') !== null;
}

/**
 * On a device, an active gesture cancels the scroll views and the pressable under it. A browser
 * would scroll on a touch drag, and click the dragged element when the pointer is released.
 */
export function installDragEventGuards(): void {
  let dragEndTime: number | null = null;

  window.addEventListener('touchmove', (event) => isDragActive() && event.preventDefault(), {
    capture: true,
    passive: false,
  });
  window.addEventListener(
    'pointerup',
    (event) => {
      if (isDragActive()) dragEndTime = event.timeStamp;
    },
    { capture: true },
  );
  // A click has the time stamp of the release that caused it.
  window.addEventListener(
    'click',
    (event) => event.timeStamp === dragEndTime && event.stopPropagation(),
    { capture: true },
  );
}
