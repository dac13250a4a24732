import { copyFileSync, mkdirSync } from 'node:fs';
import { dirname, join } from 'node:path';
import { openStore } from '../../src/data/store';
import { createNodeServices, listFiles } from './node-services';
import { createTemporaryDirectory } from './store';

/** Returns a temporary copy. With the database open, it holds what a killed process would leave. */
export function copyDirectory(sourceDirectory: string) {
  const directory = createTemporaryDirectory();
  for (const path of listFiles(sourceDirectory)) {
    mkdirSync(dirname(join(directory, path)), { recursive: true });
    copyFileSync(join(sourceDirectory, path), join(directory, path));
  }
  return directory;
}

/** Opens and sweeps the collection in `directory`, as the app does at start-up. */
export async function startStore(directory: string) {
  const store = await openStore(createNodeServices(directory));
  await store.sweep();
  return store;
}
