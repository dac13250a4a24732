import type { SkCanvas } from '@shopify/react-native-skia';
import type { PresetKey } from '../../../domain/shelf-presets';
import { drawClipped, toRectPath } from '../../../drawing/shapes';
import { drawCafeCounter } from './cafe';
import { drawGlassCase } from './glass';
import { CANVAS_RECT } from './layout';
import { drawNightSky } from './night';
import { drawPastelSteps } from './pastel';
import { drawPegboard } from './pegboard';
import { drawStudio } from './studio';
import { drawTatamiAlcove } from './tatami';
import { drawWoodenShelf } from './wood';

const RENDERERS: Record<PresetKey, (canvas: SkCanvas) => void> = {
  wood: drawWoodenShelf,
  glass: drawGlassCase,
  pastel: drawPastelSteps,
  tatami: drawTatamiAlcove,
  pegboard: drawPegboard,
  night: drawNightSky,
  cafe: drawCafeCounter,
  studio: drawStudio,
};

/** Draws an opaque background of 1600 × 2000 units, identical on every call. */
export function drawPreset(canvas: SkCanvas, key: PresetKey): void {
  drawClipped(canvas, toRectPath(CANVAS_RECT), () => RENDERERS[key](canvas));
}
