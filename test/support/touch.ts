import type { Page } from '@playwright/test';
import type { Point } from '../../src/services';

type TouchEventType = 'touchStart' | 'touchMove' | 'touchEnd' | 'touchCancel';

/** Returns a function that sends real touch input. Each of `points` is one finger. */
export async function createTouchDispatcher(page: Page) {
  const session = await page.context().newCDPSession(page);
  return (type: TouchEventType, ...points: Point[]) =>
    session.send('Input.dispatchTouchEvent', {
      type,
      touchPoints: points.map(({ x, y }, id) => ({ x, y, id })),
    });
}
