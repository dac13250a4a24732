import { sql } from 'drizzle-orm';
import type { Store } from '../../src/data/store';

export const ALL_ROWS = { offset: 0, limit: 1_000_000 };

export function queryRows(store: Store, statement: string) {
  return store.read((db) => db.values(sql.raw(statement)));
}

export async function listTableNames(store: Store) {
  const statement = "select name from sqlite_schema where type = 'table' order by name";
  return (await queryRows(store, statement)).flat();
}

/** Lists the ids of `tableName` in insertion order. */
export async function listIds(store: Store, tableName: string) {
  return (await queryRows(store, `select id from ${tableName} order by rowid`)).flat();
}

export async function countRows(store: Store, tableName: string) {
  const [[rowCount]] = await queryRows(store, `select count(*) from ${tableName}`);
  return rowCount;
}

export async function countRowsByTable(store: Store) {
  const rowCounts = {};
  for (const tableName of await listTableNames(store))
    rowCounts[tableName] = await countRows(store, tableName);
  return rowCounts;
}

export async function readSchema(store: Store) {
  return {
    version: await queryRows(store, 'pragma user_version'),
    objects: await queryRows(store, 'select name, sql from sqlite_schema order by name'),
  };
}
