import { getThumbnailPath } from '../../src/photos/paths';
import type { AppDriver } from './app';

/** Stores `image` at `photoPath` as the item's photo, which is quicker than recording it. */
export async function setItemPhoto(
  app: AppDriver,
  itemName: string,
  photoPath: string,
  image: Buffer,
) {
  for (const path of [photoPath, getThumbnailPath(photoPath)]) {
    await app.page.evaluate(
      async ([directoryName, fileName, base64]) => {
        const root = await navigator.storage.getDirectory();
        const storage = await root.getDirectoryHandle('collection');
        const directory = await storage.getDirectoryHandle(directoryName);
        const file = await directory.getFileHandle(fileName, { create: true });
        const { body } = await fetch(`data:;base64,${base64}`);
        await body.pipeTo(await file.createWritable());
      },
      [...path.split('/'), image.toString('base64')],
    );
  }
  await app.queryRows(`update items set photo_path = '${photoPath}' where name = '${itemName}'`);
}
