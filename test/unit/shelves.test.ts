import { expect, test } from 'vitest';
import { listItemChoices } from '../../src/data/item-choices';
import { deleteItem } from '../../src/data/items';
import { addPlacements, listPlacements, replacePlacements } from '../../src/data/placements';
import { deleteSeries } from '../../src/data/series';
import {
  createShelf,
  deleteShelf,
  getShelf,
  renameShelf,
  setShelfBackground,
} from '../../src/data/shelves';
import {
  countRows,
  editItem,
  listStoredFiles,
  openTestStore,
  recordNames,
  stageTestPhoto,
} from '../support/store';

/** A shelf that holds Toast behind Bagel. */
async function createBakeryShelf() {
  const store = await openTestStore();
  const { series, items } = await recordNames(store, ['Toast', 'Bagel']);
  const [toast, bagel] = items;
  const shelfId = await createShelf(store, 'Favourites');
  await addPlacements(store, shelfId, [toast.id, bagel.id]);
  const readPlacements = () => store.read((db) => listPlacements(db, shelfId));
  return { store, series, toast, bagel, shelfId, readPlacements, snapshot: await readPlacements() };
}

async function createPhotoShelf() {
  const store = await openTestStore();
  const shelfId = await createShelf(store, 'Desk');
  const photo = await stageTestPhoto(store);
  await setShelfBackground(store, shelfId, photo);
  await photo.release();
  expect(await listStoredFiles(store)).toHaveLength(2);
  return { store, shelfId };
}

test.each([
  ['  ', 'textRequired'],
  ['棚'.repeat(41), 'textTooLong'],
])('the shelf name "%s" is refused', async (name, errorCode) => {
  await expect(createShelf(await openTestStore(), name)).rejects.toThrow(errorCode);
});

test('renaming a shelf stores the trimmed name', async () => {
  const { store, shelfId } = await createBakeryShelf();
  await renameShelf(store, shelfId, " O'Neil <b> ");
  expect((await store.read((db) => getShelf(db, shelfId))).name).toBe("O'Neil <b>");
});

test('deleting a shelf deletes its placements and keeps the items', async () => {
  const { store, shelfId } = await createBakeryShelf();
  await deleteShelf(store, shelfId);
  expect(await countRows(store, 'placements')).toBe(0);
  expect(await countRows(store, 'items')).toBe(2);
});

test('an item can be placed again, in front of the others', async () => {
  const { store, shelfId, toast, readPlacements } = await createBakeryShelf();
  await addPlacements(store, shelfId, [toast.id]);
  expect((await readPlacements()).map((row) => row.name)).toEqual(['Toast', 'Bagel', 'Toast']);
});

test('a shelf accepts 200 placements and refuses the next', async () => {
  const { store, shelfId, toast } = await createBakeryShelf();
  await addPlacements(store, shelfId, Array(198).fill(toast.id));
  await expect(addPlacements(store, shelfId, [toast.id])).rejects.toThrow('shelfFull');
  expect(await countRows(store, 'placements')).toBe(200);
});

test('a snapshot restores moved and removed placements', async () => {
  const { store, shelfId, snapshot, readPlacements } = await createBakeryShelf();
  await replacePlacements(store, shelfId, [{ ...snapshot[1], x: 0.1, rotation: 1 }]);
  expect(await readPlacements()).toMatchObject([{ name: 'Bagel', x: 0.1, rotation: 1 }]);
  await replacePlacements(store, shelfId, snapshot);
  expect(await readPlacements()).toEqual(snapshot);
});

test('a snapshot that fails to write changes nothing', async () => {
  const { store, shelfId, snapshot, readPlacements } = await createBakeryShelf();
  await expect(replacePlacements(store, shelfId, [{ ...snapshot[1], z: null }])).rejects.toThrow();
  expect(await readPlacements()).toEqual(snapshot);
});

test('a snapshot does not restore the placement of a deleted item', async () => {
  const { store, shelfId, toast, snapshot, readPlacements } = await createBakeryShelf();
  await deleteItem(store, toast.id);
  await replacePlacements(store, shelfId, snapshot);
  expect(await readPlacements()).toEqual([snapshot[1]]);
});

test('a renamed item in another series keeps its pose', async () => {
  const { store, toast, snapshot, readPlacements } = await createBakeryShelf();
  await editItem(store, toast.id, { name: 'Rusk', seriesName: 'Snacks' });
  expect(await readPlacements()).toEqual([{ ...snapshot[0], name: 'Rusk' }, snapshot[1]]);
});

test('a merge shows the surviving item in the same pose', async () => {
  const { store, toast, bagel, snapshot, readPlacements } = await createBakeryShelf();
  await editItem(store, toast.id, { mergeTargetId: bagel.id });
  const { id, x, y } = snapshot[0];
  expect(await readPlacements()).toMatchObject([{ id, x, y, itemId: bagel.id }, snapshot[1]]);
});

test('deleting a series empties the shelf and keeps it', async () => {
  const { store, shelfId, series } = await createBakeryShelf();
  await deleteSeries(store, series.id);
  expect((await store.read((db) => getShelf(db, shelfId))).placementCount).toBe(0);
});

test('replacing a photo background deletes its files', async () => {
  const { store, shelfId } = await createPhotoShelf();
  await setShelfBackground(store, shelfId, 'wood');
  expect(await listStoredFiles(store)).toEqual([]);
});

test('deleting a shelf deletes the files of its photo background', async () => {
  const { store, shelfId } = await createPhotoShelf();
  await deleteShelf(store, shelfId);
  expect(await listStoredFiles(store)).toEqual([]);
});

test.each([
  ['', ['ネコ', '100%', 'Toast', 'Bagel']],
  ['ＢＡＫＥＲＹ', ['Toast', 'Bagel']],
  ['ねこ', ['ネコ']],
  ['%', ['100%']],
])('the item picker search "%s" lists %j', async (searchText, expectedNames) => {
  const { store } = await createBakeryShelf();
  await recordNames(store, ['ネコ', '100%'], { seriesName: 'Cats' });
  const rows = await store.read((db) => listItemChoices(db, searchText, { offset: 0, limit: 9 }));
  expect(rows.map((row) => row.name)).toEqual(expectedNames);
});
