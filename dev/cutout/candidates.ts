import { findComponents, type Mask, type RgbaImage } from '../../src/domain/tracing/raster';
import type { SlicedTask } from '../../src/domain/sliced-task';
import type { Size } from '../../src/services';
import { selectOpenSurface } from './background';
import { type Deviation, measureDeviation } from './deviation';
import { selectForeground } from './foreground';
import {
  type Component,
  countFramePixels,
  fillHoles,
  measureDistances,
  openMask,
  selectComponents,
  selectPixels,
} from './masks';
import { convertToLogPlanes, getQuantile } from './planes';
import { estimateSurface } from './surface';

// These lengths are in pixels.
const MIN_PART_RADIUS = 4;
const MIN_DEPTH = 5;
const MIN_DEPTH_AT_FRAME = 12;
const MAX_SURFACE_DISTANCE = 6;
/** The fraction of an object's outline that must be within `MAX_SURFACE_DISTANCE` of the surface. */
const MIN_SURROUNDED_FRACTION = 0.3;
/** As a fraction of the largest candidate's area. */
const MIN_RELATIVE_AREA = 0.03;
/** As a multiple of the square root of a component's area. A half disc has 1.6, a quarter disc 2.3. */
const MAX_FRAME_CONTACT = 1.8;
/** As a fraction of the image's short edge. */
const MAX_SIDE_CONTACT = 0.8;
/** In the units of `Deviation`. */
const MIN_CONTRAST = 1.5;

function isBackdrop(component: Component, size: Size): boolean {
  const maxContact = Math.min(
    MAX_FRAME_CONTACT * Math.sqrt(component.length),
    MAX_SIDE_CONTACT * Math.min(size.width, size.height),
  );
  return countFramePixels(component, size) > maxContact;
}

function selectBackdrop(size: Size, components: Component[]): Mask {
  return selectComponents(
    size,
    components.filter((component) => isBackdrop(component, size)),
  );
}

/** Splits `foreground` into objects, without the backdrop that lies beyond the surface. */
function separateObjects(foreground: Mask, { chroma }: Deviation): Component[] {
  const components = findComponents(foreground, 1);
  const backdrop = selectBackdrop(foreground, components);
  // An object that overlaps the backdrop can still stand out from it by colour.
  const colored = selectPixels(
    backdrop,
    (pixel) => backdrop.data[pixel] === 1 && chroma.data[pixel]! > MIN_CONTRAST,
  );
  return [
    ...components.filter((component) => !isBackdrop(component, foreground)),
    ...findComponents(fillHoles(openMask(colored, MIN_PART_RADIUS)), 1).filter(
      (component) => countFramePixels(component, colored) === 0,
    ),
  ];
}

/** False for creases, stains and patches of light. */
function hasContrast(component: Component, { gradient, chroma }: Deviation): boolean {
  return (
    Math.max(getQuantile(gradient, component, 0.98), getQuantile(chroma, component, 0.5)) >=
    MIN_CONTRAST
  );
}

/** Returns the approximate pixels of each object on the plain surface that `image` shows. */
export function* findCandidates(image: RgbaImage): SlicedTask<Component[]> {
  const colors = convertToLogPlanes(image);
  const surface = estimateSurface(colors);
  const deviation = measureDeviation(colors, surface);
  const openSurface = selectOpenSurface(surface, deviation);
  const foreground = yield* selectForeground(image, openSurface, deviation);
  const objects = separateObjects(foreground, deviation);

  const depths = measureDistances(selectComponents(image, objects), 0).data;
  const surfaceDistances = measureDistances(
    selectBackdrop(image, findComponents(openSurface, 0)),
    0,
  );
  const candidates = objects.filter((component) => {
    const outline = component.filter((pixel) => depths[pixel] === 1);
    const isOnSurface =
      getQuantile(surfaceDistances, outline, MIN_SURROUNDED_FRACTION) <= MAX_SURFACE_DISTANCE;
    const minDepth = countFramePixels(component, image) > 0 ? MIN_DEPTH_AT_FRAME : MIN_DEPTH;
    const hasBody = component.some((pixel) => depths[pixel]! >= minDepth);
    return isOnSurface && hasBody && hasContrast(component, deviation);
  });
  const largestArea = Math.max(...candidates.map((candidate) => candidate.length));
  return candidates.filter((candidate) => candidate.length >= MIN_RELATIVE_AREA * largestArea);
}
