import { count, eq, inArray, type SQL, sql } from 'drizzle-orm';
import { PERIOD_KEY_LENGTHS } from '../domain/periods';
import type { Db } from './database';
import { isNewPull } from './new-pull';
import { items, monthlyTotals, pulls, staleSeries } from './schema';

export type BucketUnit = 'day' | 'month';

/** Groups the pulls that match `condition` by series and `unit`, into the columns of `monthlyTotals`. */
export function aggregatePulls(db: Db, unit: BucketUnit, condition: SQL): SQL {
  return db
    .select({
      seriesId: items.seriesId,
      periodKey: sql`substr(${pulls.date}, 1, ${PERIOD_KEY_LENGTHS[unit]})`.as('period_key'),
      pullCount: count().as('pull_count'),
      newCount: sql`sum(${isNewPull})`.as('new_count'),
      spend: sql`sum(${pulls.amount})`.as('spend'),
    })
    .from(pulls)
    .innerJoin(items, eq(items.id, pulls.itemId))
    .where(condition)
    .groupBy(sql`period_key`, items.seriesId)
    .getSQL();
}

/** Recomputes the totals of every series whose pulls changed in the current transaction. */
export async function refreshMonthlyTotals(db: Db): Promise<void> {
  const staleIds = db.select().from(staleSeries);
  await db.delete(monthlyTotals).where(inArray(monthlyTotals.seriesId, staleIds));
  await db
    .insert(monthlyTotals)
    .select(aggregatePulls(db, 'month', inArray(items.seriesId, staleIds)));
  await db.delete(staleSeries);
}
