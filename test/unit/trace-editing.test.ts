import { describe, expect, test, vi } from 'vitest';
import { listItemPhotoPaths } from '../../src/data/item-photos';
import { saveTracedPhoto } from '../../src/data/tracing';
import { addOutline, addStroke } from '../../src/domain/tracing/traced-toys';
import {
  MAX_ZOOM,
  panViewport,
  toPhotoPoint,
  zoomViewport,
} from '../../src/domain/tracing/viewport';
import { createTransparentImage } from '../support/images';
import { openTestStore, recordNames } from '../support/store';

describe('editing toys', () => {
  function createOutline(left: number) {
    return {
      precision: 1,
      contours: [
        [
          { x: left, y: 0 },
          { x: left + 100, y: 0 },
          { x: left, y: 100 },
        ],
      ],
    };
  }
  const createStroke = (brush, x: number) => ({ brush, radius: 5, points: [{ x, y: 0 }] });
  const countStrokes = (toys) => toys.map(({ strokes }) => strokes.length);
  const twoToys = addOutline(addOutline([], createOutline(0)), createOutline(200));

  test('tracing a toy again replaces it', () => {
    const toys = addOutline(twoToys, createOutline(10));
    expect(toys.map(({ contours }) => contours[0][0].x)).toEqual([10, 200]);
  });

  test('a keep stroke extends the nearest toy', () => {
    expect(countStrokes(addStroke(twoToys, createStroke('keep', 120)))).toEqual([1, 0]);
  });

  test('an erase stroke applies to every toy', () => {
    expect(countStrokes(addStroke(twoToys, createStroke('erase', 120)))).toEqual([1, 1]);
  });

  test('a keep stroke begins a toy when there is none', () => {
    expect(countStrokes(addStroke([], createStroke('keep', 0)))).toEqual([1]);
  });
});

describe('viewport', () => {
  const layout = {
    canvasSize: { width: 432, height: 432 },
    photoSize: { width: 800, height: 800 },
  };
  const fitted = { zoom: 1, center: { x: 400, y: 400 } };
  const focalPoint = { x: 116, y: 316 };

  test('zooming keeps the pixel under the focal point', () => {
    const zoomed = zoomViewport(layout, fitted, 4, focalPoint);
    expect(toPhotoPoint(layout, zoomed, focalPoint)).toEqual({ x: 200, y: 600 });
  });

  test('zoom is limited', () => {
    expect(zoomViewport(layout, fitted, 100, focalPoint).zoom).toBe(MAX_ZOOM);
  });

  test('a photo that fits cannot be moved', () => {
    expect(panViewport(layout, fitted, { x: 90, y: -90 })).toEqual(fitted);
  });
});

describe('saveTracedPhoto', () => {
  async function createItemAndCutout() {
    const store = await openTestStore();
    const [item] = (await recordNames(store, ['Duck'])).items;
    const png = await createTransparentImage().png().toBuffer();
    const uri = await store.services.files.writeTemporaryFile('traced.png', png);
    const listPaths = () => store.read((db) => listItemPhotoPaths(db, item.id));
    return { store, item, cutout: { uri, width: 200, height: 200 }, listPaths };
  }

  test('puts the cut-out before the original photo', async () => {
    const { store, item, cutout, listPaths } = await createItemAndCutout();
    await saveTracedPhoto(store, item.id, cutout);
    expect(await listPaths()).toEqual([expect.stringMatching(/\.png$/), item.photoPath]);
  });

  test('leaves the item unchanged when the write fails', async () => {
    const { store, item, cutout, listPaths } = await createItemAndCutout();
    vi.spyOn(store.services.files, 'writeFile').mockRejectedValue(new Error('Disk full'));
    await expect(saveTracedPhoto(store, item.id, cutout)).rejects.toThrow('photoWriteFailed');
    expect(await listPaths()).toEqual([item.photoPath]);
  });
});
