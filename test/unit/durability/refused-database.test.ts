import { readFileSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { describe, expect, test } from 'vitest';
import { createDatabase } from '../../../src/data/database';
import { migrateDatabase } from '../../../src/data/migrate';
import migrations from '../../../src/data/migrations/bundle.json';
import { deleteAllData } from '../../../src/data/reset';
import { getSeriesDetail } from '../../../src/data/series-detail';
import { updateSettings } from '../../../src/data/settings';
import { copyFixture } from '../../support/fixture';
import { createNodeServices } from '../../support/node-services';
import { copyDirectory, startStore } from '../../support/restart';
import { hashDirectory } from '../../support/snapshot';
import { recordNames } from '../../support/store';
import { listIds, queryRows } from '../../support/tables';

// From SQLite's file format.
const PAGE_SIZE = 4096;
const HEADER_SIZE = 100;
const USER_VERSION_LOW_BYTE = 63;

function editDatabaseFile(directory: string, editBytes: (bytes: Buffer) => Uint8Array) {
  const path = join(directory, 'collection.db');
  writeFileSync(path, editBytes(readFileSync(path)));
}

test.each([
  ['a newer version', 'databaseNewer', (bytes) => bytes.with(USER_VERSION_LOW_BYTE, 255)],
  ['an overwritten header', 'databaseDamaged', (bytes) => bytes.fill(0xff, 0, HEADER_SIZE)],
  ['an overwritten schema', 'databaseDamaged', (bytes) => bytes.fill(0xff, HEADER_SIZE, PAGE_SIZE)],
  ['its second half missing', 'databaseDamaged', (bytes) => bytes.subarray(0, bytes.length / 2)],
])('a database with %s is refused and no byte changes', async (_title, errorCode, editBytes) => {
  const directory = copyFixture();
  editDatabaseFile(directory, editBytes);
  const expectedHashes = hashDirectory(directory);
  await expect(startStore(directory)).rejects.toThrow(errorCode);
  expect(hashDirectory(directory)).toEqual(expectedHashes);
});

describe('with an overwritten page in the middle of the file', () => {
  async function damagePullsTable(directory: string) {
    const statement = "select rootpage from sqlite_schema where name = 'pulls'";
    const [[pageNumber]] = await queryRows(await startStore(copyFixture()), statement);
    editDatabaseFile(directory, (bytes) =>
      bytes.fill(0xff, (pageNumber - 1) * PAGE_SIZE, pageNumber * PAGE_SIZE),
    );
  }

  /** Unlike the fixture, it has no staged photo, so start-up has nothing to write. */
  async function createSweptCollection() {
    const directory = copyFixture();
    await queryRows(await startStore(directory), 'pragma wal_checkpoint(truncate)');
    return copyDirectory(directory);
  }

  async function readFirstSeries(store) {
    const [seriesId] = await listIds(store, 'series');
    return store.read((db) => getSeriesDetail(db, seriesId));
  }

  test.each([
    ['a clean exit', createSweptCollection],
    ['a kill with a form open', copyFixture],
  ])('after %s, the damage is reported and no byte changes', async (_title, createCollection) => {
    const directory = await createCollection();
    await damagePullsTable(directory);
    const expectedHashes = hashDirectory(directory);
    await expect(startStore(directory).then(readFirstSeries)).rejects.toThrow('databaseDamaged');
    expect(hashDirectory(directory)).toEqual(expectedHashes);
  });

  test('a pending migration is not applied', async () => {
    const directory = copyFixture();
    await damagePullsTable(directory);
    const expectedHashes = hashDirectory(directory);
    const database = createDatabase(await createNodeServices(directory).openDatabase());
    const migrating = migrateDatabase(database, [
      ...migrations,
      ['create table shops (name text)'],
    ]);
    await expect(migrating).rejects.toThrow('databaseDamaged');
    expect(hashDirectory(directory)).toEqual(expectedHashes);
  });

  test.each([
    ['a write to an intact table', (store) => updateSettings(store, { defaultPrice: 100 })],
    ['recording', (store) => recordNames(store, ['Bagel'])],
    ['Delete all data', deleteAllData],
  ])('once the damage is reported, %s is refused', async (_title, write) => {
    const directory = await createSweptCollection();
    await damagePullsTable(directory);
    const expectedHashes = hashDirectory(directory);
    const store = await startStore(directory);
    await expect(readFirstSeries(store)).rejects.toThrow('databaseDamaged');
    await expect(write(store)).rejects.toThrow('databaseDamaged');
    expect(hashDirectory(directory)).toEqual(expectedHashes);
  });
});

test('a failed statement on an intact database is not reported as damage', async () => {
  const store = await startStore(copyFixture());
  await expect(updateSettings(store, { defaultPrice: -1 })).rejects.toThrow('Failed query');
});
