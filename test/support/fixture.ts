import { join } from 'node:path';
import { copyDirectory } from './restart';

/** Returns a temporary copy of the collection that generate-fixture.ts wrote. */
export function copyFixture() {
  return copyDirectory(join(import.meta.dirname, '../fixtures/collection-v2'));
}
