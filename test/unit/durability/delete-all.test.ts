import { readFileSync } from 'node:fs';
import { join } from 'node:path';
import { beforeEach, expect, test, vi } from 'vitest';
import { deleteAllData } from '../../../src/data/reset';
import { copyFixture } from '../../support/fixture';
import { listFiles } from '../../support/node-services';
import { startStore } from '../../support/restart';
import { queryRows, stageTestPhoto } from '../../support/store';
import { countRowsByTable } from '../../support/tables';

let directory;
let store;

beforeEach(async () => {
  directory = copyFixture();
  store = await startStore(directory);
});

function listFilesContaining(text: string) {
  return listFiles(directory).filter((path) => readFileSync(join(directory, path)).includes(text));
}

test('no table keeps a row other than the defaults', async () => {
  await (await stageTestPhoto(store)).resolvePath();
  await deleteAllData(store);
  const usedTables = Object.entries(await countRowsByTable(store)).filter(
    ([, rowCount]) => rowCount > 0,
  );
  expect(Object.fromEntries(usedTables)).toEqual({ rarities: 3, settings: 1 });
});

test('the default settings and rarities return', async () => {
  await deleteAllData(store);
  expect(
    await queryRows(store, 'select default_price, currency_symbol, monthly_budget from settings'),
  ).toEqual([[300, '¥', null]]);
  const labels = await queryRows(store, 'select label from rarities order by sort_order');
  expect(labels.flat()).toEqual(['Common', 'Rare', 'Secret']);
});

test('no photo, untracked file or temporary file remains', async () => {
  await store.services.files.writeFile('photos/untracked.jpg', new Uint8Array(1));
  await store.services.files.writeTemporaryFile('shared.png', new Uint8Array(1));
  await deleteAllData(store);
  expect(listFiles(directory).filter((path) => !path.startsWith('collection.db'))).toEqual([]);
});

test('the image caches are cleared', async () => {
  const clearCaches = vi.spyOn(store.services.images, 'clearCaches');
  await deleteAllData(store);
  expect(clearCaches).toHaveBeenCalledOnce();
});

test('deleted text is not readable in the database files', async () => {
  expect(listFilesContaining('Akihabara')).not.toEqual([]);
  await deleteAllData(store);
  expect(listFilesContaining('Akihabara')).toEqual([]);
});
