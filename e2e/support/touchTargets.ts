import type { Page } from '@playwright/test';

import { sizes } from '../../src/theme/metrics';

const CONTROL_ROLES = [
  'button',
  'checkbox',
  'combobox',
  'link',
  'menuitem',
  'radio',
  'switch',
  'tab',
];
const CONTROL_SELECTOR = [
  'input',
  'textarea',
  ...CONTROL_ROLES.map((role) => `[role=${role}]`),
].join();

/**
 * Describes each displayed control that is smaller than a touch target. Links inside a sentence and
 * controls that ignore touches are exempt. `hitSlop` does not count: a device clips it to the parent.
 */
export function findSmallTargets(page: Page): Promise<string[]> {
  return page.locator(CONTROL_SELECTOR).evaluateAll(
    (controls: HTMLElement[], minSize) =>
      controls.flatMap((control) => {
        const { offsetWidth, offsetHeight } = control.closest('label') ?? control;
        const { display, pointerEvents } = getComputedStyle(control);
        const size = Math.min(offsetWidth, offsetHeight);
        const isExempt = size === 0 || display === 'inline' || pointerEvents === 'none';
        if (isExempt || size >= minSize) return [];
        return `${control.ariaLabel ?? control.innerText}: ${offsetWidth}×${offsetHeight}`;
      }),
    sizes.touchTarget,
  );
}
