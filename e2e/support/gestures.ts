import type { Locator } from '@playwright/test';

const LONG_PRESS_DURATION_MS = 700;
const MOVE_STEP_COUNT = 12;

interface Point {
  x: number;
  y: number;
}

async function getCenter(locator: Locator): Promise<Point> {
  const box = await locator.boundingBox();
  if (!box) throw new Error(`${locator} is not visible`);
  return { x: box.x + box.width / 2, y: box.y + box.height / 2 };
}

async function pressAndHold(locator: Locator): Promise<void> {
  await locator.hover();
  await locator.page().mouse.down();
  await locator.page().waitForTimeout(LONG_PRESS_DURATION_MS);
}

export async function longPress(locator: Locator): Promise<void> {
  await pressAndHold(locator);
  await locator.page().mouse.up();
}

/** Long-presses `source` and moves it over `target`, leaving the pointer down. */
export async function startDrag(source: Locator, target: Locator | Point): Promise<void> {
  await pressAndHold(source);
  const { x, y } = 'x' in target ? target : await getCenter(target);
  await source.page().mouse.move(x, y, { steps: MOVE_STEP_COUNT });
  // The drop target is computed on an animation frame.
  await source.page().evaluate(() => new Promise(requestAnimationFrame));
}

export async function dragAndDrop(source: Locator, target: Locator | Point): Promise<void> {
  await startDrag(source, target);
  await source.page().mouse.up();
}
