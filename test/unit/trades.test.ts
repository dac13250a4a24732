import { describe, expect, test } from 'vitest';
import { deleteItem } from '../../src/data/items';
import { saveMissingKind } from '../../src/data/missing-kinds';
import { deletePull, movePull } from '../../src/data/pulls';
import { deleteSeries } from '../../src/data/series';
import { getStats } from '../../src/data/stats';
import {
  getSpareTotals,
  listDuplicateItems,
  listWishlistKinds,
  markSpare,
  unmarkSpare,
} from '../../src/data/trades';
import { editItem, openTestStore, queryRows, recordNames } from '../support/store';

const FIRST_PAGE = { offset: 0, limit: 100 };

function readDuplicates(store, criteria = {}, page = FIRST_PAGE) {
  return store.read((db) =>
    listDuplicateItems(db, { filter: 'all', searchText: '', ...criteria }, page),
  );
}

async function readNames(store, criteria = {}, page = FIRST_PAGE) {
  return (await readDuplicates(store, criteria, page)).map((item) => item.name);
}

/** Records `pullCount` pulls of one item, then applies `marks` to its spares. */
async function recordMarkedItem(store, name, pullCount, marks = []) {
  const { items, pulls } = await recordNames(store, Array(pullCount).fill(name));
  for (const mark of marks) await markSpare(store, items[0].id, mark);
  return { itemId: items[0].id, pullIds: pulls.map((pull) => pull.pullId) };
}

/** Asserts that the only duplicate item and the totals both have these counts. */
async function expectCounts(store, { available = 0, kept = 0, traded = 0 }) {
  const expected = { availableCount: available, keptCount: kept, tradedCount: traded };
  expect(await readDuplicates(store)).toMatchObject([expected]);
  expect(await store.read(getSpareTotals)).toEqual(expected);
}

describe('the list of duplicates', () => {
  test('omits an item with one pull', async () => {
    const store = await openTestStore();
    await recordNames(store, ['Toast', 'Bagel', 'Bagel', 'Bagel']);
    expect(await readDuplicates(store)).toMatchObject([
      { name: 'Bagel', seriesName: 'Mini Bakery', pullCount: 3, availableCount: 2 },
    ]);
  });

  test('pages across series without gaps or repeats', async () => {
    const store = await openTestStore();
    await recordNames(store, ['Toast', 'Toast', 'Bagel', 'Bagel']);
    await recordNames(store, ['Cat', 'Cat', 'Dog', 'Dog'], { seriesName: 'Pets' });
    const firstPage = await readNames(store, {}, { offset: 0, limit: 3 });
    const secondPage = await readNames(store, {}, { offset: 3, limit: 3 });
    expect([...firstPage, ...secondPage]).toEqual(['Cat', 'Dog', 'Toast', 'Bagel']);
  });

  test.each([
    ['available', 'Toast'],
    ['kept', 'Bagel'],
    ['traded', 'Scone'],
  ])('filters by %s spares', async (filter, expectedName) => {
    const store = await openTestStore();
    await recordMarkedItem(store, 'Toast', 2);
    await recordMarkedItem(store, 'Bagel', 2, ['kept']);
    await recordMarkedItem(store, 'Scone', 2, ['traded']);
    expect(await readNames(store, { filter })).toEqual([expectedName]);
  });

  test.each([
    ['めろん', ['メロンパン']],
    ['ＰＥＴ', ['Cat']],
    ['%', []],
  ])('searches item and series names for %s', async (searchText, expectedNames) => {
    const store = await openTestStore();
    await recordMarkedItem(store, 'メロンパン', 2);
    await recordNames(store, ['Cat', 'Cat'], { seriesName: 'Pets' });
    expect(await readNames(store, { searchText })).toEqual(expectedNames);
  });
});

describe('marks', () => {
  test('are reversible', async () => {
    const store = await openTestStore();
    const { itemId } = await recordMarkedItem(store, 'Toast', 4, ['kept', 'traded']);
    await unmarkSpare(store, itemId, 'traded');
    await expectCounts(store, { available: 2, kept: 1 });
  });

  test('never exceed the spares', async () => {
    const store = await openTestStore();
    await recordMarkedItem(store, 'Toast', 2, ['traded', 'traded', 'kept']);
    await expectCounts(store, { traded: 1 });
  });

  test('never become negative', async () => {
    const store = await openTestStore();
    const { itemId } = await recordMarkedItem(store, 'Toast', 2);
    await unmarkSpare(store, itemId, 'kept');
    await expectCounts(store, { available: 1 });
  });

  test('change neither the pulls nor the statistics', async () => {
    const store = await openTestStore();
    const { itemId } = await recordMarkedItem(store, 'Toast', 3);
    const readHistory = async () => [
      await queryRows(store, 'select * from pulls'),
      await store.read((db) => getStats(db, { unit: 'all', key: '' })),
    ];
    const expected = await readHistory();
    await markSpare(store, itemId, 'traded');
    await markSpare(store, itemId, 'kept');
    expect(await readHistory()).toEqual(expected);
  });
});

describe('spares after an edit', () => {
  test.each([
    [1, { kept: 1, traded: 1 }],
    [2, { traded: 1 }],
  ])('deleting %i of 4 pulls leaves %o', async (deletedCount, expectedCounts) => {
    const store = await openTestStore();
    const { pullIds } = await recordMarkedItem(store, 'Toast', 4, ['kept', 'traded']);
    for (const pullId of pullIds.slice(0, deletedCount)) await deletePull(store, pullId);
    await expectCounts(store, expectedCounts);
  });

  test('a moved pull drops its mark and is available in the target', async () => {
    const store = await openTestStore();
    const { pullIds } = await recordMarkedItem(store, 'Toast', 2, ['traded']);
    await recordMarkedItem(store, 'Bagel', 1);
    await movePull(store, pullIds[1], { seriesName: 'Mini Bakery', itemId: null, name: 'Bagel' });
    await expectCounts(store, { available: 1 });
  });

  test('a merge adds up the marks and yields one more spare', async () => {
    const store = await openTestStore();
    const source = await recordMarkedItem(store, 'Toast', 3, ['kept', 'traded']);
    const target = await recordMarkedItem(store, 'Bagel', 2, ['traded']);
    await editItem(store, source.itemId, { mergeTargetId: target.itemId });
    await expectCounts(store, { available: 1, kept: 1, traded: 2 });
  });

  test('an item keeps its marks in another series', async () => {
    const store = await openTestStore();
    const { itemId } = await recordMarkedItem(store, 'Toast', 3, ['kept']);
    await editItem(store, itemId, { seriesName: 'Snacks' });
    await expectCounts(store, { available: 1, kept: 1 });
  });

  test("a deleted item's spares leave the totals", async () => {
    const store = await openTestStore();
    const { itemId } = await recordMarkedItem(store, 'Toast', 3, ['kept', 'traded']);
    await recordMarkedItem(store, 'Bagel', 2);
    await deleteItem(store, itemId);
    await expectCounts(store, { available: 1 });
  });
});

describe('the wishlist', () => {
  /** The series owns Toast. Bagel is on the wishlist, and Scone is only named. */
  async function createWishlist(totalKinds = 3) {
    const store = await openTestStore();
    const { series, items } = await recordNames(store, ['Toast'], { totalKinds });
    await saveMissingKind(store, null, { seriesId: series.id, name: 'Bagel', isOnWishlist: true });
    await saveMissingKind(store, null, { seriesId: series.id, name: 'Scone', isOnWishlist: false });
    async function readWishlist() {
      const kinds = await store.read((db) => listWishlistKinds(db, '', FIRST_PAGE));
      return kinds.map((kind) => kind.name);
    }
    return { store, series, items, readWishlist };
  }

  test.each([3, null])('lists only wishlist kinds when totalKinds is %s', async (totalKinds) => {
    const { readWishlist } = await createWishlist(totalKinds);
    expect(await readWishlist()).toEqual(['Bagel']);
  });

  test('drops a kind that is recorded', async () => {
    const { store, readWishlist } = await createWishlist();
    await recordNames(store, ['bagel']);
    expect(await readWishlist()).toEqual([]);
  });

  test('drops a kind that an item is renamed to', async () => {
    const { store, items, readWishlist } = await createWishlist();
    await editItem(store, items[0].id, { name: 'Bagel' });
    expect(await readWishlist()).toEqual([]);
  });

  test('drops a kind that moves in from another series', async () => {
    const { store, readWishlist } = await createWishlist();
    const { items } = await recordNames(store, ['Bagel'], { seriesName: 'Snacks' });
    await editItem(store, items[0].id, { seriesName: 'Mini Bakery' });
    expect(await readWishlist()).toEqual([]);
  });

  test('drops the kinds of a deleted series', async () => {
    const { store, series, readWishlist } = await createWishlist();
    await deleteSeries(store, series.id);
    expect(await readWishlist()).toEqual([]);
  });

  test('hides a kind only while its series is complete', async () => {
    const { store, readWishlist } = await createWishlist();
    const { items } = await recordNames(store, ['', '']);
    expect(await readWishlist()).toEqual([]);
    await deleteItem(store, items[0].id);
    expect(await readWishlist()).toEqual(['Bagel']);
  });
});
