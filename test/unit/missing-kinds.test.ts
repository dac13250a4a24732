import { expect, test } from 'vitest';
import { saveMissingKind } from '../../src/data/missing-kinds';
import { movePull } from '../../src/data/pulls';
import { getSeriesDetail } from '../../src/data/series-detail';
import { editItem, openTestStore, recordNames } from '../support/store';

async function createSeriesMissingBagel() {
  const store = await openTestStore();
  const { series, items, pulls } = await recordNames(store, ['Toast', 'Toast'], { totalKinds: 3 });
  const addKind = (name) =>
    saveMissingKind(store, null, { seriesId: series.id, name, isOnWishlist: true });
  await addKind('Bagel');
  return {
    store,
    items,
    pulls,
    addKind,
    readSeries: () => store.read((db) => getSeriesDetail(db, series.id)),
  };
}

test('a missing kind changes no figure', async () => {
  const { readSeries } = await createSeriesMissingBagel();
  expect(await readSeries()).toMatchObject({
    ownedKinds: 1,
    pullCount: 2,
    spend: 600,
    duplicateSpend: 300,
    missingKinds: [{ name: 'Bagel' }],
  });
});

test.each([
  ['recording it', ({ store }) => recordNames(store, ['BAGEL'])],
  ['renaming an item', ({ store, items }) => editItem(store, items[0].id, { name: 'Bagel' })],
  [
    'moving a pull',
    ({ store, pulls }) =>
      movePull(store, pulls[0].pullId, { seriesName: 'Mini Bakery', itemId: null, name: 'Bagel' }),
  ],
  ['completing the series', ({ store }) => recordNames(store, ['', ''])],
])('a missing kind is filled by %s', async (_description, applyChange) => {
  const context = await createSeriesMissingBagel();
  await applyChange(context);
  expect((await context.readSeries()).missingKinds).toEqual([]);
});

test.each(['toast', 'bagel'])('the taken name %s is refused', async (name) => {
  const { addKind } = await createSeriesMissingBagel();
  await expect(addKind(name)).rejects.toThrow('itemNameTaken');
});
