import type { SkImage } from '@shopify/react-native-skia';
import { deleteSourceFiles } from '../../data/staging';
import type { Store } from '../../data/store';
import { AppError } from '../../domain/errors';
import { normalizeRect } from '../../domain/geometry';
import { yieldToEventLoop } from '../../domain/sliced-task';
import type { TracedToy } from '../../domain/tracing/traced-toys';
import { getImageSize } from '../../drawing/pixels';
import type { Subject } from '../../services';
import { renderCutout } from './render-cutout';

/** Writes each toy that is not wholly erased to a temporary PNG. A failure leaves no file behind. */
export async function writeSubjects(
  store: Store,
  photo: SkImage,
  toys: TracedToy[],
): Promise<Subject[]> {
  const subjects: Subject[] = [];
  try {
    for (const toy of toys) {
      await yieldToEventLoop();
      const cutout = await renderCutout(photo, toy);
      if (!cutout) continue;
      subjects.push({
        uri: await store.services.files.writeTemporaryFile('traced.png', cutout.png),
        width: cutout.region.width,
        height: cutout.region.height,
        bounds: normalizeRect(cutout.region, getImageSize(photo)),
      });
    }
    return subjects;
  } catch (cause) {
    await deleteSourceFiles(store, subjects);
    throw new AppError('photoWriteFailed', { cause });
  }
}
