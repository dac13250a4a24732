import { expect, test } from 'vitest';
import { abbreviateNumber, getPeriodTicks, getValueTicks } from '../../src/domain/chart-axes';
import { getDateRange, listPeriods, shiftDate } from '../../src/domain/periods';

test('stepping back from 31 March gives February', () => {
  expect(shiftDate('2026-03-31', 'month', -1)).toBe('2026-02-28');
});

test('a leap February has 29 days', () => {
  expect(listPeriods('day', getDateRange({ unit: 'month', key: '2024-02' }))).toHaveLength(29);
});

test.each([
  [0, [0, 1]],
  [3, [0, 1, 2, 3]],
  [900, [0, 500, 1000]],
  [12_600, [0, 5000, 10_000, 15_000]],
])('the value ticks for %i are %j', (maxValue, expected) => {
  expect(getValueTicks(maxValue)).toEqual(expected);
});

test('a ten-year chart labels five years', () => {
  const periods = listPeriods('month', { start: '2017-01-01', end: '2026-12-31' });
  expect(getPeriodTicks(periods)).toEqual({ labelUnit: 'year', indexes: [0, 24, 48, 72, 96] });
});

test('axis values are abbreviated per language', () => {
  expect(abbreviateNumber(15_000, 'en')).toBe('15k');
  expect(abbreviateNumber(15_000, 'ja')).toBe('1.5万');
});
