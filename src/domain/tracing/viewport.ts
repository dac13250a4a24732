import type { Point, Size } from '../../services';
import { clamp } from '../geometry';

export const MIN_ZOOM = 1;
export const MAX_ZOOM = 8;
/** In points. Leaves room to draw round a toy that fills the photo. */
const CANVAS_PADDING = 16;

export interface ViewLayout {
  canvasSize: Size;
  photoSize: Size;
}

export interface Viewport {
  /** 1 fits the photo to the canvas. */
  zoom: number;
  /** The photo pixel at the centre of the canvas. */
  center: Point;
}

/** Returns canvas points per photo pixel. */
export function getViewScale({ canvasSize, photoSize }: ViewLayout, zoom: number): number {
  'worklet';
  const width = Math.max(1, canvasSize.width - 2 * CANVAS_PADDING);
  const height = Math.max(1, canvasSize.height - 2 * CANVAS_PADDING);
  return zoom * Math.min(width / photoSize.width, height / photoSize.height);
}

export function toPhotoPoint(
  layout: ViewLayout,
  { zoom, center }: Viewport,
  canvasPoint: Point,
): Point {
  'worklet';
  const scale = getViewScale(layout, zoom);
  return {
    x: center.x + (canvasPoint.x - layout.canvasSize.width / 2) / scale,
    y: center.y + (canvasPoint.y - layout.canvasSize.height / 2) / scale,
  };
}

/** Moves the photo by `offset` canvas points, as far as its edges allow. */
export function panViewport(
  layout: ViewLayout,
  { zoom, center }: Viewport,
  offset: Point,
): Viewport {
  'worklet';
  const { canvasSize, photoSize } = layout;
  const scale = getViewScale(layout, zoom);
  const minX = Math.min(photoSize.width / 2, (canvasSize.width / 2 - CANVAS_PADDING) / scale);
  const minY = Math.min(photoSize.height / 2, (canvasSize.height / 2 - CANVAS_PADDING) / scale);
  return {
    zoom,
    center: {
      x: clamp(center.x - offset.x / scale, minX, photoSize.width - minX),
      y: clamp(center.y - offset.y / scale, minY, photoSize.height - minY),
    },
  };
}

/** Multiplies the zoom by `factor`. The photo pixel under the canvas point `focalPoint` stays there. */
export function zoomViewport(
  layout: ViewLayout,
  viewport: Viewport,
  factor: number,
  focalPoint: Point,
): Viewport {
  'worklet';
  const centeredOnFocalPoint = {
    zoom: clamp(viewport.zoom * factor, MIN_ZOOM, MAX_ZOOM),
    center: toPhotoPoint(layout, viewport, focalPoint),
  };
  return panViewport(layout, centeredOnFocalPoint, {
    x: focalPoint.x - layout.canvasSize.width / 2,
    y: focalPoint.y - layout.canvasSize.height / 2,
  });
}
