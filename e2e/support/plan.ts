import type { App } from './App';
import { expect } from './test';

const DRAG_STEP_COUNT = 12;
const MIN_DRAGGED_SCALE = 1.02;

/** Long-presses the plan item named `name` and moves it by `distanceY`, without releasing it. */
export async function startPlanDrag(app: App, name: string | RegExp, distanceY: number) {
  const { page } = app;
  const item = app.getControl(name);
  await item.hover();
  const { x, y, width, height } = (await item.boundingBox())!;
  await page.mouse.down();
  // The pan gesture is active by the time the row has scaled up.
  await expect
    .poll(async () => (await item.boundingBox())!.width)
    .toBeGreaterThan(width * MIN_DRAGGED_SCALE);
  for (let step = 1; step <= DRAG_STEP_COUNT; step++) {
    await page.mouse.move(x + width / 2, y + height / 2 + (distanceY * step) / DRAG_STEP_COUNT);
    await page.evaluate(() => new Promise(requestAnimationFrame));
  }
}
