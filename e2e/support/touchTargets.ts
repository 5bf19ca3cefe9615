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
 * controls that ignore touches are exempt. The preview ignores `hitSlop`, so the app does not use it.
 */
export function findSmallTargets(page: Page): Promise<string[]> {
  return page
    .locator(CONTROL_SELECTOR)
    .filter({ visible: true })
    .evaluateAll(
      (controls: HTMLElement[], minSize) =>
        controls
          .filter((control) => {
            const { display, pointerEvents } = getComputedStyle(control);
            const isExempt =
              display === 'inline' || (pointerEvents === 'none' && !control.ariaDisabled);
            return !isExempt && Math.min(control.offsetWidth, control.offsetHeight) < minSize;
          })
          .map(
            ({ ariaLabel, innerText, offsetWidth, offsetHeight }) =>
              `${ariaLabel ?? innerText}: ${offsetWidth}×${offsetHeight}`,
          ),
      sizes.touchTarget,
    );
}
