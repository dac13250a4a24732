import { expect, test } from 'vitest';
import { fitRect } from '../../src/domain/geometry';

const LANDSCAPE = { width: 400, height: 200 };
const FRAME = { x: 10, y: 20, width: 100, height: 100 };

test('a covering rectangle overflows its frame equally on both sides', () => {
  expect(fitRect(LANDSCAPE, FRAME, 'cover')).toEqual({ x: -40, y: 20, width: 200, height: 100 });
});

test('a contained rectangle is centred in its frame', () => {
  expect(fitRect(LANDSCAPE, FRAME, 'contain')).toEqual({ x: 10, y: 45, width: 100, height: 50 });
});
