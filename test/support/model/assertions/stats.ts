import { expect } from 'vitest';
import { getMonthSpend } from '../../../../src/data/budget';
import { listJournalEntries } from '../../../../src/data/journal';
import { getStats } from '../../../../src/data/stats';
import { ALL_ROWS } from '../../tables';
import { DATES, TODAY } from '../arbitraries';
import { isNewPull, sortByKeys, sumAmounts, toKey } from '../model';

/** Every period that can contain a pull. */
export const PERIODS = Object.entries({ day: 10, month: 7, year: 4, all: 0 }).flatMap(
  ([unit, keyLength]) => {
    const keys = new Set(DATES.map((date) => date.slice(0, keyLength)));
    return [...keys].map((key) => ({ unit, key }));
  },
);

function getPeriodPulls(model, periodKey) {
  return model.pulls.filter((pull) => pull.date.startsWith(periodKey));
}

function getTotals(model, periodKey) {
  const pulls = getPeriodPulls(model, periodKey);
  return {
    spend: sumAmounts(pulls),
    pullCount: pulls.length,
    newCount: pulls.filter((pull) => isNewPull(model, pull)).length,
    duplicateCount: pulls.filter((pull) => !isNewPull(model, pull)).length,
  };
}

function getTopSeries(model, period) {
  const entries = model.series
    .map((series) => {
      const pulls = getPeriodPulls(model, period.key).filter((pull) => pull.item.series === series);
      return {
        id: series.id,
        name: series.name,
        pullCount: pulls.length,
        spend: sumAmounts(pulls),
      };
    })
    .filter((entry) => entry.pullCount > 0);
  return sortByKeys(entries, (entry) => [-entry.pullCount, -entry.spend, toKey(entry.name)]).slice(
    0,
    5,
  );
}

export async function expectStats(store, model, period) {
  const { buckets, topSeries, ...actual } = await store.read((db) => getStats(db, period));
  const totals = getTotals(model, period.key);
  expect(actual).toMatchObject({ period, ...totals });
  expect(topSeries).toEqual(getTopSeries(model, period));
  expect(buckets).toEqual(
    buckets.map((bucket) => ({ ...bucket, ...getTotals(model, bucket.period.key) })),
  );
  expect(buckets.reduce((sum, bucket) => sum + bucket.pullCount, 0)).toBe(totals.pullCount);
}

export async function expectMonthSpend(store, model) {
  const expected = getTotals(model, TODAY.slice(0, 7)).spend;
  expect(await store.read((db) => getMonthSpend(db, TODAY))).toBe(expected);
}

export async function expectJournal(store, model) {
  const expected = sortByKeys(model.pulls, (pull) => [pull.date]).map((pull) => {
    const dayPulls = getPeriodPulls(model, pull.date);
    return {
      id: pull.id,
      seriesName: pull.item.series.name,
      isNew: isNewPull(model, pull),
      dayTotals: { pullCount: dayPulls.length, spend: sumAmounts(dayPulls) },
    };
  });
  const actual = await store.read((db) =>
    listJournalEntries(db, { unit: 'all', key: '' }, ALL_ROWS),
  );
  expect(actual).toMatchObject(expected.reverse());
}
