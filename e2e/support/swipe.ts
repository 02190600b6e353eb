import type { Locator } from '@playwright/test';

const STEP_COUNT = 10;

/** Drags one finger from the element's centre. */
export async function swipeElement(locator: Locator, { x = 0, y = 0 }): Promise<void> {
  await locator.click({ trial: true });
  const box = await locator.boundingBox();
  if (!box) throw new Error(`${locator} has no bounding box`);
  const getTouchPoints = (fraction: number) => [
    { x: box.x + box.width / 2 + x * fraction, y: box.y + box.height / 2 + y * fraction },
  ];

  const page = locator.page();
  const devTools = await page.context().newCDPSession(page);
  await devTools.send('Input.dispatchTouchEvent', {
    type: 'touchStart',
    touchPoints: getTouchPoints(0),
  });
  for (let step = 1; step <= STEP_COUNT; step++) {
    await devTools.send('Input.dispatchTouchEvent', {
      type: 'touchMove',
      touchPoints: getTouchPoints(step / STEP_COUNT),
    });
  }
  await devTools.send('Input.dispatchTouchEvent', { type: 'touchEnd', touchPoints: [] });
}
