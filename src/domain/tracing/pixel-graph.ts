import type { PixelScorer } from './color-model';
import { measureContrast } from './contrast';
import { ARCS_PER_NODE, findMinimumCut, type FlowGraph, getReverseArc, NO_NODE } from './max-flow';
import type { Mask, RgbaImage } from './raster';
import type { SlicedTask } from '../sliced-task';

/** A graph with one node per undecided pixel, whose minimum cut is the toy's edge. */
interface PixelGraph extends FlowGraph {
  pixels: Int32Array;
  /** The part of `terminalCapacities` that the last `cutPixelGraph` call added. */
  appliedScores: Int32Array;
}

const DIRECTION_X = [1, -1, 0, 0, 1, -1, -1, 1];
const DIRECTION_Y = [0, 0, 1, -1, 1, -1, 1, -1];
const FIRST_DIAGONAL = 4;
/** Capacities are integers, in this many units per unit of score. */
const CAPACITY_SCALE = 32;
const NODES_PER_SLICE = 1000;
const MIN_TYPICAL_CONTRAST = 2;
/** The fraction of the typical contrast at which separating two pixels costs half. */
const HALF_COST_CONTRAST_RATIO = 0.3;
/** Makes the shorter of two equally sharp edges cheaper. */
const MIN_SIMILARITY = 0.05;

function measureTypicalContrast({ data, width }: RgbaImage, pixels: Int32Array): number {
  let sum = 0;
  for (let node = 0; node < pixels.length; node++) {
    const pixel = pixels[node]!;
    if (pixel > width)
      sum += Math.sqrt(measureContrast(data, pixel, pixel - (node % 2 ? 1 : width)));
  }
  return Math.max(MIN_TYPICAL_CONTRAST, (sum / pixels.length) ** 2);
}

/**
 * Links each of `pixels` to its eight neighbours. Separating two pixels of one colour costs
 * `smoothness`, and less as they differ. All other pixels are fixed at their value in `mask`.
 */
export function* buildPixelGraph(
  image: RgbaImage,
  mask: Mask,
  pixels: Int32Array,
  smoothness: number,
): SlicedTask<PixelGraph> {
  const { width, height, data } = image;
  const arcHeads = new Int32Array(pixels.length * ARCS_PER_NODE).fill(NO_NODE);
  const arcCapacities = new Int32Array(arcHeads.length);
  const terminalCapacities = new Int32Array(pixels.length);
  const nodesByPixel = new Int32Array(width * height).fill(NO_NODE);
  pixels.forEach((pixel, node) => (nodesByPixel[pixel] = node));
  const halfCostContrast = HALF_COST_CONTRAST_RATIO * measureTypicalContrast(image, pixels);

  function linkNode(node: number): void {
    const pixel = pixels[node]!;
    const column = pixel % width;
    const row = (pixel - column) / width;
    for (let direction = 0; direction < ARCS_PER_NODE; direction++) {
      const x = column + DIRECTION_X[direction]!;
      const y = row + DIRECTION_Y[direction]!;
      if (x < 0 || y < 0 || x >= width || y >= height) continue;
      const neighborPixel = y * width + x;
      const neighbor = nodesByPixel[neighborPixel]!;
      // The later node of each pair adds both arcs.
      if (neighbor > node) continue;

      const similarity =
        halfCostContrast / (halfCostContrast + measureContrast(data, pixel, neighborPixel));
      const length = direction < FIRST_DIAGONAL ? 1 : Math.SQRT2;
      const capacity = Math.round(
        (CAPACITY_SCALE * smoothness * (similarity + MIN_SIMILARITY)) / length,
      );
      if (neighbor === NO_NODE) {
        terminalCapacities[node]! += mask.data[neighborPixel] ? capacity : -capacity;
        continue;
      }
      const arc = node * ARCS_PER_NODE + direction;
      const reverseArc = getReverseArc(arc, neighbor);
      arcHeads[arc] = neighbor;
      arcHeads[reverseArc] = node;
      arcCapacities[arc] = capacity;
      arcCapacities[reverseArc] = capacity;
    }
  }

  for (let node = 0; node < pixels.length; node++) {
    if (node % NODES_PER_SLICE === 0) yield;
    linkNode(node);
  }
  const appliedScores = new Int32Array(pixels.length);
  return { arcHeads, arcCapacities, terminalCapacities, pixels, appliedScores };
}

/** Writes the cheapest labelling of the graph's pixels to `mask`. */
export function* cutPixelGraph(
  graph: PixelGraph,
  mask: Mask,
  scorePixel: PixelScorer,
): SlicedTask<void> {
  const { pixels, terminalCapacities, appliedScores } = graph;
  for (let node = 0; node < pixels.length; node++) {
    if (node % NODES_PER_SLICE === 0) yield;
    const score = Math.round(CAPACITY_SCALE * scorePixel(pixels[node]!));
    terminalCapacities[node]! += score - appliedScores[node]!;
    appliedScores[node] = score;
  }
  const labels = yield* findMinimumCut(graph);
  pixels.forEach((pixel, node) => (mask.data[pixel] = labels[node]!));
}
