import { afterEach, describe, expect, test, vi } from 'vitest';
import { insertLedger } from '../../dev/sample/ledger';
import { findSeriesByName } from '../../src/data/series';
import { getStats } from '../../src/data/stats';
import { getCompletionPercent } from '../../src/domain/completion';
import ledger from '../fixtures/ledger/collection.json';
import expected from '../fixtures/ledger/expected.json';
import { openTestStore } from '../support/store';

function toPeriod(key: string) {
  return key === 'all'
    ? { unit: 'all', key: '' }
    : { unit: key.length === 4 ? 'year' : 'month', key };
}

afterEach(() => vi.unstubAllEnvs());

describe.each(['Asia/Tokyo', 'America/Los_Angeles'])('in %s', (timeZone) => {
  async function openLedgerStore() {
    vi.stubEnv('TZ', timeZone);
    expect(Intl.DateTimeFormat().resolvedOptions().timeZone).toBe(timeZone);
    const store = await openTestStore();
    await store.write((db) => insertLedger(db, ledger, (index) => `photos/${index}.jpg`));
    return store;
  }

  test('every period has the expected figures', async () => {
    const store = await openLedgerStore();
    const actual = {};
    for (const key of Object.keys(expected.periods)) {
      const stats = await store.read((db) => getStats(db, toPeriod(key)));
      const filledBuckets = stats.buckets.filter((bucket) => bucket.pullCount > 0);
      actual[key] = {
        spend: stats.spend,
        pulls: stats.pullCount,
        newItems: stats.newCount,
        duplicates: stats.duplicateCount,
        spendBars: Object.fromEntries(
          filledBuckets.map((bucket) => [bucket.period.key, bucket.spend]),
        ),
        topSeries: stats.topSeries.map((series) => series.name),
      };
    }
    expect(actual).toEqual(expected.periods);
  });

  test('every series has the expected completion', async () => {
    const store = await openLedgerStore();
    const actual = {};
    for (const name of Object.keys(expected.series)) {
      const series = await store.read((db) => findSeriesByName(db, name));
      actual[name] = { ownedKinds: series.ownedKinds, percent: getCompletionPercent(series) };
    }
    expect(actual).toEqual(expected.series);
  });

  test('a chart keeps empty months as gaps', async () => {
    const store = await openLedgerStore();
    const { buckets } = await store.read((db) => getStats(db, toPeriod('2023')));
    expect(buckets.map((bucket) => bucket.spend)).toEqual([...Array(10).fill(0), 9380, 5000]);
  });
});
