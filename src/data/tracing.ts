import type { SourcePhoto } from '../services';
import { selectMainPhoto } from './item-photos';
import { getItem } from './items';
import { deleteSourceFiles, releasePhoto, writeStagedPhoto } from './staging';
import type { Store } from './store';

/** Makes `cutout` the item's main photo and keeps the previous one. Always deletes `cutout`'s temporary file. */
export async function saveTracedPhoto(
  store: Store,
  itemId: string,
  cutout: SourcePhoto,
): Promise<void> {
  const photoPath = await writeStagedPhoto(store, cutout).finally(() =>
    deleteSourceFiles(store, [cutout]),
  );
  try {
    await store.write(async (db) => selectMainPhoto(db, await getItem(db, itemId), photoPath));
  } finally {
    await releasePhoto(store, photoPath);
  }
}
