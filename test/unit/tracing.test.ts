import fc from 'fast-check';
import sharp from 'sharp';
import { describe, expect, test } from 'vitest';
import { extractContours } from '../../src/domain/tracing/contours';
import { ARCS_PER_NODE, findMinimumCut, NO_NODE } from '../../src/domain/tracing/max-flow';
import { buildPixelGraph } from '../../src/domain/tracing/pixel-graph';
import { rasterizePolygons } from '../../src/domain/tracing/polygon';
import { createMask, findVisibleBounds } from '../../src/domain/tracing/raster';
import { runSlicedTask } from '../../src/domain/sliced-task';
import { traceLoop } from '../../src/domain/tracing/trace-loop';

const SIZE = { width: 300, height: 300 };
const TABLE = `<linearGradient id="light"><stop stop-color="#eee4d4"/><stop offset="1" stop-color="#a89c88"/>
  </linearGradient><rect width="300" height="300" fill="url(#light)"/>`;
const FIGURE = `<rect x="110" y="130" width="80" height="100" rx="20" fill="#25b"/>
  <circle cx="150" cy="105" r="38" fill="#d32"/>`;

function renderShapes(shapes: string) {
  return sharp(
    Buffer.from(`<svg xmlns="http://www.w3.org/2000/svg" width="300" height="300">${shapes}</svg>`),
  );
}

function createPhoto(shapes: string) {
  return {
    ...SIZE,
    async readRegion({ x, y, width, height }, size) {
      const region = renderShapes(TABLE + shapes).extract({ left: x, top: y, width, height });
      return {
        ...size,
        data: await region
          .resize({ ...size, fit: 'fill' })
          .raw()
          .toBuffer(),
      };
    },
  };
}

function createRectLoop(left: number, top: number, right: number, bottom: number) {
  return [
    { x: left, y: top },
    { x: right, y: top },
    { x: right, y: bottom },
    { x: left, y: bottom },
  ];
}

async function measureTracedIou(shapes: string, loop) {
  const { contours } = await traceLoop(createPhoto(shapes), loop);
  const actual = rasterizePolygons(contours, SIZE).data;
  const expected = await renderShapes(shapes).extractChannel('alpha').raw().toBuffer();
  const intersection = actual.filter((value, pixel) => value && expected[pixel] > 127);
  const union = actual.filter((value, pixel) => value || expected[pixel] > 127);
  return intersection.length / union.length;
}

describe('traceLoop', () => {
  const figureLoop = createRectLoop(90, 45, 210, 250);

  test.each([
    ['a toy of two colours', FIGURE, figureLoop],
    ['a toy in an anticlockwise loop', FIGURE, figureLoop.toReversed()],
    [
      'a toy of nearly the colour of the table',
      '<circle cx="150" cy="150" r="70" fill="#e4dcd0"/>',
      createRectLoop(60, 60, 240, 240),
    ],
    ['a toy circled twice', FIGURE, [...figureLoop, ...figureLoop]],
    [
      'a toy with a hole',
      '<circle cx="150" cy="150" r="60" fill="none" stroke="#d32" stroke-width="50"/>',
      createRectLoop(45, 45, 255, 255),
    ],
    [
      'a toy that the frame cuts',
      '<circle cx="30" cy="150" r="90" fill="#25b"/>',
      createRectLoop(-40, 40, 140, 260),
    ],
    [
      'a toy that fills the frame',
      '<circle cx="150" cy="150" r="160" fill="#25b"/>',
      createRectLoop(-10, -10, 310, 310),
    ],
    ['a small toy in a loop round the whole photo', FIGURE, createRectLoop(0, 0, 299, 299)],
  ])('finds %s', async (_description, shapes, loop) => {
    expect(await measureTracedIou(shapes, loop)).toBeGreaterThan(0.96);
  });

  test.each([
    ['a tap', [{ x: 150, y: 150 }]],
    ['a straight line', [20, 150, 280].map((position) => ({ x: position, y: position }))],
    ['a loop outside the photo', createRectLoop(320, 0, 400, 100)],
    ['a loop round bare table', createRectLoop(10, 10, 70, 70)],
  ])('finds nothing for %s', async (_description, loop) => {
    expect(await traceLoop(createPhoto(FIGURE), loop)).toBeNull();
  });

  test('stops when aborted', async () => {
    expect(await traceLoop(createPhoto(FIGURE), figureLoop, AbortSignal.abort())).toBeNull();
  });
});

function getCutCost({ arcHeads, arcCapacities, terminalCapacities }, isOnSourceSide) {
  let cost = 0;
  terminalCapacities.forEach((capacity, node) => {
    cost += Math.max(0, isOnSourceSide(node) ? -capacity : capacity);
  });
  arcHeads.forEach((head, arc) => {
    const tail = Math.floor(arc / ARCS_PER_NODE);
    if (head !== NO_NODE && isOnSourceSide(tail) && !isOnSourceSide(head))
      cost += arcCapacities[arc];
  });
  return cost;
}

test('findMinimumCut agrees with an exhaustive search', async () => {
  const size = { width: 3, height: 3 };
  const pixels = Int32Array.from({ length: 9 }, (_, index) => index);
  const property = fc.asyncProperty(
    fc.uint8Array({ minLength: 36, maxLength: 36 }),
    fc.int32Array({ minLength: 9, maxLength: 9, min: -300, max: 300 }),
    async (data, terminalCapacities) => {
      const graph = await runSlicedTask(
        buildPixelGraph({ ...size, data }, createMask(size), pixels, 5),
      );
      graph.terminalCapacities.set(terminalCapacities);
      const costs = Array.from({ length: 2 ** 9 }, (_, bits) =>
        getCutCost(graph, (node) => (bits >> node) & 1),
      );
      const labels = await runSlicedTask(findMinimumCut(structuredClone(graph)));
      expect(getCutCost(graph, (node) => labels[node])).toBe(Math.min(...costs));
    },
  );
  await fc.assert(property, { seed: 1, numRuns: 100 });
});

test('the contour of a full mask keeps the corners of the frame', async () => {
  const mask = { width: 20, height: 10, data: new Uint8Array(200).fill(1) };
  expect(rasterizePolygons(await runSlicedTask(extractContours(mask, 6)), mask)).toEqual(mask);
});

test.each([
  ['<rect x="10" y="20" width="30" height="40"/>', { x: 10, y: 20, width: 30, height: 40 }],
  ['<g/>', null],
])('findVisibleBounds of %s', async (shapes, expected) => {
  expect(findVisibleBounds({ ...SIZE, data: await renderShapes(shapes).raw().toBuffer() })).toEqual(
    expected,
  );
});
