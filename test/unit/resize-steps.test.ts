import { expect, test } from 'vitest';
import { listResizeSteps } from '../../src/device/resize-steps';

test('a large image is halved until it reaches the target', () => {
  expect(listResizeSteps({ width: 8000, height: 6000 }, { width: 1600, height: 1200 })).toEqual([
    { width: 4000, height: 3000 },
    { width: 2000, height: 1500 },
    { width: 1600, height: 1200 },
  ]);
});
