import { between, count, desc, eq, sql } from 'drizzle-orm';
import {
  type DateRange,
  getDateRange,
  listPeriods,
  type Period,
  PERIOD_KEY_LENGTHS,
} from '../domain/periods';
import type { Db } from './database';
import { isNewPull } from './pulls';
import { items, pulls, series } from './schema';

const TOP_SERIES_COUNT = 5;

export interface Totals {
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

const spend = sql<number>`sum(${pulls.amount})`;

async function listBuckets(db: Db, period: Period): Promise<StatsBucket[]> {
  const range = getDateRange(period);
  const unit = period.unit === 'year' || period.unit === 'all' ? 'month' : 'day';
  const key = sql<string>`substr(${pulls.date}, 1, ${PERIOD_KEY_LENGTHS[unit]})`;
  const rows = await db
    .select({ key, spend, pullCount: count(), newCount: sql<number>`sum(${isNewPull})` })
    .from(pulls)
    .where(between(pulls.date, range.start, range.end))
    .groupBy(key)
    .orderBy(key);

  const [firstRow, lastRow] = [rows[0], rows[rows.length - 1]];
  if (!firstRow || !lastRow) return [];
  const chartRange = period.unit === 'all' ? { start: firstRow.key, end: lastRow.key } : range;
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

function listTopSeries(db: Db, range: DateRange): Promise<TopSeries[]> {
  return db
    .select({ id: series.id, name: series.name, spend, pullCount: count() })
    .from(pulls)
    .innerJoin(items, eq(items.id, pulls.itemId))
    .innerJoin(series, eq(series.id, items.seriesId))
    .where(between(pulls.date, range.start, range.end))
    .groupBy(series.id)
    .orderBy(desc(count()), desc(spend), series.nameKey)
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
    topSeries: await listTopSeries(db, getDateRange(period)),
  };
}
