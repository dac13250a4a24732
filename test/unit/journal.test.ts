import { expect, test } from 'vitest';
import { insertLedger } from '../../dev/sample/ledger';
import { listJournalEntries, readJournalBatches } from '../../src/data/journal';
import { addAnotherPull } from '../../src/data/recording';
import ledger from '../fixtures/ledger/collection.json';
import expected from '../fixtures/ledger/expected.json';
import { createLedger } from '../support/ledger';
import { openTestStore, queryRows, recordNames } from '../support/store';

const ALL_TIME = { unit: 'all', key: '' };

async function openLedger(collection) {
  const store = await openTestStore();
  await store.write((db) => insertLedger(db, collection, (index) => `photos/${index}.jpg`));
  return store;
}

async function readAllPages(store, period, limit = 7) {
  const entries = [];
  for (let offset = 0; offset === entries.length; offset += limit) {
    entries.push(...(await store.read((db) => listJournalEntries(db, period, { offset, limit }))));
  }
  return entries;
}

async function readExport(store, period) {
  const pulls = [];
  await store.read((db) => readJournalBatches(db, period, (batch) => pulls.push(...batch)));
  return pulls;
}

const sumAmounts = (pulls) => pulls.reduce((sum, pull) => sum + pull.amount, 0);

const PERIODS = [{ unit: 'month', key: '2026-02' }, { unit: 'year', key: '2025' }, ALL_TIME];

test.each(PERIODS)("the pages of $unit $key add up to the ledger's figures", async (period) => {
  const entries = await readAllPages(await openLedger(ledger), period);
  expect(expected.periods[period.key || 'all']).toMatchObject({
    pulls: new Set(entries.map((entry) => entry.id)).size,
    spend: sumAmounts(entries),
    newItems: entries.filter((entry) => entry.isNew).length,
  });
});

test.each(PERIODS)("the export of $unit $key adds up to the ledger's figures", async (period) => {
  const pulls = await readExport(await openLedger(ledger), period);
  expect(expected.periods[period.key || 'all']).toMatchObject({
    pulls: pulls.length,
    spend: sumAmounts(pulls),
  });
});

test('entries are listed newest first', async () => {
  const entries = await readAllPages(await openLedger(ledger), ALL_TIME);
  const expectedDates = ledger.pulls
    .map((pull) => pull.date)
    .sort()
    .reverse();
  expect(entries.map((entry) => entry.date)).toEqual(expectedDates);
});

test("a day's totals include its pulls on other pages", async () => {
  const store = await openLedger(createLedger([{ name: 'Pets', pullCounts: { Cat: 10 } }]));
  const entries = await readAllPages(store, ALL_TIME);
  expect(entries.map((entry) => entry.dayTotals)).toEqual(
    Array(10).fill({ pullCount: 10, spend: 3000 }),
  );
});

test("an entry shows the pull's own photo", async () => {
  const store = await openTestStore();
  await recordNames(store, ['Toast', 'Toast']);
  const entries = await readAllPages(store, ALL_TIME);
  const expectedPaths = (await queryRows(store, 'select photo_path from pulls')).flat();
  expect(new Set(entries.map((entry) => entry.photoPath))).toEqual(new Set(expectedPaths));
});

test("an entry without a photo shows its item's", async () => {
  const store = await openTestStore();
  const { items } = await recordNames(store, ['Toast']);
  const { pullId } = await addAnotherPull(store, items[0].id);
  const entries = await readAllPages(store, ALL_TIME);
  expect(entries.find((entry) => entry.id === pullId).photoPath).toBe(items[0].photoPath);
});

test('an export of several batches has each pull once, oldest first', async () => {
  const collection = createLedger([{ name: 'Pets', pullCounts: { Cat: 2001 } }]);
  collection.pulls.forEach((pull, index) => (pull.amount = index));
  const pulls = await readExport(await openLedger(collection), ALL_TIME);
  expect(pulls.map((pull) => pull.amount)).toEqual([...collection.pulls.keys()]);
});
