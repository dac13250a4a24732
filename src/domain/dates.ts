import { lightFormat } from 'date-fns/lightFormat';
import { parseISO } from 'date-fns/parseISO';

/** A calendar day as YYYY-MM-DD. It has no time zone, so changing zones never moves it. */
export type CalendarDate = string;

export function toCalendarDate(localTime: Date): CalendarDate {
  return lightFormat(localTime, 'yyyy-MM-dd');
}

/** Returns the local start of a YYYY-MM-DD, YYYY-MM or YYYY value. */
export function toLocalTime(date: string): Date {
  return parseISO(date);
}
