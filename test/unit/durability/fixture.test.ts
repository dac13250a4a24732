import sharp from 'sharp';
import { beforeEach, expect, test } from 'vitest';
import { createDraft, findDraft } from '../../../src/data/drafts';
import { listItemPhotoPaths } from '../../../src/data/item-photos';
import { listJournalEntries } from '../../../src/data/journal';
import { listPlacements } from '../../../src/data/placements';
import { listRarities } from '../../../src/data/rarities';
import { findSeriesDetailByName } from '../../../src/data/series-detail';
import { getSettings } from '../../../src/data/settings';
import { listShelves } from '../../../src/data/shelves';
import { getStats } from '../../../src/data/stats';
import { openStore } from '../../../src/data/store';
import { copyFixture } from '../../support/fixture';
import { expectFilesMatchRows } from '../../support/model/assertions/storage';
import { createNodeServices } from '../../support/node-services';
import { listStoredFiles, openTestStore, readStoredFile, recordNames } from '../../support/store';
import { ALL_ROWS, countRowsByTable, listIds, readSchema } from '../../support/tables';

// Every later version of the app must read these values from the committed collection.

const ALL_TIME = { unit: 'all', key: '' };
let store;

beforeEach(async () => {
  store = await openStore(createNodeServices(copyFixture()));
});

async function readPhotoWidth(photoPath: string) {
  return (await sharp(await readStoredFile(store, photoPath)).metadata()).width;
}

test('migrating the fixture gives the schema of a new collection', async () => {
  expect(await readSchema(store)).toEqual(await readSchema(await openTestStore()));
});

test('the fixture uses every table that has rows between transactions', async () => {
  const emptyTables = Object.entries(await countRowsByTable(store)).filter(
    ([, rowCount]) => rowCount === 0,
  );
  expect(emptyTables).toEqual([['stale_series', 0]]);
});

test('a series in progress keeps its items, spares, cover and wishlist', async () => {
  const series = await store.read((db) => findSeriesDetailByName(db, 'Mini Bakery'));
  expect(series).toMatchObject({
    defaultPrice: 300,
    totalKinds: 4,
    ownedKinds: 2,
    spend: 600,
    coverItemId: series.items[0].id,
    items: [
      { name: 'Melon Pan', pullCount: 4, rarity: { label: 'Rare' }, keptCount: 1, tradedCount: 1 },
      { name: 'Toast', pullCount: 1, rarity: null, isCutout: false },
    ],
    missingKinds: [{ name: 'Croissant', isOnWishlist: true }],
  });
});

test('a complete series keeps its unnamed cut-out', async () => {
  expect(await store.read((db) => findSeriesDetailByName(db, 'ねこガチャ'))).toMatchObject({
    completionRatio: 1,
    items: [{ name: '', unnamedNumber: 1, isCutout: true }],
  });
});

test('pulls keep their dates, amounts and notes', async () => {
  expect(await store.read((db) => listJournalEntries(db, ALL_TIME, ALL_ROWS))).toMatchObject([
    { date: '2027-01-08', amount: 0, note: '', isNew: false },
    { date: '2027-01-08', amount: 0, note: '', isNew: false },
    { date: '2027-01-05', amount: 500, note: '', isNew: true },
    { date: '2027-01-02', amount: 0, note: 'A gift', isNew: false },
    { date: '2026-12-31', amount: 300, note: 'Akihabara', isNew: true },
    { date: '2026-12-31', amount: 300, note: 'Akihabara', isNew: true },
  ]);
});

test('Stats keeps its monthly totals', async () => {
  expect((await store.read((db) => getStats(db, ALL_TIME))).buckets).toMatchObject([
    { period: { key: '2026-12' }, spend: 600, newCount: 2, duplicateCount: 0 },
    { period: { key: '2027-01' }, spend: 500, newCount: 1, duplicateCount: 3 },
  ]);
});

test('items keep their photos', async () => {
  const widths = [];
  for (const itemId of await listIds(store, 'items')) {
    const photoPaths = await store.read((db) => listItemPhotoPaths(db, itemId));
    widths.push(await Promise.all(photoPaths.map(readPhotoWidth)));
  }
  expect(widths).toEqual([[31, 33], [32], [34, 35]]);
});

test('shelves keep their backgrounds', async () => {
  const shelves = await store.read((db) => listShelves(db, ALL_ROWS));
  expect(shelves).toMatchObject([
    { name: 'Window', background: { kind: 'preset', ref: 'night' } },
    { name: 'Desk', background: { kind: 'photo' } },
  ]);
  expect(await readPhotoWidth(shelves[1].background.ref)).toBe(36);
});

test('placements keep their poses', async () => {
  const [deskId] = await listIds(store, 'shelves');
  expect(await store.read((db) => listPlacements(db, deskId))).toMatchObject([
    { name: 'Melon Pan', x: 0.25, y: 0.5, scale: 1, rotation: 0 },
    { unnamedNumber: 1, x: 0.75, y: 0.625, scale: 1.5, rotation: -0.5 },
  ]);
});

test('settings keep their values', async () => {
  expect(await store.read(getSettings)).toMatchObject({
    defaultPrice: 400,
    currencySymbol: '円',
    monthlyBudget: 5000,
  });
});

test('rarities keep their order', async () => {
  const labels = (await store.read(listRarities)).map((rarity) => rarity.label);
  expect(labels).toEqual(['Common', 'Rare', 'Secret', 'Glow']);
});

test('the draft keeps its input and its photo', async () => {
  const { values, photoPaths } = await store.read(findDraft);
  expect(values).toMatchObject({
    seriesName: 'Mini Bakery',
    note: 'Unsaved',
    rows: [{ name: 'Bagel' }],
  });
  expect(await readPhotoWidth(photoPaths[values.rows[0].photoKey])).toBe(37);
});

test('resuming the draft keeps it', async () => {
  const draft = await store.read(findDraft);
  await createDraft(store, draft);
  expect(await store.read(findDraft)).toEqual(draft);
});

test('the sweep deletes only the abandoned photo and its thumbnail', async () => {
  expect(listStoredFiles(store)).toHaveLength(16);
  await store.sweep();
  expect(listStoredFiles(store)).toHaveLength(14);
  await expectFilesMatchRows(store);
});

test('recording continues the numbering of unnamed items', async () => {
  const { items } = await recordNames(store, [''], { seriesName: 'ねこガチャ' });
  expect(items[0].unnamedNumber).toBe(2);
});
