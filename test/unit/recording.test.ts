import { expect, test, vi } from 'vitest';
import { deleteItem } from '../../src/data/items';
import { deletePull } from '../../src/data/pulls';
import { addAnotherPull, recordPulls, undoAnotherPull } from '../../src/data/recording';
import { listRecentSeries } from '../../src/data/series';
import { updateSettings } from '../../src/data/settings';
import { getStats } from '../../src/data/stats';
import {
  countRows,
  DEFAULT_BATCH,
  listStoredFiles,
  openTestStore,
  queryRows,
  readItem,
  recordNames,
  stageTestPhoto,
} from '../support/store';

test('a name variant records into the existing series, which keeps its first spelling', async () => {
  const store = await openTestStore();
  await recordNames(store, ['Toast']);
  await recordNames(store, ['Bagel'], { seriesName: 'ＭＩＮＩ　Ｂａｋｅｒｙ' });
  expect(await queryRows(store, 'select name, owned_kinds from series')).toEqual([
    ['Mini Bakery', 2],
  ]);
});

test.each(['100%', 'a_b', "O'Neil", '<b>', '{{n}}'])(
  '%s is stored and searched as text',
  async (name) => {
    const store = await openTestStore();
    for (const seriesName of [name, '1000', 'axb']) await recordNames(store, [''], { seriesName });
    const matches = await store.read((db) => listRecentSeries(db, name, 10));
    expect(matches.map((series) => series.name)).toEqual([name]);
  },
);

test('two drafts with one name make one item with two pulls', async () => {
  const { series, items } = await recordNames(await openTestStore(), ['Melon Pan', 'melon pan']);
  expect(series.ownedKinds).toBe(1);
  expect(items[1]).toMatchObject({ name: 'Melon Pan', pullCount: 2 });
});

test('an unnamed number is neither changed nor reissued after a deletion', async () => {
  const store = await openTestStore();
  const { items } = await recordNames(store, ['', '', '']);
  await deleteItem(store, items[0].id);
  await deleteItem(store, items[2].id);
  await recordNames(store, ['']);
  expect(await queryRows(store, 'select unnamed_number from items order by 1')).toEqual([[2], [4]]);
});

test.each([
  { amount: 400, defaultPrice: 400, spend: 400 },
  { amount: 0, defaultPrice: 250, spend: 0 },
  { amount: null, defaultPrice: 250, spend: 250 },
])(
  'a first pull at $amount sets the series price to $defaultPrice',
  async ({ amount, ...expected }) => {
    const store = await openTestStore();
    await updateSettings(store, { defaultPrice: 250 });
    expect((await recordNames(store, [''], { amount })).series).toMatchObject(expected);
  },
);

test('an empty amount uses the series price', async () => {
  const store = await openTestStore();
  await recordNames(store, [''], { amount: 400 });
  expect((await recordNames(store, [''], { amount: null })).series.spend).toBe(800);
});

test('only the pull that completes a series reports completion', async () => {
  const store = await openTestStore();
  const completions = [];
  for (const name of ['A', 'B', 'B', 'C']) {
    completions.push((await recordNames(store, [name], { totalKinds: 2 })).didCompleteSeries);
  }
  expect(completions).toEqual([false, true, false, false]);
});

test('an item selected in another series is ignored', async () => {
  const store = await openTestStore();
  const { items } = await recordNames(store, ['Toast']);
  const draft = { itemId: items[0].id, name: '', photo: await stageTestPhoto(store) };
  const { series } = await recordPulls(store, {
    ...DEFAULT_BATCH,
    seriesName: 'Cat Hats',
    drafts: [draft],
  });
  expect(series).toMatchObject({ name: 'Cat Hats', ownedKinds: 1, pullCount: 1 });
});

test('a back-dated pull becomes the new one', async () => {
  const store = await openTestStore();
  await recordNames(store, ['Toast'], { date: '2026-02-01' });
  await recordNames(store, ['Toast'], { date: '2026-01-01' });
  const { buckets } = await store.read((db) => getStats(db, { unit: 'all', key: '' }));
  expect(buckets).toMatchObject([
    { newCount: 1, duplicateCount: 0 },
    { newCount: 0, duplicateCount: 1 },
  ]);
});

test('another pull copies the latest amount', async () => {
  const store = await openTestStore();
  await recordNames(store, ['Toast'], { amount: 300 });
  const { items } = await recordNames(store, ['Toast'], { amount: 500 });
  await addAnotherPull(store, items[0].id);
  expect((await readItem(store, items[0].id)).spend).toBe(1300);
});

test('undoing another pull never deletes the last pull', async () => {
  const store = await openTestStore();
  const [first] = (await recordNames(store, ['Toast'])).pulls;
  const second = await addAnotherPull(store, first.item.id);
  await deletePull(store, first.pullId);
  await undoAnotherPull(store, second.pullId);
  expect(await countRows(store, 'pulls')).toBe(1);
});

test('a write failure at photo 17 of 30 leaves no row, and no file once the form closes', async () => {
  const store = await openTestStore();
  const { writeFile } = store.services.files;
  let writeCount = 0;
  vi.spyOn(store.services.files, 'writeFile').mockImplementation((path, bytes) =>
    ++writeCount > 32 ? Promise.reject(new Error('ENOSPC')) : writeFile(path, bytes),
  );
  const drafts = [];
  while (drafts.length < 30)
    drafts.push({ itemId: null, name: '', photo: await stageTestPhoto(store) });

  await expect(recordPulls(store, { ...DEFAULT_BATCH, drafts })).rejects.toThrow(
    'photoWriteFailed',
  );
  expect(await countRows(store, 'series')).toBe(0);
  await Promise.all(drafts.map((draft) => draft.photo.release()));
  expect(listStoredFiles(store)).toEqual([]);
});

test.each([{ date: '2026-02-30' }, { amount: 3.5 }, { amount: -1 }, { totalKinds: 201 }])(
  'the schema rejects %j and the save rolls back',
  async (overrides) => {
    const store = await openTestStore();
    await expect(recordNames(store, ['Toast'], overrides)).rejects.toThrow('Failed query');
    expect(await countRows(store, 'series')).toBe(0);
  },
);

test('concurrent saves are all committed', async () => {
  const store = await openTestStore();
  await Promise.all(['A', 'B', 'C'].map((name) => recordNames(store, [name])));
  expect(await queryRows(store, 'select pull_count from series')).toEqual([[3]]);
});
