import fs from 'node:fs';
import os from 'node:os';
import path from 'node:path';
import { pathToFileURL } from 'node:url';
import { addHours } from 'date-fns';
import { afterEach, beforeEach, describe, expect, test, vi } from 'vitest';
import { createFileService } from '../../src/device/files';
import { deleteExpiredFiles, locateTemporaryFiles } from '../../src/device/temporary-files';
import { createFileSystemModule, File } from './file-system-stand-in';

const UUID = '0f8fad5b-d9cb-469f-a165-70867728950e';
const BYTES = Uint8Array.of(1, 2, 3);

// Paths within the app's container, as the libraries' native sources construct them.
const PLATFORMS = [
  {
    platform: 'ios',
    documents: 'Documents',
    cache: 'Library/Caches',
    pickerCopy: `tmp/${UUID.toUpperCase()}.jpg`,
    runtimeFile: 'tmp/TemporaryItems/system.tmp',
  },
  {
    platform: 'android',
    documents: 'files',
    cache: 'cache',
    pickerCopy: `cache/rn_image_picker_lib_temp_${UUID}.heic`,
    runtimeFile: 'cache/ExponentAsset-b62641afc9ab487008e996a5c5865e56.ttf',
  },
];

describe.each(PLATFORMS)('$platform', ({ platform, documents, cache, pickerCopy, runtimeFile }) => {
  let container;
  let files;
  let temporaryFiles;

  function createFile(relativePath) {
    const filePath = path.join(container, relativePath);
    fs.mkdirSync(path.dirname(filePath), { recursive: true });
    fs.writeFileSync(filePath, BYTES);
    return pathToFileURL(filePath).href;
  }

  function listFiles() {
    return fs
      .readdirSync(container, { recursive: true })
      .filter((relativePath) => fs.statSync(path.join(container, relativePath)).isFile());
  }

  beforeEach(() => {
    container = fs.mkdtempSync(path.join(os.tmpdir(), 'gacha-container-'));
    const fileSystem = createFileSystemModule(
      path.join(container, documents),
      path.join(container, cache),
    );
    temporaryFiles = locateTemporaryFiles(fileSystem, platform);
    files = createFileService(fileSystem, temporaryFiles);
  });

  afterEach(() => {
    vi.restoreAllMocks();
    fs.rmSync(container, { recursive: true });
  });

  test('writeFile stores a photo in the directory that the backup rules name', async () => {
    await files.writeFile('photos/a.jpg', BYTES);
    expect(listFiles()).toEqual([`${documents}/collection/photos/a.jpg`]);
  });

  test('writeFile rejects a truncated write and leaves no file', async () => {
    vi.spyOn(File.prototype, 'write').mockImplementation(() => {});
    await expect(files.writeFile('photos/a.jpg', BYTES)).rejects.toThrow('Wrote 0 of 3 bytes');
    expect(listFiles()).toEqual([]);
  });

  test('deleteAllFiles deletes photos, shared files and the copies made by libraries', async () => {
    await files.writeFile('photos/a.jpg', BYTES);
    await files.writeTemporaryFile('shelf.png', BYTES);
    createFile(pickerCopy);
    createFile(`${cache}/ImageManipulator/${UUID}.jpg`);
    await files.deleteAllFiles();
    expect(listFiles()).toEqual([]);
  });

  test.each([`${documents}/SQLite/collection.db`, runtimeFile])(
    'deleteAllFiles keeps %s',
    async (relativePath) => {
      createFile(relativePath);
      await files.deleteAllFiles();
      expect(listFiles()).toEqual([relativePath]);
    },
  );

  test("deleteTemporaryFile deletes the picker's copy", async () => {
    await files.deleteTemporaryFile(createFile(pickerCopy));
    expect(listFiles()).toEqual([]);
  });

  test.each([`${documents}/collection/photos/a.jpg`, 'DCIM/original.jpg'])(
    'deleteTemporaryFile keeps %s',
    async (relativePath) => {
      await files.deleteTemporaryFile(createFile(relativePath));
      expect(listFiles()).toEqual([relativePath]);
    },
  );

  test('a temporary file is kept for a day', () => {
    createFile(pickerCopy);
    deleteExpiredFiles(temporaryFiles, addHours(new Date(), 23));
    expect(listFiles()).toEqual([pickerCopy]);
  });

  test('only temporary files expire after a day', async () => {
    await files.writeFile('photos/a.jpg', BYTES);
    await files.writeTemporaryFile('shelf.png', BYTES);
    createFile(pickerCopy);
    deleteExpiredFiles(temporaryFiles, addHours(new Date(), 25));
    expect(listFiles()).toEqual([`${documents}/collection/photos/a.jpg`]);
  });
});
