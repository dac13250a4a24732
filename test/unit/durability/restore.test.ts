import { renameSync, rmSync } from 'node:fs';
import { join } from 'node:path';
import { describe, expect, test } from 'vitest';
import { findDraft } from '../../../src/data/drafts';
import { restoreStagedPhoto } from '../../../src/data/staging';
import { deleteSeries } from '../../../src/data/series';
import { copyFixture } from '../../support/fixture';
import { expectFilesMatchRows } from '../../support/model/assertions/storage';
import { startStore } from '../../support/restart';
import { readSnapshot } from '../../support/snapshot';
import {
  createTemporaryDirectory,
  editItem,
  listStoredFiles,
  readItem,
  recordNames,
  stageTestPhoto,
} from '../../support/store';
import { countRowsByTable, listIds } from '../../support/tables';

test('the collection opens whole after its directory has moved', async () => {
  const directory = copyFixture();
  const store = await startStore(directory);
  await recordNames(store, ['Bagel']);
  const expected = await readSnapshot(store);
  await store.database.close();

  const newDirectory = join(createTemporaryDirectory(), 'moved');
  renameSync(directory, newDirectory);
  const movedStore = await startStore(newDirectory);
  expect(await readSnapshot(movedStore)).toEqual(expected);
  await expectFilesMatchRows(movedStore);
});

test('no photo is deleted when the database is missing', async () => {
  const directory = copyFixture();
  rmSync(join(directory, 'collection.db'));
  expect(listStoredFiles(await startStore(directory))).toHaveLength(16);
});

describe('with every photo missing', () => {
  async function startWithoutPhotos() {
    const directory = copyFixture();
    rmSync(join(directory, 'storage'), { recursive: true });
    const store = await startStore(directory);
    const [melonPanId, toastId] = await listIds(store, 'items');
    return { store, melonPanId, toastId };
  }

  test('every record remains', async () => {
    const { store } = await startWithoutPhotos();
    const expected = await countRowsByTable(await startStore(copyFixture()));
    expect(await countRowsByTable(store)).toEqual(expected);
  });

  test('a duplicate can be recorded', async () => {
    const { store } = await startWithoutPhotos();
    expect((await recordNames(store, ['Toast'])).items[0].pullCount).toBe(2);
  });

  test('a photo can be replaced', async () => {
    const { store, toastId } = await startWithoutPhotos();
    await editItem(store, toastId, { photo: await stageTestPhoto(store) });
    expect(listStoredFiles(store)).toContain((await readItem(store, toastId)).photoPath);
  });

  test('items can be merged', async () => {
    const { store, melonPanId, toastId } = await startWithoutPhotos();
    await editItem(store, toastId, { mergeTargetId: melonPanId });
    expect((await readItem(store, melonPanId)).pullCount).toBe(5);
  });

  test('a series can be deleted', async () => {
    const { store } = await startWithoutPhotos();
    await deleteSeries(store, (await listIds(store, 'series'))[0]);
    expect(await countRowsByTable(store)).toMatchObject({ series: 1, sweep_candidates: 0 });
  });

  test('rotating reports an unreadable photo', async () => {
    const { store, toastId } = await startWithoutPhotos();
    await expect(editItem(store, toastId, { quarterTurns: 1 })).rejects.toThrow('photoUnreadable');
  });

  test('the draft reports an unreadable photo', async () => {
    const { store } = await startWithoutPhotos();
    const photo = restoreStagedPhoto(store, (await store.read(findDraft)).photoPaths.first);
    expect((await photo.sourceError).code).toBe('photoUnreadable');
  });
});
