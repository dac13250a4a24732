import { addMonths } from 'date-fns/addMonths';
import { eachDayOfInterval } from 'date-fns/eachDayOfInterval';
import { eachMonthOfInterval } from 'date-fns/eachMonthOfInterval';
import { endOfMonth } from 'date-fns/endOfMonth';
import { type CalendarDate, toCalendarDate, toLocalTime } from './dates';

type PeriodUnit = 'day' | 'month' | 'year' | 'all';

export interface Period {
  unit: PeriodUnit;
  /** The prefix shared by every date in the period: '2026-03-09', '2026-03', '2026' or ''. */
  key: string;
}

/** Both ends are inclusive. */
interface DateRange {
  start: CalendarDate;
  end: CalendarDate;
}

export const PERIOD_KEY_LENGTHS: Record<PeriodUnit, number> = {
  day: 10,
  month: 7,
  year: 4,
  all: 0,
};

export function getPeriod(unit: PeriodUnit, date: CalendarDate): Period {
  return { unit, key: date.slice(0, PERIOD_KEY_LENGTHS[unit]) };
}

export function getDateRange({ unit, key }: Period): DateRange {
  switch (unit) {
    case 'day':
      return { start: key, end: key };
    case 'month':
      return { start: `${key}-01`, end: toCalendarDate(endOfMonth(toLocalTime(key))) };
    case 'year':
      return { start: `${key}-01-01`, end: `${key}-12-31` };
    case 'all':
      return { start: '0000-01-01', end: '9999-12-31' };
  }
}

/** Moves `date` by `stepCount` months or years, clamping the day to the target month. */
export function shiftDate(
  date: CalendarDate,
  unit: 'month' | 'year',
  stepCount: number,
): CalendarDate {
  return toCalendarDate(addMonths(toLocalTime(date), unit === 'year' ? stepCount * 12 : stepCount));
}

/** Lists every day or month that overlaps `range`, in ascending order. */
export function listPeriods(unit: 'day' | 'month', range: DateRange): Period[] {
  const interval = { start: toLocalTime(range.start), end: toLocalTime(range.end) };
  const starts = unit === 'day' ? eachDayOfInterval(interval) : eachMonthOfInterval(interval);
  return starts.map((start) => getPeriod(unit, toCalendarDate(start)));
}
