import { expect, test } from 'vitest';
import { createDatabase } from '../../../src/data/database';
import { migrateDatabase } from '../../../src/data/migrate';
import migrations from '../../../src/data/migrations/bundle.json';
import { copyFixture } from '../../support/fixture';
import { createNodeServices } from '../../support/node-services';
import { copyDirectory, startStore } from '../../support/restart';
import { readSnapshot } from '../../support/snapshot';
import { interceptSteps } from '../../support/steps';
import { createTemporaryDirectory } from '../../support/store';
import { readSchema } from '../../support/tables';

const NEXT_MIGRATION = [
  'alter table pulls add column shop text',
  'update pulls set amount = amount + 1',
  'drop table missing_kinds',
];

async function applyNextMigration(
  directory: string,
  statements: string[],
  beforeStep = (_step) => {},
) {
  const services = interceptSteps(createNodeServices(directory), beforeStep);
  const connection = await services.openDatabase();
  await migrateDatabase(createDatabase(connection), [...migrations, statements]);
  return connection;
}

/** Returns a copy of `directory` that was made directly before the migration's commit. */
async function stopBeforeCommit(directory: string) {
  let stoppedDirectory;
  await applyNextMigration(directory, NEXT_MIGRATION, (step) => {
    if (step === 'commit') stoppedDirectory = copyDirectory(directory);
  });
  return stoppedDirectory;
}

async function readCollection(directory: string) {
  const store = await startStore(directory);
  return { schema: await readSchema(store), rows: await readSnapshot(store) };
}

test.each([
  ['violates a check', 'update pulls set amount = -1', 'Failed query'],
  ['leaves a dangling reference', 'delete from shelves', 'violates 2 foreign keys'],
])('a migration that %s changes nothing', async (_title, statement, expectedMessage) => {
  const directory = copyFixture();
  await expect(applyNextMigration(directory, [...NEXT_MIGRATION, statement])).rejects.toThrow(
    expectedMessage,
  );
  expect(await readCollection(directory)).toEqual(await readCollection(copyFixture()));
});

test('a migration that is stopped before its commit changes nothing', async () => {
  const directory = await stopBeforeCommit(copyFixture());
  expect(await readCollection(directory)).toEqual(await readCollection(copyFixture()));
});

test('a first start that is stopped before its commit is repeated', async () => {
  const directory = await stopBeforeCommit(createTemporaryDirectory());
  expect(await readCollection(directory)).toEqual(await readCollection(createTemporaryDirectory()));
});

test('a migration that rebuilds a table keeps the rows that refer to it', async () => {
  const connection = await applyNextMigration(copyFixture(), [
    'create table new_shelves (id text primary key)',
    'insert into new_shelves select id from shelves',
    'drop table shelves',
    'alter table new_shelves rename to shelves',
  ]);
  expect(await connection.query('select count(*) from placements', [])).toEqual([[2]]);
});
