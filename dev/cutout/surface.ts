import { limitLongEdge } from '../../src/domain/geometry';
import { findComponents, listSelectedPixels, type Mask } from '../../src/domain/tracing/raster';
import { type Component, countFramePixels, selectComponents, selectPixels } from './masks';
import {
  blurPlane,
  computeGradient,
  createPlane,
  getQuantile,
  interpolate,
  mapChannels,
  type Plane,
  resizePlane,
  type RgbPlanes,
} from './planes';

export interface Surface {
  /** The log colour that each pixel would have with nothing on the surface. */
  colors: RgbPlanes;
  /** The pixels whose neighbourhood matches `colors` once texture is averaged out. */
  inliers: Mask;
}

const COARSE_LONG_EDGE = 128;
const ANTIALIASING_PASS_COUNT = 6;
const SMOOTHING_PASS_COUNT = 24;
const FIT_ITERATION_COUNT = 3;
const MIN_GRADIENT_TOLERANCE = 0.01;
const MIN_COLOR_TOLERANCE = 0.06;
/** Lets a sheet or a tray that lies wholly inside the frame win by its area. */
const FRAME_CONTACT_OFFSET = 100;
/** With this much weight nearby, a pixel takes nothing from the next pyramid level. */
const FULL_COVERAGE = 0.25;

function dividePlanes(dividend: Plane, divisor: Plane): Plane {
  return createPlane(dividend, (pixel) => dividend.data[pixel]! / (divisor.data[pixel] || 1));
}

/** Averages `plane` locally by `weights`, and fills in where they are 0 (push-pull inpainting). */
function inpaintPlane(plane: Plane, weights: Plane, passCount: number): Plane {
  const products = createPlane(plane, (pixel) => plane.data[pixel]! * weights.data[pixel]!);
  const sums = blurPlane(products, passCount);
  const coverage = blurPlane(weights, passCount);
  const means = dividePlanes(sums, coverage);
  if (plane.data.length === 1) return means;

  const halfSize = { width: Math.ceil(plane.width / 2), height: Math.ceil(plane.height / 2) };
  const halfWeights = resizePlane(coverage, halfSize);
  const halfMeans = dividePlanes(resizePlane(sums, halfSize), halfWeights);
  const fill = resizePlane(inpaintPlane(halfMeans, halfWeights, 1), plane);
  return createPlane(plane, (pixel) =>
    interpolate(
      fill.data[pixel]!,
      means.data[pixel]!,
      Math.min(1, coverage.data[pixel]! / FULL_COVERAGE),
    ),
  );
}

/** Selects the smooth component that ranks first by area and contact with the frame. */
function selectSeed(colors: RgbPlanes): Mask {
  const gradient = computeGradient(colors);
  const typicalGradient = getQuantile(gradient, [...gradient.data.keys()], 0.3);
  const tolerance = Math.max(MIN_GRADIENT_TOLERANCE, 2 * typicalGradient);
  const smoothMask = selectPixels(gradient, (pixel) => gradient.data[pixel]! <= tolerance);
  const getScore = (component: Component): number =>
    component.length * (countFramePixels(component, gradient) + FRAME_CONTACT_OFFSET);
  const ranking = findComponents(smoothMask, 1).sort((a, b) => getScore(b) - getScore(a));
  return selectComponents(gradient, ranking.slice(0, 1));
}

function fitColors(colors: RgbPlanes, inliers: Mask): RgbPlanes {
  const weights = createPlane(inliers, (pixel) => inliers.data[pixel]!);
  return mapChannels((channel) => inpaintPlane(colors[channel], weights, SMOOTHING_PASS_COUNT));
}

function updateInliers(colors: RgbPlanes, inliers: Mask): Mask {
  const fit = fitColors(colors, inliers);
  const residuals = createPlane(inliers, (pixel) =>
    Math.hypot(
      colors[0].data[pixel]! - fit[0].data[pixel]!,
      colors[1].data[pixel]! - fit[1].data[pixel]!,
      colors[2].data[pixel]! - fit[2].data[pixel]!,
    ),
  );
  const medianResidual = getQuantile(residuals, listSelectedPixels(inliers), 0.5);
  const tolerance = Math.max(MIN_COLOR_TOLERANCE, 3 * medianResidual);
  return selectPixels(inliers, (pixel) => residuals.data[pixel]! <= tolerance);
}

/** Models the surface as a smooth colour field, which absorbs uneven light and vignetting. */
export function estimateSurface(colors: RgbPlanes): Surface {
  const size = colors[0];
  const coarseSize = limitLongEdge(size, COARSE_LONG_EDGE);
  const coarseColors = mapChannels((channel) =>
    resizePlane(blurPlane(colors[channel], ANTIALIASING_PASS_COUNT), coarseSize),
  );
  let inliers = selectSeed(coarseColors);
  for (let iteration = 0; iteration < FIT_ITERATION_COUNT; iteration++) {
    inliers = updateInliers(coarseColors, inliers);
  }
  const fit = fitColors(coarseColors, inliers);
  const outlierShare = resizePlane(
    createPlane(inliers, (pixel) => 1 - inliers.data[pixel]!),
    size,
  );
  return {
    colors: mapChannels((channel) => resizePlane(fit[channel], size)),
    inliers: selectPixels(size, (pixel) => outlierShare.data[pixel] === 0),
  };
}
