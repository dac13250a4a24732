import { createColorScorer, fitColorModel } from './color-model';
import { buildPixelGraph, cutPixelGraph } from './pixel-graph';
import { createMask, listSelectedPixels, type Mask, type RgbaImage } from './raster';
import type { SlicedTask } from '../sliced-task';

const SMOOTHNESS = 30;

/** Selects the pixels on both sides of the mask's edge. */
function selectEdgeBand({ width, height, data }: Mask): Mask {
  const band = createMask({ width, height });
  for (let y = 0; y < height - 1; y++) {
    for (let x = 0; x < width - 1; x++) {
      const upper = y * width + x;
      const lower = upper + width;
      const selectedCount = data[upper]! + data[upper + 1]! + data[lower]! + data[lower + 1]!;
      if (selectedCount === 0 || selectedCount === 4) continue;
      band.data.fill(1, upper, upper + 2).fill(1, lower, lower + 2);
    }
  }
  return band;
}

function upsampleMask({ width, height, data }: Mask, factor: number): Mask {
  const result = createMask({ width: width * factor, height: height * factor });
  for (let y = 0; y < height; y++) {
    const row = new Uint8Array(result.width);
    for (let x = 0; x < width; x++) {
      if (data[y * width + x]) row.fill(1, x * factor, (x + 1) * factor);
    }
    for (let copy = 0; copy < factor; copy++)
      result.data.set(row, (y * factor + copy) * row.length);
  }
  return result;
}

/** Enlarges `coarseMask` to the size of `image`, and cuts again in a band along its edge. */
export function* refineEdge(
  image: RgbaImage,
  coarseImage: RgbaImage,
  coarseMask: Mask,
): SlicedTask<Mask> {
  const coarseBand = selectEdgeBand(coarseMask);
  const interiorPixels: number[] = [];
  const backgroundPixels: number[] = [];
  coarseMask.data.forEach((isSelected, pixel) => {
    if (!isSelected) backgroundPixels.push(pixel);
    else if (!coarseBand.data[pixel]) interiorPixels.push(pixel);
  });
  const colorModel = yield* fitColorModel(coarseImage, interiorPixels, backgroundPixels);

  const factor = image.width / coarseMask.width;
  const mask = upsampleMask(coarseMask, factor);
  const bandPixels = listSelectedPixels(upsampleMask(coarseBand, factor));
  yield;
  const graph = yield* buildPixelGraph(image, mask, bandPixels, SMOOTHNESS);
  yield* cutPixelGraph(graph, mask, createColorScorer(colorModel, image));
  return mask;
}
