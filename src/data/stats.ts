import { between, type SQL, sql } from 'drizzle-orm';
import { getDateRange, getPeriod, listPeriods, type Period } from '../domain/periods';
import type { Db } from './database';
import { aggregatePulls, type BucketUnit } from './monthly-totals';
import { monthlyTotals, pulls } from './schema';

const TOP_SERIES_COUNT = 5;

interface Totals {
  spend: number;
  pullCount: number;
  newCount: number;
  duplicateCount: number;
}

/** The totals of one day or month: one bar of a chart. */
export interface StatsBucket extends Totals {
  period: Period;
}

export interface TopSeries extends Pick<Totals, 'spend' | 'pullCount'> {
  id: string;
  name: string;
}

export interface Stats extends Totals {
  period: Period;
  /** Includes the days or months without pulls. Empty when the whole period has none. */
  buckets: StatsBucket[];
  topSeries: TopSeries[];
}

/** Returns a subquery of each series' totals per day, or per month, within `period`. */
function selectSeriesTotals(db: Db, period: Period, unit: BucketUnit): SQL {
  const { start, end } = getDateRange(period);
  if (unit === 'day') return aggregatePulls(db, 'day', between(pulls.date, start, end));
  const months = between(
    monthlyTotals.periodKey,
    getPeriod('month', start).key,
    getPeriod('month', end).key,
  );
  return db.select().from(monthlyTotals).where(months).getSQL();
}

function getBucketUnit({ unit }: Period): BucketUnit {
  return unit === 'year' || unit === 'all' ? 'month' : 'day';
}

async function listBuckets(db: Db, period: Period): Promise<StatsBucket[]> {
  const unit = getBucketUnit(period);
  const key = sql<string>`period_key`;
  const rows = await db
    .select({
      key,
      spend: sql<number>`sum(spend)`,
      pullCount: sql<number>`sum(pull_count)`,
      newCount: sql<number>`sum(new_count)`,
    })
    .from(sql`(${selectSeriesTotals(db, period, unit)})`)
    .groupBy(key)
    .orderBy(key);

  const [firstRow, lastRow] = [rows[0], rows[rows.length - 1]];
  if (!firstRow || !lastRow) return [];
  const chartRange =
    period.unit === 'all' ? { start: firstRow.key, end: lastRow.key } : getDateRange(period);
  const rowsByKey = new Map(rows.map((row) => [row.key, row]));
  return listPeriods(unit, chartRange).map((bucketPeriod) => {
    const { spend = 0, pullCount = 0, newCount = 0 } = rowsByKey.get(bucketPeriod.key) ?? {};
    return {
      period: bucketPeriod,
      spend,
      pullCount,
      newCount,
      duplicateCount: pullCount - newCount,
    };
  });
}

function listTopSeries(db: Db, period: Period): Promise<TopSeries[]> {
  // The series table already holds the all-time totals.
  const source =
    period.unit === 'all'
      ? sql`(select * from series where pull_count > 0)`
      : sql`(
          select id, name, name_key, sum(totals.spend) as spend, sum(totals.pull_count) as pull_count
          from (${selectSeriesTotals(db, period, getBucketUnit(period))}) as totals
          cross join series on series.id = totals.series_id
          group by id
        )`;
  return db
    .select({
      id: sql<string>`id`,
      name: sql<string>`name`,
      spend: sql<number>`spend`,
      pullCount: sql<number>`pull_count`,
    })
    .from(source)
    .orderBy(sql`pull_count desc, spend desc, name_key`)
    .limit(TOP_SERIES_COUNT);
}

export async function getStats(db: Db, period: Period): Promise<Stats> {
  const buckets = await listBuckets(db, period);
  const sumBuckets = (field: keyof Totals): number =>
    buckets.reduce((sum, bucket) => sum + bucket[field], 0);
  return {
    period,
    spend: sumBuckets('spend'),
    pullCount: sumBuckets('pullCount'),
    newCount: sumBuckets('newCount'),
    duplicateCount: sumBuckets('duplicateCount'),
    buckets,
    topSeries: await listTopSeries(db, period),
  };
}
