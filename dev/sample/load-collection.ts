import pLimit from 'p-limit';
import { deleteAllData } from '../../src/data/reset';
import type { Store } from '../../src/data/store';
import { type EncodedPhoto, THUMBNAIL_LONG_EDGE } from '../../src/photos/encoding';
import { writePhotoFiles } from '../../src/photos/files';
import { createPhotoPath } from '../../src/photos/paths';
import { insertLedger, type Ledger } from './ledger';
import { renderToy } from './render-toy';
import { TOY_DRAWINGS } from './toy-drawings';

const PHOTO_LONG_EDGE = 720;
const WRITE_CONCURRENCY = 32;

async function encodeToy(drawing: string): Promise<EncodedPhoto> {
  return {
    format: 'png',
    photo: await renderToy(drawing, PHOTO_LONG_EDGE),
    thumbnail: await renderToy(drawing, THUMBNAIL_LONG_EDGE),
  };
}

/** Replaces all data with `ledger`. An item gets the drawing of its name, or else the next one. */
export async function loadCollection(store: Store, ledger: Ledger): Promise<void> {
  await deleteAllData(store);

  const drawings = [...TOY_DRAWINGS.values()];
  const encodedToys = new Map<string, Promise<EncodedPhoto>>();
  const photoPaths = await pLimit(WRITE_CONCURRENCY).map(ledger.items, async (item, index) => {
    const drawing = TOY_DRAWINGS.get(item.name) ?? drawings[index % drawings.length]!;
    const encodedToy = encodedToys.get(drawing) ?? encodeToy(drawing);
    encodedToys.set(drawing, encodedToy);
    const photoPath = createPhotoPath('png');
    await writePhotoFiles(store.services.files, photoPath, await encodedToy);
    return photoPath;
  });

  await store.write((db) => insertLedger(db, ledger, (index) => photoPaths[index]!));
}
