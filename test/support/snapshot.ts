import { createHash } from 'node:crypto';
import { readFileSync, statSync } from 'node:fs';
import { join } from 'node:path';
import type { Store } from '../../src/data/store';
import { listFiles } from './node-services';
import { listStoredFiles } from './store';
import { listTableNames, queryRows } from './tables';

const TABLES_WITH_RANDOM_IDS = [
  'series',
  'items',
  'pulls',
  'rarities',
  'missing_kinds',
  'shelves',
  'placements',
];

function hashFile(path: string) {
  return createHash('sha256').update(readFileSync(path)).digest('hex');
}

/** Omits the files that hold no data: SQLite's shared-memory index, an empty log, temporary files. */
export function hashDirectory(directory: string) {
  const paths = listFiles(directory)
    .filter((path) => !path.endsWith('-shm') && !path.startsWith('temporary'))
    .filter((path) => statSync(join(directory, path)).size > 0);
  return Object.fromEntries(paths.map((path) => [path, hashFile(join(directory, path))]));
}

/** Maps the path of each photo that has both of its files to the hash of its content. */
function hashPhotos(store: Store) {
  const paths = listStoredFiles(store);
  const photoPaths = paths.filter(
    (path) => path.startsWith('photos/') && paths.includes(path.replace('photos/', 'thumbnails/')),
  );
  return new Map(photoPaths.map((path) => [path, hashFile(store.services.files.getUri(path))]));
}

/**
 * Returns the rows of every table but sweep_candidates, in a form that is equal for two runs of one
 * operation: a random id becomes its row's index, and a photo's random path becomes its hash.
 */
export async function readSnapshot(store: Store) {
  const rowsByTable = new Map();
  for (const tableName of await listTableNames(store)) {
    rowsByTable.set(tableName, await queryRows(store, `select * from ${tableName} order by rowid`));
  }
  rowsByTable.delete('sweep_candidates');

  const aliases = hashPhotos(store);
  for (const tableName of TABLES_WITH_RANDOM_IDS) {
    rowsByTable.get(tableName).forEach(([id], index) => aliases.set(id, `${tableName}[${index}]`));
  }
  const formatRow = (row) => JSON.stringify(row.map((value) => aliases.get(value) ?? value));
  return Object.fromEntries(
    [...rowsByTable].map(([tableName, rows]) => [tableName, rows.map(formatRow).sort()]),
  );
}
