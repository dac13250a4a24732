import type { Period } from './periods';

const MAX_VALUE_INTERVALS = 4;
const MAX_YEAR_LABELS = 5;

/** Returns round integer ticks from 0 up to at least `maxValue`. */
export function getValueTicks(maxValue: number): number[] {
  const minStep = Math.max(1, maxValue / MAX_VALUE_INTERVALS);
  const magnitude = 10 ** Math.floor(Math.log10(minStep));
  const step = magnitude * ([1, 2, 5].find((factor) => factor * magnitude >= minStep) ?? 10);
  const intervalCount = Math.max(1, Math.ceil(maxValue / step));
  return Array.from({ length: intervalCount + 1 }, (_, index) => index * step);
}

interface PeriodTicks {
  labelUnit: 'day' | 'month' | 'year';
  indexes: number[];
}

/** Selects the bars to label, few enough that the labels fit a 320-point screen. */
export function getPeriodTicks(periods: Period[]): PeriodTicks {
  const indexes = periods.map((_, index) => index);
  if (periods[0]?.unit === 'day') {
    return { labelUnit: 'day', indexes: indexes.filter((index) => index === 0 || index % 5 === 4) };
  }
  if (periods.length <= 12) {
    const stride = periods.length > 6 ? 2 : 1;
    return { labelUnit: 'month', indexes: indexes.filter((index) => index % stride === 0) };
  }
  const januaryIndexes = indexes.filter((index) => periods[index]?.key.endsWith('-01'));
  const stride = Math.ceil(januaryIndexes.length / MAX_YEAR_LABELS);
  return { labelUnit: 'year', indexes: januaryIndexes.filter((_, index) => index % stride === 0) };
}

/** Abbreviates an axis value. Hermes on iOS has no compact number notation. */
export function abbreviateNumber(value: number, language: string): string {
  if (language === 'ja') return value >= 10_000 ? `${value / 10_000}万` : `${value}`;
  if (value >= 1_000_000) return `${value / 1_000_000}M`;
  return value >= 1000 ? `${value / 1000}k` : `${value}`;
}
