import { truncateSync } from 'node:fs';
import { expect, test, vi } from 'vitest';
import { stagePhoto } from '../../src/data/staging';
import { openStore } from '../../src/data/store';
import { listStoredFiles, openTestStore, recordNames, stageTestPhoto } from '../support/store';

test('a stored path is relative', async () => {
  const photo = await stageTestPhoto(await openTestStore());
  expect(await photo.resolvePath()).toMatch(/^photos\/\w+\.jpg$/);
});

test('resolvePath retries a failed write', async () => {
  const store = await openTestStore();
  vi.spyOn(store.services.files, 'writeFile').mockRejectedValueOnce(new Error('ENOSPC'));
  const photoPath = await (await stageTestPhoto(store)).resolvePath();
  expect(listStoredFiles(store)).toEqual([photoPath, photoPath.replace('photos', 'thumbnails')]);
});

test('a truncated encoder output is a write failure', async () => {
  const store = await openTestStore();
  const { readBytes } = store.services.files;
  vi.spyOn(store.services.files, 'readBytes').mockImplementation(async (uri) =>
    (await readBytes(uri)).subarray(0, 100),
  );
  await expect((await stageTestPhoto(store)).resolvePath()).rejects.toThrow('photoWriteFailed');
});

test('an undecodable photo has its own error', async () => {
  const photo = await stageTestPhoto(await openTestStore(), Buffer.from('not an image'));
  expect((await photo.sourceError).code).toBe('photoUnreadable');
});

test.each([
  { byteSize: 100_000_001, width: 4000, height: 3000 },
  { byteSize: 1000, width: 10_000, height: 6501 },
])('a photo of %j is refused before decoding', async ({ byteSize, width, height }) => {
  const store = await openTestStore();
  const openImage = vi.spyOn(store.services.images, 'openImage');
  const uri = await store.services.files.writeTemporaryFile('large.jpg', new Uint8Array());
  truncateSync(uri, byteSize);
  expect((await stagePhoto(store, { uri, width, height }).sourceError).code).toBe('photoTooLarge');
  expect(openImage).not.toHaveBeenCalled();
});

test('the start-up sweep deletes an abandoned staged photo and keeps recorded ones', async () => {
  const store = await openTestStore();
  await recordNames(store, ['Toast']);
  const recordedFiles = listStoredFiles(store);
  await (await stageTestPhoto(store)).resolvePath();
  await store.database.close();
  await (await openStore(store.services)).sweep();
  expect(listStoredFiles(store)).toEqual(recordedFiles);
});

test('the sweep keeps a photo that is staged for an open form', async () => {
  const store = await openTestStore();
  const photoPath = await (await stageTestPhoto(store)).resolvePath();
  await store.sweep();
  expect(listStoredFiles(store)).toContain(photoPath);
});

test('the sweep keeps a file that the database does not know', async () => {
  const store = await openTestStore();
  await store.services.files.writeFile('photos/unknown.jpg', new Uint8Array(1));
  await store.sweep();
  expect(listStoredFiles(store)).toEqual(['photos/unknown.jpg']);
});

test('a photo that is released while queued is not decoded', async () => {
  const store = await openTestStore();
  const openImage = vi.spyOn(store.services.images, 'openImage');
  const uri = await store.services.files.writeTemporaryFile('photo.jpg', new Uint8Array(1));
  await stagePhoto(store, { uri, width: 0, height: 0 }).release();
  expect(openImage).not.toHaveBeenCalled();
});
