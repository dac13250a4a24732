import { expect, test } from 'vitest';
import { listCatalogue } from '../../src/data/catalogue';
import { deleteItem } from '../../src/data/items';
import { updateSeries } from '../../src/data/series';
import { editItem, openTestStore, recordNames } from '../support/store';

async function createSeriesWithCover() {
  const store = await openTestStore();
  const { series, items } = await recordNames(store, ['Oldest', 'Middle', 'Newest']);
  await updateSeries(store, series.id, { ...series, coverItemId: items[0].id });
  async function readCoverPath() {
    const entries = await store.read((db) => listCatalogue(db, { offset: 0, limit: 10 }));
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
