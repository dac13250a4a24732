import { expect, test } from 'vitest';
import { listItemPhotoPaths } from '../../src/data/item-photos';
import { deleteItem } from '../../src/data/items';
import { deletePull, movePull, updatePull } from '../../src/data/pulls';
import { deleteSeries, updateSeries } from '../../src/data/series';
import { readQuadrantColors } from '../support/images';
import {
  countRows,
  editItem,
  insertPlacement,
  listStoredFiles,
  openTestStore,
  queryRows,
  readItem,
  readStoredFile,
  recordNames,
  stageTestPhoto,
} from '../support/store';

const SERIES_TOTALS = 'select name, owned_kinds, pull_count, spend from series order by name';

/** Toast has two pulls and a placement. Bagel has one pull. */
async function createBakery() {
  const store = await openTestStore();
  const { series, pulls, items } = await recordNames(store, ['Toast', 'Toast', 'Bagel']);
  await insertPlacement(store, items[0].id);
  return { store, series, pulls, toast: items[0], bagel: items[2] };
}

test('renaming and moving an item keeps its placement', async () => {
  const { store, toast } = await createBakery();
  await editItem(store, toast.id, { name: 'Rusk', seriesName: 'Snacks' });
  expect(await queryRows(store, 'select item_id, x, y from placements')).toEqual([
    [toast.id, 0.25, 0.75],
  ]);
});

test('moving an item moves its totals', async () => {
  const { store, toast } = await createBakery();
  await editItem(store, toast.id, { seriesName: 'Snacks' });
  expect(await queryRows(store, SERIES_TOTALS)).toEqual([
    ['Mini Bakery', 1, 1, 300],
    ['Snacks', 1, 2, 600],
  ]);
});

test('an unnamed item gets a number of its new series', async () => {
  const store = await openTestStore();
  await recordNames(store, [''], { seriesName: 'Snacks' });
  const [item] = (await recordNames(store, [''])).items;
  await editItem(store, item.id, { seriesName: 'Snacks' });
  expect((await readItem(store, item.id)).unnamedNumber).toBe(2);
});

test("renaming onto another item's name fails without a merge", async () => {
  const { store, toast } = await createBakery();
  await expect(editItem(store, toast.id, { name: 'BAGEL' })).rejects.toThrow('itemNameTaken');
});

test("renaming onto another series' name fails", async () => {
  const { store, series } = await createBakery();
  await recordNames(store, [''], { seriesName: 'Snacks' });
  await expect(updateSeries(store, series.id, { ...series, name: 'snacks' })).rejects.toThrow(
    'seriesNameTaken',
  );
});

test('a merge gives the survivor the pulls, photos, placements and cover', async () => {
  const { store, series, toast, bagel } = await createBakery();
  await updateSeries(store, series.id, { ...series, coverItemId: toast.id });
  await editItem(store, toast.id, { photo: await stageTestPhoto(store) });
  await editItem(store, toast.id, { mergeTargetId: bagel.id });

  expect(await readItem(store, bagel.id)).toMatchObject({
    pullCount: 3,
    placementCount: 1,
    series: { coverItemId: bagel.id, ownedKinds: 1, spend: 900 },
  });
  expect(await store.read((db) => listItemPhotoPaths(db, bagel.id))).toHaveLength(4);
  expect(listStoredFiles(store)).toHaveLength(8);
});

test("a duplicate's photo can become the main photo", async () => {
  const { store, toast } = await createBakery();
  const [firstPath, secondPath] = await store.read((db) => listItemPhotoPaths(db, toast.id));
  await editItem(store, toast.id, { photo: secondPath });
  expect(await store.read((db) => listItemPhotoPaths(db, toast.id))).toEqual([
    secondPath,
    firstPath,
  ]);
});

test('rotating replaces the photo file with a rotated one', async () => {
  const { store, bagel } = await createBakery();
  await editItem(store, bagel.id, { quarterTurns: 1 });
  const { photoPath } = await readItem(store, bagel.id);
  expect(await readQuadrantColors(await readStoredFile(store, photoPath))).toEqual([
    'blue',
    'red',
    'yellow',
    'green',
  ]);
  expect(listStoredFiles(store)).not.toContain(bagel.photoPath);
});

test('editing a pull updates the series spend', async () => {
  const { store, pulls } = await createBakery();
  await updatePull(store, pulls[0].pullId, { date: '2026-01-01', amount: 0, note: '' });
  expect(await queryRows(store, SERIES_TOTALS)).toEqual([['Mini Bakery', 2, 3, 600]]);
});

test('a pull moved to a new item takes its photo along', async () => {
  const { store, pulls, toast } = await createBakery();
  const ruskId = await movePull(store, pulls[0].pullId, {
    seriesName: 'Mini Bakery',
    itemId: null,
    name: 'Rusk',
  });
  expect(await readItem(store, ruskId)).toMatchObject({ pullCount: 1, photoPath: toast.photoPath });
  expect((await readItem(store, toast.id)).photoPath).not.toBe(toast.photoPath);
});

test("moving an item's last pull leaves no empty item", async () => {
  const { store, pulls, toast } = await createBakery();
  await movePull(store, pulls[2].pullId, { seriesName: 'Mini Bakery', itemId: toast.id, name: '' });
  expect(await queryRows(store, SERIES_TOTALS)).toEqual([['Mini Bakery', 1, 3, 900]]);
});

test('deleting a pull keeps a photo that its item still shows', async () => {
  const { store, pulls, toast } = await createBakery();
  await deletePull(store, pulls[0].pullId);
  expect(listStoredFiles(store)).toContain(toast.photoPath);
});

test("deleting an item's last pull deletes the item and its photo", async () => {
  const { store, pulls, bagel } = await createBakery();
  await deletePull(store, pulls[2].pullId);
  expect(await queryRows(store, SERIES_TOTALS)).toEqual([['Mini Bakery', 1, 2, 600]]);
  expect(listStoredFiles(store)).not.toContain(bagel.photoPath);
});

test('deleting an item deletes its placements', async () => {
  const { store, toast } = await createBakery();
  await deleteItem(store, toast.id);
  expect(await countRows(store, 'placements')).toBe(0);
});

test('deleting a series deletes its rows and files', async () => {
  const { store, series } = await createBakery();
  await deleteSeries(store, series.id);
  for (const tableName of ['items', 'pulls', 'placements', 'sweep_candidates']) {
    expect(await countRows(store, tableName), tableName).toBe(0);
  }
  expect(listStoredFiles(store)).toEqual([]);
});
