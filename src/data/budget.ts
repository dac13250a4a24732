import { between, sql } from 'drizzle-orm';
import type { CalendarDate } from '../domain/dates';
import { getDateRange, getPeriod } from '../domain/periods';
import { type Db, requireFirstRow } from './database';
import { pulls } from './schema';

/** Returns the total amount of the pulls in the calendar month that contains `date`. */
export async function getMonthSpend(db: Db, date: CalendarDate): Promise<number> {
  const range = getDateRange(getPeriod('month', date));
  const rows = await db
    .select({ spend: sql<number>`coalesce(sum(${pulls.amount}), 0)` })
    .from(pulls)
    .where(between(pulls.date, range.start, range.end));
  return requireFirstRow(rows).spend;
}
