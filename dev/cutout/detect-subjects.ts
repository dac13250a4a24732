import { getFrame, limitLongEdge } from '../../src/domain/geometry';
import { extractContours } from '../../src/domain/tracing/contours';
import {
  getPolygonArea,
  type Polygon,
  rasterizePolygons,
  transformContours,
} from '../../src/domain/tracing/polygon';
import type { RgbaImage } from '../../src/domain/tracing/raster';
import { runSlicedTask, type SlicedTask } from '../../src/domain/sliced-task';
import type { Point } from '../../src/services';
import { findCandidates } from './candidates';
import { selectComponents } from './masks';
import { type Cutout, renderCutout } from './matte';
import { refineContours, SMOOTHING_RADIUS } from './outline';
import { resampleRegion } from './resample';

const WORKING_LONG_EDGE = 512;
/** As a fraction of the largest part's area. */
const MIN_PART_AREA = 0.15;

function containsPoint(polygon: Polygon, point: Point): boolean {
  const translated = polygon.map(({ x, y }) => ({ x: x - point.x + 0.5, y: y - point.y + 0.5 }));
  return rasterizePolygons([translated], { width: 1, height: 1 }).data[0] === 1;
}

/** Groups each outer contour with its holes. Objects that only a shadow joined become separate groups. */
function groupContours(contours: Polygon[]): Polygon[][] {
  const minPartArea = MIN_PART_AREA * Math.max(...contours.map(getPolygonArea));
  const groups: [outer: Polygon, ...holes: Polygon[]][] = [];
  for (const contour of [...contours].sort((a, b) => getPolygonArea(b) - getPolygonArea(a))) {
    const group = groups.find(([outer]) => containsPoint(outer, contour[0]!));
    if (group) group.push(contour);
    else if (getPolygonArea(contour) >= minPartArea) groups.push([contour]);
  }
  return groups;
}

function* findCutouts(photo: RgbaImage): SlicedTask<Cutout[]> {
  const workingImage = resampleRegion(
    photo,
    getFrame(photo),
    limitLongEdge(photo, WORKING_LONG_EDGE),
  );
  const cutouts: Cutout[] = [];
  for (const candidate of yield* findCandidates(workingImage)) {
    const workingContours = yield* extractContours(
      selectComponents(workingImage, [candidate]),
      SMOOTHING_RADIUS,
    );
    const roughContours = transformContours(
      workingContours,
      getFrame(workingImage),
      getFrame(photo),
    );
    for (const contours of groupContours(yield* refineContours(photo, roughContours))) {
      cutouts.push(renderCutout(photo, contours));
    }
  }
  return cutouts;
}

/** Cuts out the objects that lie apart on a plain surface. */
export async function detectSubjects(photo: RgbaImage): Promise<Cutout[]> {
  return (await runSlicedTask(findCutouts(photo))) ?? [];
}
