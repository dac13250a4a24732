import { type CalendarDate, toCalendarDate } from '../../domain/dates';
import { useServices } from '../contexts';

/** Reads the clock on every render, so the value is right after midnight. */
export function useToday(): CalendarDate {
  return toCalendarDate(useServices().clock.getCurrentTime());
}
