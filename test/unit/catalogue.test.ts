import { expect, test } from 'vitest';
import { insertLedger } from '../../dev/sample/ledger';
import { listCatalogue } from '../../src/data/catalogue';
import { deleteItem } from '../../src/data/items';
import { updateSeries } from '../../src/data/series';
import { createLedger } from '../support/ledger';
import { editItem, openTestStore, recordNames } from '../support/store';

const DEFAULT_QUERY = { searchText: '', sort: 'recent', filter: null };

async function createSeriesWithCover() {
  const store = await openTestStore();
  const { series, items } = await recordNames(store, ['Oldest', 'Middle', 'Newest']);
  await updateSeries(store, series.id, { ...series, coverItemId: items[0].id });
  async function readCoverPath() {
    const entries = await store.read((db) =>
      listCatalogue(db, DEFAULT_QUERY, { offset: 0, limit: 10 }),
    );
    return entries.find((entry) => entry.id === series.id).coverPhotoPath;
  }
  return { store, items, readCoverPath };
}

test('the cover is the selected item', async () => {
  const { items, readCoverPath } = await createSeriesWithCover();
  expect(await readCoverPath()).toBe(items[0].photoPath);
});

test('a deleted cover falls back to the newest item', async () => {
  const { store, items, readCoverPath } = await createSeriesWithCover();
  await deleteItem(store, items[0].id);
  expect(await readCoverPath()).toBe(items[2].photoPath);
});

test('a cover that moves away falls back to the newest item', async () => {
  const { store, items, readCoverPath } = await createSeriesWithCover();
  await editItem(store, items[0].id, { seriesName: 'Snacks' });
  expect(await readCoverPath()).toBe(items[2].photoPath);
});

async function listNames(query, page = { offset: 0, limit: 10 }) {
  const store = await openTestStore();
  const ledger = createLedger([
    { name: 'Cat Hats', totalKinds: 2, price: 100, pullCounts: { 'Black Cat': 1, 'White Cat': 1 } },
    { name: 'Deep Sea', price: 900, pullCounts: { Catfish: 1 } },
    { name: 'Bakery', totalKinds: 4, price: 200, pullCounts: { メロンパン: 2 } },
  ]);
  ledger.pulls[2].note = 'Akihabara';
  await store.write((db) => insertLedger(db, ledger, (index) => `photos/${index}.jpg`));
  const entries = await store.read((db) => listCatalogue(db, { ...DEFAULT_QUERY, ...query }, page));
  return entries.map((entry) => entry.name);
}

test.each([
  [{ sort: 'recent' }, ['Bakery', 'Deep Sea', 'Cat Hats']],
  [{ sort: 'name' }, ['Bakery', 'Cat Hats', 'Deep Sea']],
  [{ sort: 'completion' }, ['Cat Hats', 'Bakery', 'Deep Sea']],
  [{ sort: 'spend' }, ['Deep Sea', 'Bakery', 'Cat Hats']],
  [{ filter: 'inProgress' }, ['Bakery', 'Deep Sea']],
  [{ filter: 'complete' }, ['Cat Hats']],
  [{ filter: 'hasDuplicates' }, ['Bakery']],
  [{ searchText: 'ＣＡＴ ' }, ['Cat Hats', 'Catfish', 'Black Cat', 'White Cat']],
  [{ searchText: 'cat', filter: 'inProgress' }, ['Catfish']],
  [{ searchText: 'めろん' }, ['メロンパン']],
  [{ searchText: 'ﾊﾟﾝ' }, ['メロンパン']],
  [{ searchText: 'akiha' }, ['Catfish']],
  [{ searchText: '%' }, []],
])('the query %j lists %j', async (query, expected) => {
  expect(await listNames(query)).toEqual(expected);
});

test('a later search page continues with the items', async () => {
  expect(await listNames({ searchText: 'cat' }, { offset: 2, limit: 2 })).toEqual([
    'Black Cat',
    'White Cat',
  ]);
});
