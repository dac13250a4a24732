import type { Page } from '@playwright/test';
import type { Point } from '../src/services';

type TouchEventType = 'touchStart' | 'touchMove' | 'touchEnd' | 'touchCancel';

/** Sends real touch input. Each of `points` is one finger. */
type TouchDispatcher = (type: TouchEventType, ...points: Point[]) => Promise<unknown>;

export async function createTouchDispatcher(page: Page): Promise<TouchDispatcher> {
  const session = await page.context().newCDPSession(page);
  return (type, ...points) =>
    session.send('Input.dispatchTouchEvent', {
      type,
      touchPoints: points.map(({ x, y }, id) => ({ x, y, id })),
    });
}
