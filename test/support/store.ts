import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { onTestFinished } from 'vitest';
import { updateItem } from '../../src/data/item-edits';
import { getItemDetail } from '../../src/data/items';
import { recordPulls } from '../../src/data/recording';
import { stagePhoto } from '../../src/data/staging';
import { openStore, type Store } from '../../src/data/store';
import { createQuadrantImage } from './images';
import { createNodeServices, listFiles } from './node-services';
import { countRows, queryRows } from './tables';

export { countRows, queryRows };

export function createTemporaryDirectory() {
  const directory = mkdtempSync(join(tmpdir(), 'gacha-test-'));
  onTestFinished(() => rmSync(directory, { recursive: true, force: true }));
  return directory;
}

export function openTestStore() {
  return openStore(createNodeServices(createTemporaryDirectory()));
}

export async function stageTestPhoto(store: Store, image?: Uint8Array) {
  const bytes = image ?? (await createQuadrantImage(64, 48).jpeg().toBuffer());
  const uri = await store.services.files.writeTemporaryFile('source', bytes);
  return stagePhoto(store, { uri, width: 0, height: 0 });
}

export const DEFAULT_BATCH = {
  seriesName: 'Mini Bakery',
  totalKinds: null,
  date: '2027-01-08',
  amount: 300,
  note: '',
};

/** Records one pull per entry of `names`, each with a photo of its own. */
export async function recordNames(store: Store, names: string[], batchOverrides = {}) {
  const drafts = [];
  for (const name of names) drafts.push({ name, itemId: null, photo: await stageTestPhoto(store) });
  const result = await recordPulls(store, { ...DEFAULT_BATCH, ...batchOverrides, drafts });
  for (const draft of drafts) await draft.photo.release();
  return { ...result, items: result.pulls.map((pull) => pull.item) };
}

export function readItem(store: Store, itemId: string) {
  return store.read((db) => getItemDetail(db, itemId));
}

/** Applies `changes` and keeps every other field of the item. */
export async function editItem(store: Store, itemId: string, changes) {
  const { name, series, rarityId, photoPath } = await readItem(store, itemId);
  const unchanged = { name, seriesName: series.name, rarityId, photo: photoPath };
  await updateItem(store, itemId, {
    ...unchanged,
    quarterTurns: 0,
    mergeTargetId: null,
    ...changes,
  });
}

export async function insertPlacement(store: Store, itemId: string) {
  await queryRows(
    store,
    `insert into shelves (id, name, background_kind, background_ref, updated_at)
    values ('shelf', 'Shelf', 'preset', 'wood', '2027-01-08T00:00:00Z')`,
  );
  await queryRows(
    store,
    `insert into placements (id, shelf_id, item_id, x, y, scale, rotation, z)
    values ('placement', 'shelf', '${itemId}', 0.25, 0.75, 1, 0, 0)`,
  );
}

export function listStoredFiles(store: Store) {
  return listFiles(store.services.files.getUri(''));
}

export function readStoredFile(store: Store, path: string) {
  return store.services.files.readBytes(store.services.files.getUri(path));
}
