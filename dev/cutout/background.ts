import { findComponents, type Mask } from '../../src/domain/tracing/raster';
import type { Deviation } from './deviation';
import {
  type Component,
  countFramePixels,
  dilateMask,
  erodeMask,
  selectComponents,
  selectPixels,
} from './masks';
import { getQuantile } from './planes';
import type { Surface } from './surface';

/** A flood fill does not pass a gap narrower than twice this many pixels. */
const GAP_RADIUS = 2;
const TEXTURE_RADIUS = 4;

// These limits are in the units of `Deviation`.
const MAX_SHADOW_GRADIENT = 3;
const MAX_SHADOW_CHROMA = 1.5;
const MAX_SHADOW_BRIGHTNESS = 1;
const MAX_CONTACT_SHADOW_GRADIENT = 5;
const MAX_CONTACT_SHADOW_BRIGHTNESS = -6;
const MAX_SIMILAR_BRIGHTNESS = 3;
/** As a fraction of the gradient of the strongest edges of the object that casts the shadow. */
const MAX_RELATIVE_SHADOW_GRADIENT = 0.4;

/** Selects the areas between the pixels of `barrier` that `isSeed` accepts. */
function floodFill(barrier: Mask, isSeed: (area: Component) => boolean): Mask {
  const areas = findComponents(dilateMask(barrier, GAP_RADIUS), 0).filter(isSeed);
  return dilateMask(selectComponents(barrier, areas), GAP_RADIUS + 1);
}

/** Selects the surface up to the first edge or change of colour. */
export function selectOpenSurface(
  { inliers }: Surface,
  { gradient, brightness, chroma }: Deviation,
): Mask {
  // Inside a wide area of inliers, an edge is only texture.
  const texture = erodeMask(inliers, TEXTURE_RADIUS);
  const barrier = selectPixels(
    inliers,
    (pixel) => !texture.data[pixel] && (gradient.data[pixel]! > 1 || chroma.data[pixel]! > 1),
  );
  const inlierCount = inliers.data.reduce((sum, value) => sum + value, 0);
  return floodFill(barrier, (area) => {
    // A small enclosed area of the surface's colour can be part of a toy, such as a white face.
    const isEnclosed = area.length < inlierCount / 2 && countFramePixels(area, inliers) === 0;
    return !isEnclosed && Math.abs(getQuantile(brightness, area, 0.5)) < 1;
  });
}

function hasSurfaceColor(component: Component, { brightness, chroma }: Deviation): boolean {
  return (
    getQuantile(chroma, component, 2 / 3) < MAX_SHADOW_CHROMA &&
    getQuantile(brightness, component, 1 / 3) > -MAX_SIMILAR_BRIGHTNESS &&
    getQuantile(brightness, component, 2 / 3) < MAX_SIMILAR_BRIGHTNESS
  );
}

/** Extends `openSurface` over shadows, whose edges are softer than those of their objects. */
export function addShadows(openSurface: Mask, deviation: Deviation): Mask {
  const { gradient, brightness, chroma } = deviation;
  const barriers = findComponents(openSurface, 0).map((component) => {
    // The outline of a white toy on white paper is as faint as a shadow's, and would be flooded.
    if (hasSurfaceColor(component, deviation)) return component;
    const edgeGradient = getQuantile(gradient, component, 0.95);
    return component.filter((pixel) => {
      const isDark = brightness.data[pixel]! <= MAX_CONTACT_SHADOW_BRIGHTNESS;
      const maxGradient = Math.min(
        isDark ? MAX_CONTACT_SHADOW_GRADIENT : MAX_SHADOW_GRADIENT,
        MAX_RELATIVE_SHADOW_GRADIENT * edgeGradient,
      );
      return (
        gradient.data[pixel]! > maxGradient ||
        chroma.data[pixel]! > MAX_SHADOW_CHROMA ||
        brightness.data[pixel]! > MAX_SHADOW_BRIGHTNESS
      );
    });
  });
  return floodFill(selectComponents(openSurface, barriers), (area) =>
    area.some((pixel) => openSurface.data[pixel]),
  );
}
