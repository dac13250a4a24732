import type { SkCanvas } from '@shopify/react-native-skia';
import type { PresetKey } from '../../../domain/shelf-presets';
import { drawClipped, toRectPath } from '../../../drawing/shapes';
import { CANVAS_RECT } from './layout';
import { drawWoodenShelf } from './wood';

const RENDERERS: Record<PresetKey, (canvas: SkCanvas) => void> = {
  wood: drawWoodenShelf,
};

/** Draws an opaque background of 1600 × 2000 units, identical on every call. */
export function drawPreset(canvas: SkCanvas, key: PresetKey): void {
  drawClipped(canvas, toRectPath(CANVAS_RECT), () => RENDERERS[key](canvas));
}
